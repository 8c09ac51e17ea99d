import {setTimeout as delay} from 'node:timers/promises';

const ROWS_PER_STATEMENT = 1000;
// Long enough for a waiting request to be read, handled and answered.
const PAUSE_MS = 5;

export function* inBatches(list, size = ROWS_PER_STATEMENT) {
  for (let start = 0; start < list.length; start += size) {
    yield list.slice(start, start + size);
  }
}

/** Repeats `step` while it says there is more, and lets other requests in between. */
export async function inSteps(step) {
  while (await step()) {
    await delay(PAUSE_MS);
  }
}
