// Two places are one church when their names agree, unless their towns differ.
import memoize from 'lodash.memoize';
import {foldText} from '../search/foldText.js';

const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
  ['first', '1st'],
  ['second', '2nd'],
]);

const wordsOf = (text) =>
  foldText(text)
    .replace(/'/g, '')
    .replace(/&/g, ' and ')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean)
    .map((word) => SHORT_FORMS.get(word) ?? word);

/** Equal for "St Mary's", "Saint Marys Church" and "The Church of St. Mary". */
export const churchNameKey = memoize((church) => {
  const name = wordsOf(church)
    .join(' ')
    .replace(/^the /, '')
    .replace(/^(parish )?church of (?=st )/, '')
    // Not at the start: a Church of Christ is no Christ Church.
    .replace(/(\S)( parish)? ?church(?= |$)/g, '$1');
  const withoutPossessives = name.startsWith('st ')
    ? name.replace(/s+(?= |$)/g, '')
    : name;
  return withoutPossessives.replace(/ /g, '') || church.trim();
});

const townKey = memoize((location) => wordsOf(location).join(''));

/** Whether `town` says nothing that `fuller` does not: it is blank, the same, or lacks its region. */
const fitsTown = (town, fuller) =>
  ['', townKey(fuller), townKey(fuller.split(',')[0])].includes(townKey(town));

/** Takes two `{church, location}`, either of which may have no town. */
export function isSameChurch(one, other) {
  const [town, otherTown] = [one.location ?? '', other.location ?? ''];
  return (
    churchNameKey(one.church) === churchNameKey(other.church) &&
    (fitsTown(town, otherTown) || fitsTown(otherTown, town))
  );
}

/** Tells apart the churches that groupChurches gives. To compare others, use isSameChurch. */
export const churchKey = ({church, location}) =>
  `${churchNameKey(church)}|${townKey(location)}`;

/** The fullest town among `towns` that `location` can only mean, or else itself. */
function fullestTown(location, towns) {
  const fitting = towns.filter((town) => fitsTown(location, town));
  const fullest = fitting.find((town) =>
    fitting.every((other) => fitsTown(other, town)),
  );
  return fullest ?? location;
}

/**
 * Sorts `{church, location}` spellings into churches, as `{church, location, spellings}`,
 * each named by its first spelling. One with no town joins its only namesake, and
 * stays apart if there are several.
 */
export function groupChurches(spellings) {
  const townsByName = new Map();
  for (const {church, location} of spellings) {
    const name = churchNameKey(church);
    townsByName.set(name, (townsByName.get(name) ?? new Set()).add(location));
  }
  const churches = new Map();
  for (const spelling of spellings) {
    const {church, location} = spelling;
    const towns = [...townsByName.get(churchNameKey(church))];
    const place = {church, location: fullestTown(location, towns)};
    const key = churchKey(place);
    if (!churches.has(key)) {
      churches.set(key, {...place, spellings: []});
    }
    churches.get(key).spellings.push(spelling);
  }
  return [...churches.values()];
}
