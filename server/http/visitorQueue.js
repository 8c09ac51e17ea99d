import {setTimeout as delay} from 'node:timers/promises';

// So that visitors get at most an eighth of the server's time.
const REST_PER_WORK = 7;
// A view that takes longer is waiting, or working in steps, and the next may start.
const LONGEST_TURN_MS = 20;

/**
 * Gives `inTurn(work)`, which runs one visitor's work at a time and rests after
 * each. Anyone can ask for a public page, and a crowd must not hold up syncing.
 */
export function createVisitorQueue() {
  let rested = Promise.resolve();
  return function inTurn(work) {
    let start;
    const result = rested.then(() => {
      start = performance.now();
      return work();
    });
    rested = rested.then(async () => {
      await Promise.race([result.catch(() => {}), delay(LONGEST_TURN_MS)]);
      const worked = Math.min(performance.now() - start, LONGEST_TURN_MS);
      await delay(worked * REST_PER_WORK);
    });
    return result;
  };
}
