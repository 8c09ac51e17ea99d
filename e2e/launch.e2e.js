import {makeDocx, wordParagraph} from '../jest/importFiles.js';
import {
  control,
  createSermon,
  fill,
  field,
  openTab,
  press,
  signUp,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

// Text that only each library holds, and that minifying keeps.
const LIBRARIES = {
  charts: 'yAxisExtraHeight',
  qrCodes: 'too big to be stored in a QR',
  word: 'txbxContent',
};

/** The libraries in the scripts that the page has loaded. The service worker's store is not the page's. */
async function loadedLibraries(page) {
  const addresses = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({name}) => name),
  );
  const scripts = await Promise.all(
    addresses
      .filter((address) => address.endsWith('.js'))
      .map(async (address) => (await fetch(address)).text()),
  );
  return Object.keys(LIBRARIES).filter((name) =>
    scripts.some((script) => script.includes(LIBRARIES[name])),
  );
}

async function launchWithOneSermon() {
  const page = await world.openDevice();
  await signUp(page);
  await createSermon(page, 'Grace Enough', '2 Cor 12:9');
  await page.reload();
  await page.getByText('Grace Enough').waitFor();
  return page;
}

test('charts, QR codes and Word reading load when first used, not at launch', async () => {
  const page = await launchWithOneSermon();
  expect(await loadedLibraries(page)).toEqual([]);

  await openTab(page, 'Statistics');
  await page
    .getByRole('img', {name: /1 written/})
    .getByText('1', {exact: true})
    .waitFor();
  expect(await loadedLibraries(page)).toEqual(['charts']);

  await openTab(page, 'Settings');
  await press(page, 'Public profile');
  await fill(page, 'Link name', 'open-door');
  await press(page, 'Show my profile', 'switch');
  await control(page, 'QR code for your link', 'img').locator('svg').waitFor();
  expect(await loadedLibraries(page)).toEqual(['charts', 'qrCodes']);

  await openTab(page, 'Library');
  await press(page, 'Import');
  await control(page, 'Choose files').waitFor();
  expect(await loadedLibraries(page)).toEqual(['charts', 'qrCodes']);
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose files');
  await (
    await chooser
  ).setFiles({
    name: 'bread.docx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(makeDocx(wordParagraph('Bread for the Road'))),
  });
  expect(await field(page, 'Title').inputValue()).toBe('Bread for the Road');
  expect(await loadedLibraries(page)).toEqual(['charts', 'qrCodes', 'word']);
});

test('a hidden tab cannot take the focus, and catches up when it is shown', async () => {
  const page = await launchWithOneSermon();
  const hidden = page.getByTestId('scripture.book.2CO');
  await openTab(page, 'Scripture');
  await hidden.waitFor();
  await openTab(page, 'Library');
  await hidden.evaluate((tile) => tile.focus());
  expect(await hidden.evaluate((tile) => tile.matches(':focus'))).toBe(false);

  await createSermon(page, 'Jars of Clay', '2 Cor 4:7');
  await openTab(page, 'Scripture');
  await control(page, '2 Corinthians, 2 sermons').waitFor();
});
