import {strFromU8, unzipSync} from 'fflate';
import {readSermonFile} from '../../../logic/import/index.js';
import {sermonFields} from '../../../logic/import/sermonFields.js';
import {wordFile} from '../../../logic/paper/wordFile.js';
import {parseReadings} from '../../../logic/scripture/index.js';

const MANUSCRIPT = `# Amazing Grace

Date: a word that means *gift*, and **more** than ***that***.

> My grace is sufficient for you,
> for my power is made perfect.

## The thorn

1. He asked
    - once
    - twice
2. He heard
    1. No
    2. And yes

~~~ PAUSE ~~~

7) Forgive 70*7 times, not 7*7.
9) Keep no count

I. The need
  A. Sin\tand its reach

---

Notes: these too are preached. See John 3:16, and Mark 1:1, which is not linked.`;

const SERMON = {
  title: 'Easter 2024: "Grace" & <Truth>',
  summary: 'A larger yes.',
  series:
    'Strength in weakness, and other things that we would rather not have.',
  occasion: 'Lent',
  default_location: 'Leeds',
  themes: ['Grace', 'Faith, hope and love'],
  references: parseReadings('Luke 15:1-3, 11-32; Psalm 23; John 3:16'),
  manuscript: MANUSCRIPT,
  outline: 'The thorn',
  notes: 'Ask first',
};

const write = (sermon, source = 'manuscript') =>
  wordFile(sermon, {source, paper: {width: 612, height: 792}});
const importAgain = async (...args) =>
  sermonFields(
    await readSermonFile({name: 'Copy 2.docx', bytes: await write(...args)}),
  );

test('a Word file imports as the same sermon, without its private notes', async () => {
  const {outline, references, ...fields} = SERMON;
  const imported = await importAgain(SERMON);
  expect(imported).toEqual({
    ...fields,
    notes: '',
    references: references.map((one, index) =>
      expect.objectContaining({
        label: one.label,
        chapter: one.chapter,
        is_primary: index === 0,
      }),
    ),
  });
  expect((await importAgain(SERMON, 'outline')).manuscript).toBe(outline);
});

test.each([
  'Psalm 23',
  'Sermon',
  'John Newton',
  '1. Faith',
  '*Not* so',
  'אמונה',
])('a bare sermon called %s keeps its title and first line', async (title) => {
  const bare = {
    title,
    themes: [],
    references: [],
    manuscript: 'Mary Smith\n\nAmen',
  };
  expect(await importAgain(bare)).toMatchObject({
    title,
    manuscript: bare.manuscript,
    notes: '',
  });
});

test("headings, quotations and lists are Word's own, and no control character spoils the file", async () => {
  const parts = unzipSync(
    await write({...SERMON, manuscript: `${MANUSCRIPT}\x07`}),
  );
  const xml = strFromU8(parts['word/document.xml']);
  for (const style of ['Title', 'Heading1', 'Heading2', 'Quote']) {
    expect(xml).toContain(`<w:pStyle w:val="${style}"/>`);
  }
  expect(xml.match(/<w:numPr>/g)).toHaveLength(8);
  expect(xml).not.toContain('\x07');
  expect(xml).not.toContain('Ask first');
});
