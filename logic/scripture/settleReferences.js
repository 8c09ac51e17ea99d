import {LIMITS} from '../contract/limits.js';
import {textProblem} from '../contract/textRules.js';
import {formatCount, t} from '../wording/index.js';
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

/** Why a sermon cannot hold these references, or null if it can. */
export function referencesProblem(references) {
  if (references.length > LIMITS.referencesPerSermon) {
    return t('common.tooMany', {
      limit: formatCount(LIMITS.referencesPerSermon),
      things: t('scripture.field.things'),
    });
  }
  const labelProblem = ({label}) =>
    textProblem('scripture_refs', 'label', label);
  const tooLong = references.find((one) => !one.book_code && labelProblem(one));
  return tooLong ? labelProblem(tooLong) : null;
}
