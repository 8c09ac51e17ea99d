import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {
  createSermon,
  fill,
  openTab,
  press,
  readyForOffline,
  see,
  signUp,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

function nextDownloads(page, count) {
  const texts = [];
  return new Promise((resolve) => {
    page.on('download', (download) => {
      texts.push(
        download
          .path()
          .then((path) => [
            download.suggestedFilename(),
            readFileSync(path, 'utf8'),
          ]),
      );
      if (texts.length === count) {
        resolve(Promise.all(texts));
      }
    });
  });
}

test('acceptance check 11: CSV export', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await readyForOffline(page);
  await page.context().setOffline(true);
  for (const title of ['Grace', '=Hope', 'Rest, "at last"']) {
    await createSermon(page, title);
  }
  await openTab(page, 'Engagements');
  for (const church of ['Bethel', 'Zion']) {
    await press(page, 'Add engagement');
    await fill(page, 'Church', church);
    await fill(page, 'Notes', 'One line.\nAnother.');
    await press(page, 'Save');
    await see(page, church);
  }
  await openTab(page, 'Settings');
  await press(page, 'Export');
  const downloads = nextDownloads(page, 2);
  await press(page, 'Export CSV');

  const files = (await downloads).map(([name, text]) => [
    name.replace(/\d{4}-\d\d-\d\d/, 'DATE'),
    text.startsWith('\ufeff'),
    Papa.parse(text, {header: true, skipEmptyLines: true}).data.length,
  ]);
  expect(files.sort()).toEqual([
    ['engagements-DATE.csv', true, 2],
    ['sermons-DATE.csv', true, 3],
  ]);

  const again = nextDownloads(page, 1);
  await page.getByRole('button', {name: /^Save sermons-.* again$/}).click();
  expect(await again).toEqual([
    (await downloads).find(([name]) => name.startsWith('sermons')),
  ]);
});
