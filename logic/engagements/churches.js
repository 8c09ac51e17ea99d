import {churchKey} from './churchKey.js';

const MOST_SUGGESTIONS = 4;

const nameKey = (church) => churchKey({church, location: ''}).slice(0, -1);

/** "St Mary's, Leeds" */
export const placeName = ({church, location}) =>
  location ? `${church}, ${location}` : church;

/** Known churches for what is typed so far: names that start with it come first. */
export function suggestChurches(churches, typed) {
  const start = nameKey(typed.church);
  const typedKey = churchKey(typed);
  const matches = churches
    .map((place) => ({place, at: nameKey(placeName(place)).indexOf(start)}))
    .filter(({at}) => at >= 0);
  if (matches.some(({place}) => churchKey(place) === typedKey)) {
    return [];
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
