import {LANDMARK_WORD} from './landmarks.js';
import {isDigit, skip} from './patterns.js';
import {readInProse} from './readInProse.js';
import {NUMBER_OR_CITATION, readPlainCitation} from './readPlainCitation.js';
import {toPlacedReference} from './reference.js';

// "Psalm" is a landmark for "the 23rd Psalm". In "Psalm 23:1" the number is enough.
const PSALM_AS_NAME = '(?<=Psalm) \\d{1,3}:\\d';
const LANDMARK = new RegExp(
  `${NUMBER_OR_CITATION}|[ \\n.(\\u00a0]${LANDMARK_WORD}(?!${PSALM_AS_NAME})`,
  'g',
);
// No citation starts inside a run of numbers, so tables are passed over whole.
const NUMBER_RUN = /\d(?:[^A-Za-z]{0,1000}\d)?/y;

/** Reads each landmark with `readShortcut` and, where that declines, with the grammar. */
export function scanProse(text, readShortcut) {
  const references = [];
  let floor = 0;
  // The start of the text counts as a landmark, for "Chapter 3 of John".
  let at = 0;
  let passages = readInProse(text, at, floor);
  for (;;) {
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
    passages = readShortcut(text, match, floor);
    if (!passages) {
      at = match.index + (isDigit(text.charCodeAt(match.index)) ? 0 : 1);
      passages = readInProse(text, at, floor);
    }
  }
}

/** Every reference in running prose, in order, with its `start` and `end` in `text`. */
export const findReferences = (text) => scanProse(text, readPlainCitation);
