import {isWithin} from '../editDistance.js';
import {bookMeanings, MISSPELLING, NAME} from './bookNames.js';
import {remembering} from './remembering.js';

const SHORTEST = 4;
const LONGEST = 16;

// People keep a name's consonant sounds and lose the rest: "Habbakuk", "Zakariah".
const skeleton = (word) =>
  word
    .replace(/ph/g, 'f')
    .replace(/ch?/g, 'k')
    .replace(/(?!^)[aeiouy]|s$/g, '')
    .replace(/(.)\1+/g, '$1');
const sortedLetters = (word) => [...word].sort().join('');

function resembles(word, name) {
  const size = Math.min(word.length, name.length);
  if (size === SHORTEST) {
    // "Jhon" is John, but "Joan", "Mary" and "June" are not books.
    return (
      sortedLetters(word) === sortedLetters(name) && isWithin(1, word, name)
    );
  }
  return (
    size > SHORTEST &&
    (isWithin(size >= 8 ? 2 : 1, word, name) ||
      (size >= 6 &&
        Math.abs(word.length - name.length) <= 2 &&
        skeleton(word) === skeleton(name)))
  );
}

let names;

const nearestName = remembering((word) => {
  names ??= [...bookMeanings()].filter(([, {kind}]) => kind === NAME);
  const near = names.filter(
    ([name]) => name[0] === word[0] && resembles(word, name),
  );
  const nearest = near.find(([name]) => isWithin(1, word, name)) ?? near[0];
  return nearest ? {...nearest[1], kind: MISSPELLING} : null;
});

/** The meaning of the full name that the lower-case `word` misspells, or null. */
export const correctSpelling = (word) =>
  word.length >= SHORTEST && word.length <= LONGEST ? nearestName(word) : null;
