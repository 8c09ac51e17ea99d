import {LIMITS} from '../contract/limits.js';
import {textProblem} from '../contract/textRules.js';
import {formatCount, t} from '../wording/index.js';
import {parseReadings} from './parseReferences.js';
import {isSplitReading} from './readings.js';
import {referenceKey} from './reference.js';

const isHalfVerse = ({label}) => /\d[a-e]/.test(label);

// Verses are listed once, but "12:31a" is not "12:31b", and a split reading keeps all its parts.
function keysOf(reference) {
  const verses = referenceKey(reference);
  const exact = `${verses} ${reference.label}`;
  const isSplit = isSplitReading(reference);
  return {
    repeatedBy: isSplit ? [exact] : [exact, verses],
    taken: !isSplit && isHalfVerse(reference) ? [exact] : [exact, verses],
  };
}

/** `references`, then those of `added` that are not there yet, as a sermon stores them. */
export function addReferences(references, added) {
  const keys = new Set(references.flatMap((one) => keysOf(one).taken));
  const all = [...references];
  for (const reference of added) {
    const {book_code, chapter, verse_start, verse_end, chapter_end, label} =
      reference;
    const {repeatedBy, taken} = keysOf(reference);
    if (!repeatedBy.some((key) => keys.has(key))) {
      taken.forEach((key) => keys.add(key));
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

/**
 * The references of a Scripture field, with the text still being typed counted in:
 * at the end, or at `place` when it corrects the reference that stood there.
 */
export function settleReferences({
  references,
  text,
  place = references.length,
}) {
  const added = addReferences(references, parseReadings(text)).slice(
    references.length,
  );
  return [...references.slice(0, place), ...added, ...references.slice(place)];
}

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
