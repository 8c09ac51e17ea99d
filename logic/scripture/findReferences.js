import {LANDMARK} from './landmarks.js';
import {isDigit, skip} from './patterns.js';
import {readInProse} from './readInProse.js';
import {asReading} from './readings.js';
import {toPlacedReference} from './reference.js';

// No citation starts inside a run of numbers, so tables are passed over whole.
const NUMBER_RUN = /\d(?:[^A-Za-z\u00c0-\u024f]{0,1000}\d)?/y;

function scanProse(text, toPassages) {
  const references = [];
  let floor = 0;
  // The start of the text counts as a landmark, for "Chapter 3 of John".
  for (let at = 0; ;) {
    const cited = readInProse(text, at, floor);
    if (cited) {
      const passages = toPassages(cited);
      for (let index = 0; index < passages.length; index += 1) {
        references.push(toPlacedReference(passages[index]));
      }
      floor = passages[passages.length - 1].end;
    }
    LANDMARK.lastIndex = cited ? floor : skip(NUMBER_RUN, text, at) || at;
    const match = LANDMARK.exec(text);
    if (!match) {
      return references;
    }
    at = match.index + (isDigit(text.charCodeAt(match.index)) ? 0 : 1);
  }
}

/** Every reference in running prose, in order, with its `start` and `end` in `text`. */
export const findReferences = (text) => scanProse(text, (passages) => passages);

/** The same, but the parts of a split reading all bear its whole label. */
export const findReadings = (text) => scanProse(text, asReading);
