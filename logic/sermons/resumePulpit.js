import {startClock} from './clock.js';

export const SOURCES = ['manuscript', 'outline'];
const LONGEST_INTERRUPTION_MS = 5 * 60_000;

/**
 * The `{clock, offsets}` to open the pulpit with, given the `place` where it was
 * left. A slip of the thumb in mid-sermon changes nothing. On a later visit the
 * clock starts again, and so does a text that was read to its end.
 */
export function resumePulpit(sermon, place, now) {
  const isSameVisit = place && now - place.leftAt < LONGEST_INTERRUPTION_MS;
  const offsetIn = (source) => {
    const offset = place?.offsets[source] ?? 0;
    return isSameVisit || offset < sermon[source].length ? offset : 0;
  };
  return {
    clock: isSameVisit ? place.clock : startClock(now),
    offsets: Object.fromEntries(
      SOURCES.map((source) => [source, offsetIn(source)]),
    ),
  };
}
