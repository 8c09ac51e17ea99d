import {isWithin} from '../editDistance.js';
import {fullNames, MISSPELLING} from './bookNames.js';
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
  names ??= fullNames();
  const near = names.filter(
    ([name, {isEnglish}]) =>
      name[0] === word[0] &&
      (isEnglish
        ? resembles(word, name)
        : name.length > 6 && isWithin(1, word, name)),
  );
  const close = near.find(([name]) => isWithin(1, word, name));
  // "Isiah" is a slip, but "Daniela" and "Matthews" are other people.
  const isSlip = Boolean(close) && !word.startsWith(close[0]);
  return near.length
    ? {...(close ?? near[0])[1], kind: MISSPELLING, isSlip}
    : null;
});

/** The meaning of the full name that the lower-case `word` misspells, or null. */
export const correctSpelling = (word) =>
  word.length >= SHORTEST && word.length <= LONGEST ? nearestName(word) : null;
