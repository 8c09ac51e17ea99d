import {readFileSync} from 'node:fs';
import {readSermonFile} from '../logic/import/index.js';
import {control, fill, press, see, signUp} from './support/actions.js';
import {withBrowser} from './support/browser.js';
import {pagesOf, printSermon, wordsInPdf, wordsOf} from './support/printing.js';

const world = withBrowser();

const TITLE = 'Grace Enough';
const PASSAGE = '2 Corinthians 12:9';
const part = (number) =>
  `## Part ${number}\n\n${`Paul asked *again*, for the ${number}th time, and was **heard**. `.repeat(12)}Amen.\n\n> <img src=x> Forgive 70*7 times.\n\n- One\n- Two`;
const MANUSCRIPT = Array.from({length: 12}, (_, index) => part(index)).join(
  '\n\n',
);
const EVERY_WORD = wordsOf(`${TITLE} ${PASSAGE} ${MANUSCRIPT}`);

async function openSermon() {
  const page = await world.openDevice();
  await signUp(page);
  await press(page, 'New sermon');
  await fill(page, 'Title', TITLE);
  await fill(page, 'Scripture', PASSAGE);
  await fill(page, 'Summary', 'A larger yes. '.repeat(60));
  await fill(page, 'Notes', 'Ask first');
  await press(page, 'Write the manuscript');
  await fill(page, 'Manuscript', MANUSCRIPT);
  await press(page, 'Back');
  await press(page, 'Save');
  await press(page, new RegExp(`^${TITLE}`));
  await control(page, 'Preach').waitFor();
  return page;
}

test("Print and the browser's own command print every word on numbered pages, and no notes", async () => {
  const page = await openSermon();
  const small = await pagesOf(await printSermon(page, '12 pt'));
  const bytes = await printSermon(page, '24 pt');
  const large = await pagesOf(bytes);
  expect(large.length).toBeGreaterThan(2 * small.length);
  large.forEach((text, index) =>
    expect(text).toContain(`${index + 1} / ${large.length}`),
  );
  expect(await wordsInPdf(bytes)).toEqual(EVERY_WORD);

  await press(page, 'Preach');
  await press(page, 'Dark page');
  expect(await wordsInPdf(await page.pdf())).toEqual(EVERY_WORD);
});

test('the first screen shows the start of the manuscript, and the Word file holds all of it', async () => {
  const page = await openSermon();
  const opening = await page.getByText(/^Paul asked again/).boundingBox();
  expect(opening.y).toBeLessThan(700);
  await press(page, 'Share');
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Share as a Word file'),
  ]);
  const name = file.suggestedFilename();
  expect(name).toBe(`${TITLE}.docx`);
  const bytes = new Uint8Array(readFileSync(await file.path()));
  expect(await readSermonFile({name, bytes})).toMatchObject({
    title: TITLE,
    manuscript: MANUSCRIPT,
    notes: '',
  });
  await press(page, 'Show the whole manuscript');
  await see(page, 'Part 1');
});
