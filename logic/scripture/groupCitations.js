import {referenceKey, referenceSpan, withLabel} from './reference.js';

/**
 * `{sermons, references}` from `[{reference, sermonIds}]`. References to the same
 * verses, such as "Psalm 23" and "Psalm 23:1-6", are one; the order is the Bible's.
 */
export function groupCitations(citations) {
  const groups = new Map();
  for (const {reference, sermonIds} of citations) {
    const key = referenceKey(reference);
    if (!groups.has(key)) {
      const span = referenceSpan(reference);
      groups.set(key, {key, reference, span, ids: new Set()});
    }
    sermonIds.forEach((id) => groups.get(key).ids.add(id));
  }
  return {
    sermons: new Set(citations.flatMap(({sermonIds}) => sermonIds)).size,
    references: [...groups.values()]
      .filter(({span}) => span)
      .sort(
        (one, other) =>
          one.span.first - other.span.first || other.span.last - one.span.last,
      )
      .map(({key, reference, ids}) => ({
        key,
        reference: withLabel(reference),
        sermons: ids.size,
      })),
  };
}
