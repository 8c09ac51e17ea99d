import {parseReferences} from './parseReferences.js';
import {referenceKey} from './reference.js';

/** `references`, then those of `added` that are not there yet, as a sermon stores them. */
export function addReferences(references, added) {
  const keys = new Set(references.map(referenceKey));
  const all = [...references];
  for (const reference of added) {
    const {book_code, chapter, verse_start, verse_end, chapter_end, label} =
      reference;
    const key = referenceKey(reference);
    if (!keys.has(key)) {
      keys.add(key);
      all.push({
        book_code,
        chapter,
        verse_start,
        verse_end,
        chapter_end,
        label,
        is_primary: false,
      });
    }
  }
  return all;
}

/** The references of a Scripture field, with the text still being typed counted in. */
export const settleReferences = ({references, text}) =>
  addReferences(references, parseReferences(text));
