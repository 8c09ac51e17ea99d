import {churchKey} from './churchKey.js';

const MOST_SUGGESTIONS = 4;

const nameKey = (church) => churchKey({church, location: ''}).slice(0, -1);

/** "St Mary's, Leeds" */
export const placeName = ({church, location}) =>
  location ? `${church}, ${location}` : church;

/**
 * Known churches for what is typed so far: names that start with it come first.
 * Once it is one of them, only that church's usual spelling is left to offer.
 */
export function suggestChurches(churches, typed) {
  const start = nameKey(typed.church);
  const typedKey = churchKey(typed);
  const matches = churches
    .map((place) => ({place, at: nameKey(placeName(place)).indexOf(start)}))
    .filter(({at}) => at >= 0);
  const same = matches.find(({place}) => churchKey(place) === typedKey)?.place;
  if (same) {
    return placeName(same) === placeName(typed) ? [] : [same];
  }
  return [
    ...matches.filter(({at}) => at === 0),
    ...matches.filter(({at}) => at > 0),
  ]
    .slice(0, MOST_SUGGESTIONS)
    .map(({place}) => place);
}

/** The known churches that this could be: with no town yet, any of that name. */
export function matchingChurches(churches, typed) {
  const key = churchKey(typed);
  if (!typed.church.trim()) {
    return [];
  }
  return churches.filter(
    (place) =>
      churchKey(typed.location.trim() ? place : {...place, location: ''}) ===
      key,
  );
}

/** The town of the only known church with this name, or else `otherwise`. */
export function townOf(churches, church, otherwise) {
  const named = matchingChurches(churches, {church, location: ''});
  return (named.length === 1 && named[0].location) || otherwise;
}
