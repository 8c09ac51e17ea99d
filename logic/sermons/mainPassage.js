import {isOutsideCanon} from '../scripture/outsideCanon.js';

export const isReadable = (reference) =>
  reference.book_code || isOutsideCanon(reference);

const isNewer = (one, other) =>
  one.updated_at === other.updated_at
    ? one.id > other.id
    : one.updated_at > other.updated_at;

/** Sorts a sermon's references. Of two that devices put in one place, the newer comes first. */
export const inListOrder = (one, other) =>
  one.position - other.position || (isNewer(one, other) ? -1 : 1);

/** The same order in SQL. */
export const LIST_ORDER = 'position, updated_at DESC, id DESC';

/** Two devices can each star a reference; the newest star counts. */
export const primaryReference = (references) =>
  references
    .filter((reference) => reference.is_primary)
    .reduce(
      (newest, reference) =>
        !newest || isNewer(reference, newest) ? reference : newest,
      null,
    );

/**
 * The starred reference, or else the first that parsed, or else the first.
 * `references` are in their order. Its label is the whole of a split reading.
 */
export const mainPassage = (references) =>
  primaryReference(references.filter(isReadable)) ??
  references.find(({book_code}) => book_code) ??
  references.find(isReadable) ??
  references[0] ??
  null;

/** Every part of the main passage, which is one unless the reading skips verses. */
export function mainParts(references) {
  const main = mainPassage(references);
  return references.filter(({label}) => label === main.label);
}

const MOST_UNFOLDED = 4;

/** Of a sermon's `distinctLabels`, the passing mentions, if they are too many to show at once. */
export function foldedMentions(references) {
  const main = mainPassage(references);
  const mentions = references.filter((one) => one !== main && isReadable(one));
  return mentions.length > MOST_UNFOLDED ? mentions : [];
}
