import {setImmediate as nextTurn} from 'node:timers/promises';

/**
 * Starts one handler for each turn of the event loop. Node accepts only one new
 * connection a turn, so long turns of SQLite work would keep newcomers waiting
 * until the devices already connected had finished.
 */
export function takeTurns(app) {
  let queue = Promise.resolve();
  app.addHook('preHandler', () => (queue = queue.then(() => nextTurn())));
}
