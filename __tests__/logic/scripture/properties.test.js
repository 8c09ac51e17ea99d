import fc from 'fast-check';
import {
  BOOKS,
  findReferences,
  parseReferences,
  referenceSpan,
  splitQuery,
} from '../../../logic/scripture/index.js';
import {withLabel} from '../../../logic/scripture/reference.js';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 1500);
const check = (arbitrary, holds) =>
  fc.assert(fc.property(arbitrary, holds), {seed: 828, numRuns: RUNS});

const verseOf = ({verses}) =>
  fc
    .integer({min: 1, max: verses.length})
    .chain((chapter) =>
      fc.tuple(
        fc.constant(chapter),
        fc.integer({min: 1, max: verses[chapter - 1]}),
      ),
    );

const references = fc.constantFrom(...BOOKS).chain((book) =>
  fc
    .tuple(verseOf(book), verseOf(book), fc.boolean(), fc.boolean())
    .map(([one, other, isRange, hasVerses]) => {
      const [from, to] = [one, isRange ? other : one].sort(
        (a, b) => a[0] - b[0] || a[1] - b[1],
      );
      return {
        book_code: book.code,
        chapter: from[0],
        chapter_end: to[0],
        verse_start: hasVerses ? from[1] : null,
        verse_end: hasVerses ? to[1] : null,
      };
    }),
);

const words = (list) => fc.constantFrom(...list.split('|'));
const names = words(
  "John|1 John|2 John|I John|Rom.|Romans|Psalm|Ps|Jude|Mark|1 Cor.|2 Sam|Kings|Is|Is.|Job|Song of Solomon|Song of Songs|Jeremiah|Lamentations of Jeremiah|Revelation of John|St. John|Phil.|Galations|Acts|Matt|John.|Mark's gospel",
);
const joins = words(
  ' | | |, |; |. |:|:|-|–| - |,|.|\n|\n|\n- |\n\n|) | (|, "|a|ff| f. |/',
);
const fillers = words(
  'and|or|to|see|Read|says in|in|as in|is in|of|the|verse|verses|chapter|v.|vs|pm|am|says|we|times|things|tomorrow|phoned|call|Part|third|five|viii|I|The|grace|following|end',
);
const numbers = fc.oneof(
  fc.integer({min: 0, max: 5}),
  fc.integer({min: 1, max: 32}),
  fc.nat(2100),
);
const citations = fc
  .tuple(
    names,
    fc.integer({min: 1, max: 5}),
    fc.option(fc.integer({min: 1, max: 15})),
  )
  .map(
    ([name, chapter, verse]) => `${name} ${chapter}${verse ? `:${verse}` : ''}`,
  );
const jumble = fc
  .array(
    fc.tuple(
      fc.oneof(citations, citations, names, numbers, numbers, fillers, fillers),
      joins,
    ),
    {maxLength: 8},
  )
  .map((parts) => parts.flat().join(''));

test('every label parses back to the same span and label', () =>
  check(references, (reference) => {
    const {label} = withLabel(reference);
    const parsed = parseReferences(label);
    expect(parsed.map(referenceSpan)).toEqual([referenceSpan(reference)]);
    expect(parsed[0].label).toBe(label);
  }));

test('labels in a list, or in prose, keep their spans', () =>
  check(
    fc.array(references.map(withLabel), {minLength: 1, maxLength: 4}),
    (list) => {
      expect(parseReferences(list.map(({label}) => label).join('; '))).toEqual(
        list,
      );
      const numbered = list.filter(({label}) => /\d$/.test(label));
      const prose = numbered
        .map(({label}) => `We read it in ${label}.`)
        .join(' ');
      expect(findReferences(prose)).toMatchObject(numbered);
    },
  ));

test('whatever is typed, each entry is what its own label gives', () =>
  check(jumble, (text) => {
    for (const entry of parseReferences(text)) {
      expect(entry.label).toMatch(/\S/);
      expect(
        entry.book_code ? parseReferences(entry.label) : entry.problem,
      ).toEqual(entry.book_code ? [entry] : expect.any(String));
    }
  }));

test('any text gives matches in order, and no error', () =>
  check(fc.oneof(jumble, fc.string({unit: 'binary'})), (text) => {
    const places = findReferences(text).flatMap(({start, end}) => [start, end]);
    expect([0, ...places, text.length]).toEqual(
      [0, ...places, text.length].sort((a, b) => a - b),
    );
    const queried = splitQuery(text).citations.flatMap((one) => one.references);
    expect(queried.every(referenceSpan)).toBe(true);
  }));
