import {LANDMARK} from './landmarks.js';
import {isDigit, skip} from './patterns.js';
import {readInProse} from './readInProse.js';
import {toPlacedReference} from './reference.js';

// No citation starts inside a run of numbers, so tables are passed over whole.
const NUMBER_RUN = /\d(?:[^A-Za-z]{0,1000}\d)?/y;

/** Every reference in running prose, in order, with its `start` and `end` in `text`. */
export function findReferences(text) {
  const references = [];
  let floor = 0;
  // The start of the text counts as a landmark, for "Chapter 3 of John".
  for (let at = 0; ;) {
    const passages = readInProse(text, at, floor);
    if (passages) {
      for (let index = 0; index < passages.length; index += 1) {
        references.push(toPlacedReference(passages[index]));
      }
      floor = passages[passages.length - 1].end;
    }
    LANDMARK.lastIndex = passages ? floor : skip(NUMBER_RUN, text, at) || at;
    const match = LANDMARK.exec(text);
    if (!match) {
      return references;
    }
    at = match.index + (isDigit(text.charCodeAt(match.index)) ? 0 : 1);
  }
}
