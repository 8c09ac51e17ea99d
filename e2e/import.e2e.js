import {readFileSync} from 'node:fs';
import {makeDocx, makeZip, wordParagraph} from '../jest/importFiles.js';
import {
  chooseFile,
  control,
  field,
  fill,
  press,
  see,
  signIn,
  signUp,
  syncNow,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

async function openImport() {
  const page = await world.openDevice();
  const account = await signUp(page);
  await press(page, 'Import');
  return {page, account};
}

const pickZip = (page, files) =>
  chooseFile(page, 'Choose files', 'sermons.zip', Buffer.from(makeZip(files)));

async function searchTitles(page, query) {
  await fill(page, 'Search', query);
  const titles = page.getByTestId('library.row.title');
  await titles.nth(1).waitFor({state: 'detached'});
  await titles.first().waitFor();
  return titles.allTextContents();
}

test('acceptance check 8: Text import', async () => {
  const {page} = await openImport();
  await fill(
    page,
    'Sermon text',
    'The Good Shepherd\n\nOur text is Psalm 23, which we all know.',
  );
  await press(page, 'Continue');
  expect(await control(page, 'Psalm 23', 'checkbox').isChecked()).toBe(true);
  await press(page, 'Confirm');
  await control(page, 'Save').waitFor();
  expect(await field(page, 'Title').inputValue()).toBe('The Good Shepherd');
  await see(page, 'Psalm 23');
});

test('a ZIP imports, is searchable, reaches a second device, and adds nothing a second time', async () => {
  const files = {
    'Word/bread.docx': makeDocx(
      wordParagraph('Bread for the Road') +
        wordParagraph('He slept under a juniper (1 Kings 19:5).'),
    ),
    'Old/jose.txt': Buffer.from('La fe de José\n\nGenesis 50:20', 'latin1'),
    'Old/advent.doc': 'x',
  };
  for (let psalm = 1; psalm <= 120; psalm += 1) {
    files[`Psalms/${psalm}.md`] =
      `# Song ${psalm}\n\nText: Psalm ${psalm}\n\n${`Sing ${psalm} times. `.repeat(300)}`;
  }
  const {page, account} = await openImport();
  await pickZip(page, files);
  await press(page, 'See why');
  await see(page, /^Old\/advent\.doc: .*save it as \.docx/);
  await press(page, 'Close');
  await press(page, 'Choose encoding');
  await press(page, 'Use this encoding');
  await press(page, 'Import 122 sermons');
  await see(page, '122 sermons imported');
  await press(page, 'Import more');
  await pickZip(page, files);
  await see(page, /121 are copies/);
  expect(await control(page, 'Nothing is ticked').isDisabled()).toBe(true);
  await press(page, 'Back');
  expect(await searchTitles(page, 'juniper')).toEqual(['Bread for the Road']);
  await syncNow(page);

  const tablet = await world.openDevice();
  await signIn(tablet, account);
  await syncNow(tablet);
  expect(await searchTitles(tablet, 'Psalm 119:105')).toEqual(['Song 119']);
});

test('every format is read with no connection, though its reader was never used', async () => {
  const {page} = await openImport();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  const files = ['docx', 'doc', 'rtf', 'odt', 'html', 'pdf'].map(
    (extension) => [
      `sermon.${extension}`,
      readFileSync(`__tests__/fixtures/formats/sermon.${extension}`),
    ],
  );
  await pickZip(page, Object.fromEntries(files));
  await page.getByText('Bread for the Road', {exact: true}).nth(5).waitFor();
  expect(await control(page, 'See why').count()).toBe(0);
});

test('a repeat becomes an engagement, and a second device knows the files after an edit', async () => {
  const body = 'He slept under a juniper, and woke to bread. '.repeat(10);
  const files = {
    'a.txt': `Bread\nDate: 6 April 2014\nChurch: Bethel\n\n${body}`,
    'b.txt': `Bread\nDate: 1 May 2016\nChurch: Zion\n\n${body}`,
  };
  const {page, account} = await openImport();
  await pickZip(page, files);
  await see(page, /The same sermon as a\.txt\. This adds an engagement/);
  await press(page, 'Import 1 sermon');
  await see(page, /2 engagements were recorded/);
  await press(page, 'Done');
  await page.getByTestId('library.row.title').click();
  await press(page, 'Edit');
  await field(page, 'Created').fill('2013-12-25');
  await press(page, 'Continue writing');
  await fill(page, 'Manuscript', 'Rewritten.');
  await press(page, 'Back');
  await press(page, 'Save');
  await see(page, 'Rewritten.');
  await syncNow(page);

  const tablet = await world.openDevice();
  await signIn(tablet, account);
  await syncNow(tablet);
  await tablet.getByTestId('library.row.title').click();
  await press(tablet, 'Edit');
  expect(await field(tablet, 'Created').inputValue()).toBe('2013-12-25');
  await press(tablet, 'Back');
  await press(tablet, 'Back');
  await press(tablet, 'Import');
  await pickZip(tablet, files);
  await see(tablet, /2 are copies/);
});
