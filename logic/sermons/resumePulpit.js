import {startClock} from './clock.js';
import {SOURCES} from './sources.js';

const MINUTE = 60_000;
const LONGEST_INTERRUPTION = 5 * MINUTE;
// Long enough for a break in a service, and too short to reach Sunday from Saturday's rehearsal.
const LONGEST_PAUSE = 6 * 60 * MINUTE;
const NEARBY = 200;
const FEW_WORDS = 30;

/** The words on each side of `offset`, by which it is found again after an edit. */
export const landmarkAt = (text, offset) => ({
  before: text.slice(Math.max(0, offset - NEARBY), offset),
  after: text.slice(offset, offset + NEARBY),
  fromEnd: text.length - offset,
});

function findAgain(text, offset, {before, after, fromEnd}) {
  if (!offset || !fromEnd) {
    return offset && text.length;
  }
  // Of a refrain's copies, the right one has kept its distance from the start or the end.
  const drift = (place) =>
    Math.min(Math.abs(place - offset), Math.abs(text.length - fromEnd - place));
  const clues = [
    [before, after],
    ['', after],
    [before, ''],
    ['', after.slice(0, FEW_WORDS)],
    [before.slice(-FEW_WORDS), ''],
  ];
  for (const [lead, rest] of clues) {
    const words = lead + rest;
    const places = [];
    for (
      let at = text.indexOf(words);
      at >= 0;
      at = text.indexOf(words, at + 1)
    ) {
      places.push(at + lead.length);
    }
    if (places.length) {
      return places.reduce((best, at) => (drift(at) < drift(best) ? at : best));
    }
  }
  return offset;
}

/**
 * The `{clock, offsets}` to open the pulpit with, given the `place` where it was left.
 * A slip of the thumb in mid-sermon changes nothing, nor does a break with the clock
 * paused. On a later visit the clock starts again, and so does a text read to its end.
 */
export function resumePulpit(sermon, place, now) {
  const isPaused = place?.clock.runningSince === null;
  const isSameVisit =
    place &&
    now - place.leftAt < (isPaused ? LONGEST_PAUSE : LONGEST_INTERRUPTION);
  const offsetIn = (source) => {
    const text = sermon[source];
    const kept = place?.offsets[source] ?? 0;
    const landmark = place?.landmarks?.[source];
    const offset = landmark ? findAgain(text, kept, landmark) : kept;
    return isSameVisit || offset < text.length ? offset : 0;
  };
  return {
    clock: isSameVisit ? place.clock : startClock(now),
    offsets: Object.fromEntries(
      SOURCES.map((source) => [source, offsetIn(source)]),
    ),
  };
}
