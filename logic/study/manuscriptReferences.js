import {
  addReferences,
  findReferences,
  referenceKey,
} from '../scripture/index.js';

/** Each passage that a manuscript cites, once, in the order of first mention. */
export const citedIn = (manuscript) =>
  addReferences([], findReferences(manuscript));

/** Says of each cited passage whether it is among the sermon's `references`. */
export function markLinked(cited, references) {
  const linked = new Set(references.map(referenceKey));
  return cited.map((reference) => {
    const key = referenceKey(reference);
    return {key, reference, isLinked: linked.has(key)};
  });
}
