// A clock is {elapsedMs, runningSince}: the time counted before its last start,
// and when that start was, or null while it is paused.
export const startClock = (now) => ({elapsedMs: 0, runningSince: now});

export const readClock = ({elapsedMs, runningSince}, now) =>
  elapsedMs + (runningSince === null ? 0 : Math.max(0, now - runningSince));

export const toggleClock = (clock, now) => ({
  elapsedMs: readClock(clock, now),
  runningSince: clock.runningSince === null ? now : null,
});

/** Such as "7:05" or "1:02:09". */
export function formatElapsed(ms) {
  const seconds = Math.floor(ms / 1000);
  const twoDigits = (count) => String(count % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  return minutes < 60
    ? `${minutes}:${twoDigits(seconds)}`
    : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}:${twoDigits(seconds)}`;
}
