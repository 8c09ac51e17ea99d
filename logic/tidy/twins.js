import {isWithin} from '../editDistance.js';
import {wordsOf} from '../engagements/sameChurch.js';

const SMALL_WORDS = new Set(['the', 'a', 'an', 'of', 'and', 'church']);
// These tell "Advent 2024" from "Advent 2025", and "Psalms II" from "Psalms III".
const NUMBER = /\d|^[ivx]+$/;

const singular = (word) =>
  word.length > 3 ? word.replace(/ies$/, 'y').replace(/([^s])s$/, '$1') : word;

function describe(text = '') {
  const all = wordsOf(text);
  const telling = all.filter((word) => !SMALL_WORDS.has(word));
  const words = (telling.length ? telling : all).map(singular);
  return {
    words,
    joined: words.join('') || text,
    sorted: [...words].sort().join(' ') || text,
  };
}

const lettersOf = (word) => [...word].sort().join('');

/** One letter changed in a short word makes another word: "Grace" is not "Grave". */
function isMisspelling(one, other) {
  const length = Math.min(one.length, other.length);
  return (
    length >= 5 &&
    isWithin(length >= 12 ? 2 : 1, one, other) &&
    !NUMBER.test(one) &&
    !NUMBER.test(other) &&
    (length > 5 ||
      one.length !== other.length ||
      lettersOf(one) === lettersOf(other))
  );
}

const areAlike = (one, other) =>
  one.joined === other.joined ||
  one.sorted === other.sorted ||
  (one.words.length === other.words.length &&
    one.words.every(
      (word, at) =>
        word === other.words[at] || isMisspelling(word, other.words[at]),
    ));

/** "Bethel" and "Bethel Baptist". */
const oneBeginsOther = (one, other) =>
  one.words.every((word, at) => word === (other.words[at] ?? word));

function areChurchesAlike(one, other) {
  const isOneTown =
    oneBeginsOther(one.town, other.town) || areAlike(one.town, other.town);
  return (
    isOneTown &&
    (areAlike(one.name, other.name) || oneBeginsOther(one.name, other.name))
  );
}

/** The pairs of `names` that are likely to be one thing, each with its most used first. */
export function findTwins(kind, names) {
  const areTwins =
    kind === 'church'
      ? areChurchesAlike
      : (one, other) => areAlike(one.name, other.name);
  // Only names that share a first letter, in their own order or sorted, are compared.
  const byLetter = new Map();
  const pairs = [];
  for (const named of [...names].sort((a, b) => b.count - a.count)) {
    const one = {named, name: describe(named.name), town: describe(named.town)};
    const letters = new Set([one.name.joined[0], one.name.sorted[0]]);
    const twins = new Set();
    for (const letter of letters) {
      const earlier = byLetter.get(letter) ?? [];
      earlier.forEach(
        (other) => areTwins(other, one) && twins.add(other.named),
      );
      earlier.push(one);
      byLetter.set(letter, earlier);
    }
    twins.forEach((twin) => pairs.push([twin, named]));
  }
  return pairs;
}
