import {rank, rivalOf} from './weigh.js';

const agree = (one, other) => one === other;

// An answer about "03/04/2019" says nothing about "190305". A pattern names a form's field, so it has no dot.
const patternOf = ({written, isFileName}) =>
  (isFileName ? 'name ' : '') +
  written
    .replace(/^\D+|,?\s(?:at )?\d+:.*$/g, '')
    .replace(/\d+/g, (digits) => 'n'.repeat(Math.max(2, digits.length)))
    .replace(/\./g, '_');

/**
 * `{date, unclearDate, otherDate}` from the clues. `unclearDate` is `{written,
 * pattern, readings}` when the best clue can be read in several orders, and no
 * other settles it. `otherDate` is one that the preacher may prefer.
 */
export function chooseDate(clues) {
  const knowsWhenPreached = clues.some(({source}) => source === 'preached');
  const ranked = rank(
    'date',
    clues.flatMap(({source, found}) =>
      [...new Set(Object.values(found.readings))].map((value) => ({
        source:
          knowsWhenPreached && source === 'frontMatter' ? 'posted' : source,
        value,
        found,
      })),
    ),
    agree,
  );
  const [best] = ranked;
  if (!best?.score) {
    return {date: null, unclearDate: null, otherDate: best?.value ?? null};
  }
  const {found} = best;
  const tied = ranked
    .filter((clue) => clue.found === found && clue.score === best.score)
    .map(({value}) => value);
  const certain = ranked.filter((clue) => clue === best || clue.found.date);
  const otherDate = rivalOf(certain, agree)?.value ?? null;
  if (tied.length === 1) {
    return {date: best.value, unclearDate: null, otherDate};
  }
  const readings = Object.fromEntries(
    Object.entries(found.readings).filter(([, date]) => tied.includes(date)),
  );
  return {
    date: null,
    unclearDate: {written: found.written, pattern: patternOf(found), readings},
    otherDate,
  };
}
