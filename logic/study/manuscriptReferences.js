import {
  addReferences,
  findReferences,
  referenceKey,
  referenceSpan,
} from '../scripture/index.js';

/** Each passage that a manuscript cites, once, in the order of first mention. */
export const citedIn = (manuscript) =>
  addReferences([], findReferences(manuscript));

/** Whether `spans`, in order of their first verses, leave none of `span` out. */
function cover(spans, {first, last}) {
  let next = first;
  for (const span of spans) {
    if (span.first <= next && span.last >= next) {
      next = span.last + 1;
    }
  }
  return next > last;
}

/** Says of each cited passage whether the sermon's `references` take in all its verses. */
export function markLinked(cited, references) {
  const keys = new Set(references.map(referenceKey));
  const spans = references
    .map(referenceSpan)
    .filter(Boolean)
    .sort((one, other) => one.first - other.first);
  return cited.map((reference) => {
    const key = referenceKey(reference);
    const span = referenceSpan(reference);
    const isLinked = keys.has(key) || Boolean(span && cover(spans, span));
    return {key: reference.label, reference, isLinked};
  });
}
