import CRC32 from 'crc-32';
import {diffArrays} from 'diff';

// A draft travels as a `snapshot` of its text, sent now and then, and a `patch`
// with all that has changed since: `[print of the snapshot, ...[at, removed, inserted]]`.

const WORDS = /[^ 。\\]*[ 。\\]?/g;
// Past this many words, finding what two texts share costs more than sending them.
const MOST_EDITS = {maxEditLength: 600};
const SHORTEST_PRINTED = 40;

/** Stands in for a text that only ever needs to be compared. Nobody can type one. */
export const printOf = (text) =>
  text.length < SHORTEST_PRINTED ? text : `\0${text.length}.${CRC32.str(text)}`;

/** How far, up to `most`, two texts agree in the stretches that `cut(text, from, to)` takes. */
function countShared(one, other, most, cut) {
  let count = 0;
  for (const step of [4096, 64, 1]) {
    while (
      count + step <= most &&
      cut(one, count, count + step) === cut(other, count, count + step)
    ) {
      count += step;
    }
  }
  return count;
}

const fromStart = (text, from, to) => text.slice(from, to);
const fromEnd = (text, from, to) =>
  text.slice(text.length - to, text.length - from);

function findSplices(before, after) {
  const shortest = Math.min(before.length, after.length);
  const start = countShared(before, after, shortest, fromStart);
  const end = countShared(before, after, shortest - start, fromEnd);
  const [old, fresh] = [before, after].map((text) =>
    text.slice(start, text.length - end),
  );
  const runs =
    old &&
    fresh &&
    diffArrays(old.match(WORDS), fresh.match(WORDS), MOST_EDITS);
  if (!runs) {
    return [[start, old.length, fresh]];
  }
  const splices = [];
  let at = start;
  for (const {value, added, removed} of runs) {
    const text = value.join('');
    if (added || removed) {
      splices.push(added ? [at, 0, text] : [at, text.length, '']);
    }
    at += added ? 0 : text.length;
  }
  return splices;
}

/** The fields to send so that a copy with this `snapshot` comes to hold `text`. */
export function packDraft(text, snapshot) {
  const patch =
    snapshot &&
    JSON.stringify([printOf(snapshot), ...findSplices(snapshot, text)]);
  // A patch is sent again as it grows. By this length, its sendings have cost about one snapshot.
  return patch && patch.length < 10 * Math.sqrt(text.length)
    ? {patch}
    : {patch: '', snapshot: text};
}

export function unpackDraft({snapshot, patch}) {
  const [print, ...splices] = JSON.parse(patch || '[]');
  if (print !== printOf(snapshot)) {
    return snapshot;
  }
  let text = '';
  let done = 0;
  for (const [at, removed, inserted] of splices) {
    text += snapshot.slice(done, at) + inserted;
    done = at + removed;
  }
  return text + snapshot.slice(done);
}
