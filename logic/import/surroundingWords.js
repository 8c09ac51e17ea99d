import {findReferences, referenceKey} from '../scripture/index.js';

const REACH = 50;

function wordsAround(manuscript, {start, end}) {
  const from = Math.max(0, start - REACH);
  const before = manuscript.slice(from, start);
  const after = manuscript.slice(end, end + REACH);
  return [
    from > 0 ? before.replace(/^(?:\S*\s|[\uDC00-\uDFFF])?/, '…') : before,
    manuscript.slice(start, end),
    end + REACH < manuscript.length
      ? after.replace(/(?:\s\S*|[\uD800-\uDBFF])?$/, '…')
      : after,
  ]
    .join('')
    .replace(/\s+/g, ' ');
}

/** For each reference, the words around its first mention, or null if only the heading names it. */
export function surroundingWords({manuscript, references}) {
  const firstMentions = new Map(
    findReferences(manuscript)
      .reverse()
      .map((found) => [referenceKey(found), found]),
  );
  return references.map((reference) => {
    const mention = firstMentions.get(referenceKey(reference));
    return mention ? wordsAround(manuscript, mention) : null;
  });
}
