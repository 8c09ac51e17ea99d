import {utils, write} from '@e965/xlsx';
import {readFileSync} from 'node:fs';
import {
  chooseFile,
  control,
  field,
  fill,
  openTab,
  press,
  see,
  signIn,
  signUp,
  syncNow,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

// Forty Sundays a year from 2011 to 2020, each year at the same forty churches. Church n
// hears sermon n in odd years and sermon n + 40 in even ones. Every fee is £50, and the
// last three are unpaid.
const ROWS = Array.from({length: 400}, (_, index) => {
  const [year, week] = [2011 + Math.floor(index / 40), index % 40];
  const day = new Date(Date.UTC(year, 0, 7 * week + 7));
  day.setUTCDate(day.getUTCDate() - day.getUTCDay());
  const sermon = week + 1 + (year % 2 ? 0 : 40);
  return [
    day.toLocaleDateString('en-GB', {timeZone: 'UTC'}),
    `Chapel ${week + 1}`,
    `Sermon ${sermon}`,
    `Psalm ${sermon}`,
    '£50',
    index < 397 ? 'yes' : 'no',
  ];
});

function workbook() {
  const rows = [
    ['My preaching'],
    ['Date', 'Where', 'Sermon', 'Text', 'Fee', 'Paid'],
    ...ROWS,
    ['Total', '', '', '', '£20,000'],
  ];
  return write(utils.book_new(utils.aoa_to_sheet(rows)), {
    bookType: 'xlsx',
    type: 'buffer',
  });
}

async function expectTheRecord(page) {
  await openTab(page, 'Engagements');
  await see(page, /GBP 150\.00/);
  expect(await page.getByText('12:00 PM').count()).toBe(0);
  await press(page, 'Add engagement');
  await fill(page, 'Church', 'chapel 7');
  await press(page, /Choose a sermon/);
  await fill(page, 'Search sermons', 'Sermon 47');
  await press(page, /^Sermon 47/);
  await see(page, /already heard this sermon 5 times, last on 16 Feb 2020/);
  await press(page, 'Back');
  await press(page, 'Discard changes');

  await openTab(page, 'Statistics');
  const statistics = page.getByTestId('statistics');
  await statistics.getByText('400', {exact: true}).first().waitFor();
  await statistics.getByText('80', {exact: true}).first().waitFor();
  await statistics.getByText('GBP 2,000.00').nth(2).waitFor();
}

test('a log of 400 rows at 40 churches goes in with four taps, and is right on a second device', async () => {
  const page = await world.openDevice();
  const account = await signUp(page);
  await press(page, 'Import');
  await chooseFile(page, 'Choose files', 'log.xlsx', workbook());
  await see(page, /400 engagements will be recorded\. 80 sermons are new/);
  await press(page, 'Import 400 rows');
  await press(page, 'Done');
  await expectTheRecord(page);
  await syncNow(page);

  const other = await world.openDevice();
  await signIn(other, account);
  await syncNow(other);
  await expectTheRecord(other);
  await openTab(other, 'Library');
  await press(other, 'Import');
  await chooseFile(other, 'Choose files', 'log.xlsx', workbook());
  await see(other, /400 rows are copies/);
  expect(await control(other, 'Nothing is ticked').isDisabled()).toBe(true);
});

test('pasted rows are asked about, and the answers survive a restart', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await press(page, 'Import');
  await fill(page, 'Sermon text', 'Date\tTitle\tGroup\n03/04/2019\tRest\tLent');
  await press(page, 'Continue');
  await press(page, 'Import 1 row');
  await see(page, 'First choose which date 03/04/2019 is.');
  await see(page, 'Church is required');
  await fill(page, 'Church', 'Zion');
  await press(page, '3 Apr 2019', 'radio');
  await press(page, 'Change columns');
  await field(page, 'Group').selectOption({label: 'Series'});
  await press(page, 'Done');
  await see(page, /Group → Series/);

  await page.reload();
  await see(page, /Group → Series/);
  await press(page, 'Import 1 row');
  await press(page, 'Done');
  await see(page, /3 Apr 2019/);
  await fill(page, 'Search', 'zion lent');
  await see(page, '1 sermon');
});

test('an older encoding is asked about, and our own export comes back', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await press(page, 'Import');
  const older = Buffer.from(
    'Date;Church;Title\n21.04.2019;Église;Pâques',
    'latin1',
  );
  await chooseFile(page, 'Choose files', 'log.csv', older);
  await press(page, 'Use this encoding');
  await press(page, 'Import 1 row');
  await press(page, 'Import more');
  await chooseFile(
    page,
    'Choose files',
    'export.json',
    readFileSync('__tests__/fixtures/export-1.json'),
  );
  await see(page, /2 engagements were recorded/);
  await press(page, 'Done');
  await see(page, 'Pâques');
  await see(page, 'Grace Enough');
  await syncNow(page);
});
