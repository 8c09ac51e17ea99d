import {isSameChurch} from '../engagements/sameChurch.js';

/** The days that an entry may have been preached on: several while its date is unclear. */
const daysOf = ({date, unclear_date}) =>
  date ? [date] : Object.values(unclear_date?.readings ?? {});

// With no church named, it may be the same one.
const isSamePreaching = (one, other) =>
  daysOf(one).some((day) => daysOf(other).includes(day)) &&
  (!one.church || !other.church || isSameChurch(one, other));

/**
 * How each of a batch's entries stands to the others and to the library, as
 * `{number, copy_of, is_repeat}`. `copy_of` is the earlier file with the same text,
 * '' if the library has it, or null. A repeat is that text on another day or at
 * another church. An entry's `known` is `{isImported, preachings}` if the library
 * has its text.
 */
export function sortOutRepeats(entries) {
  const texts = new Map();
  return entries.map((entry) => {
    const {number, fingerprint, file_name, known} = entry;
    const earlier =
      texts.get(fingerprint) ??
      (known && {name: '', preachings: [...known.preachings]});
    const is_repeat =
      Boolean(earlier) &&
      !known?.isImported &&
      daysOf(entry).length > 0 &&
      !earlier.preachings.some((one) => isSamePreaching(one, entry));
    const text = earlier ?? {name: file_name, preachings: []};
    text.preachings.push(entry);
    texts.set(fingerprint, text);
    return {number, copy_of: earlier ? earlier.name : null, is_repeat};
  });
}
