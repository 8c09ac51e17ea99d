import {catchUp} from './catchUp.js';

const REST_AFTER_WRITE_MS = 400;
// Without a gap, each of a screen's statements would wait for a step of its own.
const REST_BETWEEN_STEPS_MS = 50;

/**
 * Indexes in the background whenever there is something to index and
 * `isPaused()` is false. Returns the function that stops it.
 */
export function keepIndexFresh(db, {isPaused, onError} = {}) {
  let timer = null;
  let isStopped = false;

  function schedule(delay) {
    clearTimeout(timer);
    timer = isStopped ? null : setTimeout(work, delay);
  }

  async function work() {
    timer = null;
    try {
      if (isPaused?.()) {
        schedule(REST_AFTER_WRITE_MS);
      } else if (await catchUp(db)) {
        schedule(REST_BETWEEN_STEPS_MS);
      }
    } catch (error) {
      // The work stays queued, and the next write tries it again.
      if (!isStopped) {
        onError?.(error);
      }
    }
  }

  const stopListening = db.onChange(
    () => timer ?? schedule(REST_AFTER_WRITE_MS),
  );
  schedule(REST_AFTER_WRITE_MS);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopListening();
  };
}
