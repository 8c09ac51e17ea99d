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

export const wordsOf = (text) =>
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

/** A town in full, without its region, and left out. */
const waysToGive = (location) => [location, location.split(',')[0], ''];

const fitsTown = (town, fuller) =>
  waysToGive(fuller).some((way) => townKey(way) === townKey(town));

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

/** The one of these towns that all the others fit, if any. */
const fullestOf = (towns) =>
  towns.find((town) => towns.every((other) => fitsTown(other, town)));

/**
 * Sorts `{church, location}` spellings into churches, as `{church, location, spellings}`,
 * each named by its first spelling. One with no town joins its only namesake, and
 * stays apart if there are several.
 */
export function groupChurches(spellings) {
  const townsMeant = new Map();
  for (const {church, location} of spellings) {
    for (const way of waysToGive(location)) {
      const key = churchKey({church, location: way});
      townsMeant.set(key, (townsMeant.get(key) ?? new Set()).add(location));
    }
  }
  const churches = new Map();
  for (const spelling of spellings) {
    const {church, location} = spelling;
    const towns = [...townsMeant.get(churchKey(spelling))];
    const place = {church, location: fullestOf(towns) ?? location};
    const key = churchKey(place);
    if (!churches.has(key)) {
      churches.set(key, {...place, spellings: []});
    }
    churches.get(key).spellings.push(spelling);
  }
  return [...churches.values()];
}
