import {nextEngagementStart} from './engagements.js';

const CHECK_EVERY_MS = 5000;

/**
 * Calls `onPassed` when an upcoming engagement's time goes by. That changes what
 * screens show without any write. Returns a stop.
 */
export function watchPassingDates(db, onPassed) {
  let nextStart = null;

  async function lookAhead() {
    // A library that cannot be read says so on its screens.
    nextStart = await nextEngagementStart(db).catch(() => null);
  }

  // A timer set for the very time would be late after the phone has slept.
  const timer = setInterval(() => {
    if (nextStart && Date.parse(nextStart) <= db.now()) {
      onPassed();
      lookAhead();
    }
  }, CHECK_EVERY_MS);
  const stopListening = db.onChange(
    (tables) => tables.has('engagements') && lookAhead(),
  );
  lookAhead();

  return () => {
    clearInterval(timer);
    stopListening();
  };
}
