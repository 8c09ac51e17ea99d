import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import {DomUtils, parseDocument} from 'htmlparser2';
import {splitParagraphs} from '../../../logic/manuscript/headings.js';
import {readBlocks} from '../../../logic/manuscript/readBlocks.js';
import {readSermonFile} from '../../../logic/import/index.js';
import {printedPage} from '../../../logic/paper/printedPage.js';
import {wordFile} from '../../../logic/paper/wordFile.js';

// Each generated part is [what is typed, what must show], so the parser is not its own judge.
const asTyped = (text) => [text, text];
const join = (parts, gap) =>
  [0, 1].map((side) => parts.map((part) => part[side]).join(gap));

const word = fc.constantFrom('grace', 'Amen.', 'χάρις', '神爱', '🙏', 'naïve');
const lookalike = fc.constantFrom(
  ...'70*7 7*7. 2**3 G*d ~~~ ``` ` ~~so~~ ____ful snake_case <b> </p> <a@b.org> &amp; & [pause](slowly) [1] | C:\\Users "so"'.split(
    ' ',
  ),
);
const escape = fc
  .constantFrom(...'*_#`[')
  .map((mark) => [`(\\${mark})`, `(${mark})`]);
const plain = fc.oneof(word.map(asTyped), lookalike.map(asTyped), escape);
const emphasis = fc
  .tuple(
    fc.constantFrom('*', '**', '***', '_'),
    fc.array(plain, {maxLength: 2}),
  )
  .map(([mark, inner]) =>
    join([[`${mark}so`, 'so'], ...inner, [`true${mark}`, 'true']], ' '),
  );
const words = fc
  .array(fc.oneof(plain, plain, emphasis), {minLength: 1, maxLength: 8})
  .map((parts) => join(parts, ' '));
const line = fc
  .tuple(
    fc.constantFrom(
      '',
      '',
      '',
      '  ',
      '\t',
      '# ',
      '### ',
      '> ',
      '- ',
      '1. ',
      '> - ',
    ),
    words,
  )
  .map(([mark, [typed, shown]]) => [mark + typed, shown]);
const manuscript = fc
  .array(fc.array(line, {minLength: 1, maxLength: 3}), {
    minLength: 1,
    maxLength: 4,
  })
  .map((groups) =>
    join(
      groups.map((lines) => join(lines, '\n')),
      '\n\n',
    ),
  );

const sermonOf = (text) => ({
  title: 'T',
  references: [],
  themes: [],
  manuscript: text,
});
const wordOf = (text) =>
  wordFile(sermonOf(text), {
    source: 'manuscript',
    paper: {width: 595, height: 842},
  });
const inPulpit = (text) =>
  splitParagraphs(text)
    .flatMap((section) => readBlocks(section.text))
    .flatMap(({spans = []}) => spans.map((span) => span.text))
    .join('');

const OUTPUTS = {
  'the pulpit': [1000, inPulpit],
  'the printed page': [
    1000,
    (text) => {
      const page = parseDocument(
        printedPage(sermonOf(text), {source: 'manuscript', size: 14}),
      );
      DomUtils.findAll(
        ({name, attribs}) =>
          /style|header/.test(name) || attribs.class === 'marker',
        page.children,
      ).forEach(DomUtils.removeElement);
      return DomUtils.textContent(page);
    },
  ],
  'the Word file': [
    100,
    async (text) => {
      const xml = strFromU8(unzipSync(await wordOf(text))['word/document.xml']);
      return DomUtils.textContent(parseDocument(xml, {xmlMode: true})).replace(
        'T',
        '',
      );
    },
  ],
  'the Word file, imported again,': [
    100,
    async (text) => {
      const file = {name: 'T.docx', bytes: await wordOf(text)};
      return inPulpit((await readSermonFile(file)).manuscript);
    },
  ],
};

const withoutSpaces = (text) => text.replace(/\s/g, '');

test.each(Object.entries(OUTPUTS))(
  '%s shows every character that is not a mark, and no mark',
  (name, [numRuns, show]) =>
    fc.assert(
      fc.asyncProperty(manuscript, async ([typed, shown]) => {
        expect(withoutSpaces(await show(typed))).toBe(withoutSpaces(shown));
      }),
      {seed: 1, numRuns},
    ),
);
