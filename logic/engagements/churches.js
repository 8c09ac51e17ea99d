import {isWithin} from '../editDistance.js';
import {foldText} from '../search/foldText.js';
import {churchKey, churchNameKey, isSameChurch} from './sameChurch.js';

const MOST_SUGGESTIONS = 4;

/** "St Mary's, Leeds" */
export const placeName = ({church, location}) =>
  location ? `${church}, ${location}` : church;

const lettersOf = (text) => foldText(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** The churches whose name or town holds what is typed, those that start with it first. */
export function searchChurches(churches, typed) {
  const positions = (place) => [
    lettersOf(placeName(place)).indexOf(lettersOf(typed)),
    churchKey(place).replace('|', '').indexOf(churchNameKey(typed)),
  ];
  const starting = [];
  const holding = [];
  for (const place of churches) {
    const found = positions(place).filter((at) => at >= 0);
    if (found.length) {
      (found.includes(0) ? starting : holding).push(place);
    }
  }
  return [...starting, ...holding];
}

/** Known churches for what is typed so far. Once it is one of them, only its usual spelling is left to offer. */
export function suggestChurches(churches, typed) {
  const same = churches.find((place) => churchKey(place) === churchKey(typed));
  if (same) {
    return placeName(same) === placeName(typed) ? [] : [same];
  }
  return searchChurches(churches, typed.church).slice(0, MOST_SUGGESTIONS);
}

/** The known churches that this could be. */
export const matchingChurches = (churches, typed) =>
  churches.filter((place) => isSameChurch(place, typed));

/** The town of the only known church with this name, or else `otherwise`. */
export function townOf(churches, church, otherwise) {
  const named = matchingChurches(churches, {church, location: ''});
  return (named.length === 1 && named[0].location) || otherwise;
}

const looksLike = (name, other) =>
  name.includes(other) || other.includes(name) || isWithin(2, name, other);

/**
 * The town for a church's name as it is typed. The form's `first` place is the one it
 * opened with or the user tapped, and `fallback` is the town for an unknown church.
 */
export function townFor(church, {churches, first, isSaved, fallback}) {
  const [name, firstName] = [church, first.church].map(churchNameKey);
  if (name === firstName) {
    return first.location;
  }
  const named = matchingChurches(churches, {church});
  if (named.length > 1) {
    return named.some(({location}) => location === fallback) ? fallback : '';
  }
  const isRespelled = isSaved && looksLike(name, firstName);
  return named[0]?.location ?? (isRespelled ? first.location : fallback);
}
