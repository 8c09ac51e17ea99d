export const isoTime = (ms) => new Date(ms).toISOString();

/** The cursor from before every change. */
export const START_OF_TIME = isoTime(0);

/** The time of a write that replaces one made at `previous`: `now`, but always later than it. */
export const timeAfter = (previous, now = 0) =>
  isoTime(Math.max(now, Date.parse(previous) + 1));
