// Books that lectionaries read beyond the 66. A reference to one is kept as a label.
// prettier-ignore
const OUTSIDE = [
  ['TOB', 'Tobit', '22 14 17 21 23 19 17 21 6 14 19 22 18 15'],
  ['JDT', 'Judith', '16 28 10 15 24 21 32 36 14 23 23 20 20 19 14 25'],
  ['WIS', 'Wisdom of Solomon', '16 24 19 20 23 25 30 21 18 21 26 27 19 31 19 29 20 25 22'],
  ['SIR', 'Sirach', '30 18 31 31 15 37 36 19 18 31 34 18 26 27 20 30 32 33 30 31 28 27 27 34 26 29 30 26 28 25 31 24 33 26 24 27 31 34 35 30 27 25 33 23 26 20 25 25 16 29 30'],
  ['BAR', 'Baruch', '22 35 38 37 9 73'],
  ['SUS', 'Susanna', '64'],
  ['BEL', 'Bel and the Dragon', '42'],
  ['1MA', '1 Maccabees', '64 70 60 61 68 63 50 32 73 89 74 53 53 49 41 24'],
  ['2MA', '2 Maccabees', '36 32 40 50 27 31 42 36 29 38 38 45 26 46 39'],
  ['3MA', '3 Maccabees', '29 33 30 21 51 41 23'],
  ['4MA', '4 Maccabees', '35 24 21 26 38 35 23 29 32 21 27 19 27 20 32 25 24 24'],
  ['1ES', '1 Esdras', '55 26 24 63 71 33 15 92 55'],
  ['2ES', '2 Esdras', '40 48 36 52 56 59 140 63 47 59 46 51 58 48 63 78'],
  ['MAN', 'Prayer of Manasseh', '15'],
];
// Their versions number verses too differently for any to be refused.
const ANY_VERSE = 176;

/** Shaped like the canon's books, but with no `number`. */
export const OUTSIDE_BOOKS = OUTSIDE.map(([code, name, counts]) => {
  const verses = counts.split(' ').map(Number);
  return {
    code,
    name,
    singular: name,
    verses,
    highest: verses.map(() => ANY_VERSE),
    isOutside: true,
  };
});

const OUTSIDE_LABEL = new RegExp(
  `^(?:${OUTSIDE.map(([, name]) => name).join('|')})(?: \\d[-–\\da-e:,; ]*)?$`,
);

/** Whether a reference is a well-formed one to a book outside the 66. */
export const isOutsideCanon = ({book_code, label}) =>
  !book_code && OUTSIDE_LABEL.test(label);
