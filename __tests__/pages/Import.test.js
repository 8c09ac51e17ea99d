import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {readBatch} from '../../data/database/imports/entries.js';
import {
  fill,
  launchApp,
  library,
  press,
  signUp,
  syncNow,
  withRealServer,
} from '../../jest/app.js';
import {makeDocx, makeZip, wordParagraph} from '../../jest/importFiles.js';

withRealServer();

const WESTERN = Buffer.from('La fe de José\n\nGenesis 50:20', 'latin1');

let phone;
beforeEach(async () => {
  ({phone} = await signUp());
  await openImport();
});

async function openImport() {
  const [button] = await screen.findAllByRole('button', {name: 'Import'});
  await act(async () => fireEvent.press(button));
}

async function pick(files) {
  phone.willPickDocuments(
    ...Object.entries(files).map(([name, content]) => ({name, content})),
  );
  await press('Choose files');
}

const live = (table) =>
  library().db.all(
    `SELECT * FROM ${table} WHERE deleted_at IS NULL ORDER BY rowid`,
  );

async function confirmIntoEditor() {
  await press('Confirm');
  await screen.findByRole('button', {name: 'Save'});
}

async function saveSermon() {
  await press('Save');
  await waitFor(async () => expect(await live('sermons')).toHaveLength(1));
}

test('acceptance check 8: Text import', async () => {
  await fill(
    'Sermon text',
    'The Good Shepherd\n\nOur text is Psalm 23, which we all know.',
  );
  await press('Continue');
  expect(await screen.findByRole('checkbox', {name: 'Psalm 23'})).toBeChecked();
  expect(
    screen.getByText('Our text is Psalm 23, which we all know.'),
  ).toBeOnTheScreen();

  await confirmIntoEditor();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(
    'The Good Shepherd',
  );
  expect(screen.getByText('Psalm 23')).toBeOnTheScreen();
  await saveSermon();
  expect(await screen.findByTestId('sermonDetail.title')).toHaveTextContent(
    'The Good Shepherd',
  );
  expect(await live('scripture_refs')).toMatchObject([
    {label: 'Psalm 23', is_primary: 1},
  ]);
});

test("a Word file's references are chosen, and its unclear date is asked about", async () => {
  const lines = [
    'Bread',
    'Date: 03/04/2019',
    'See Jonah 4:3, John 6:35 and Mark 6:41.',
  ];
  await pick({
    'bread.docx': makeDocx(lines.map((line) => wordParagraph(line)).join('')),
  });
  await press('Jonah 4:3', 'checkbox');
  await press('Make Mark 6:41 the main passage');
  await press('Confirm');
  await screen.findByText('First choose which date 03/04/2019 is.');
  await press('3 Apr 2019', 'radio');
  await confirmIntoEditor();
  await saveSermon();
  expect(new Date((await live('sermons'))[0].created_at).toDateString()).toBe(
    'Wed Apr 03 2019',
  );
  expect(await live('scripture_refs')).toMatchObject([
    {label: 'John 6:35', is_primary: 0},
    {label: 'Mark 6:41', is_primary: 1},
  ]);
});

test('a refusal names the file and its cause, and an older encoding is previewed', async () => {
  await pick({'old.doc': 'x'});
  await screen.findByText(/^old\.doc: .*save it as \.docx/);
  await pick({'jose.txt': WESTERN});
  await screen.findByText('La fe de José Genesis 50:20');
  await press('Use this encoding');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
    'La fe de José',
  );
});

test('Back keeps pasted text, and asks before losing it', async () => {
  await press('Continue');
  await screen.findByText('Paste or type a sermon here first.');
  await fill('Sermon text', 'Grace');
  await press('Continue');
  await screen.findByText('Check this sermon');
  await press('Back');
  expect(await screen.findByLabelText('Sermon text')).toHaveDisplayValue(
    'Grace',
  );
  await press('Back');
  await press('Discard changes');
  await screen.findByRole('tab', {name: 'Library'});
});

test('a ZIP is reviewed, corrected, kept over a restart, imported and undone', async () => {
  const zip = makeZip({
    'a.txt': 'Risen\nDate: 03/04/2019\nText: John 20',
    'b.md': '# Unnamed\n\nNo passage',
    'c.txt': 'Notices',
    'copy of a.txt': 'Risen\nDate: 03/04/2019\nText: John 20',
    'd.txt': WESTERN,
    'e.wpd': 'x',
    '.DS_Store': 'x',
  });
  await pick({'all.zip': zip});
  await press('See why');
  await screen.findByText(/^e\.wpd: This format cannot be read/);
  await press('Close');
  expect(screen.getByText('Same as a.txt')).toBeOnTheScreen();
  await press('Choose encoding');
  await press('Use this encoding');
  await screen.findByRole('button', {name: 'Import 4 sermons'});
  await press('Notices', 'checkbox');
  await press('Correct Unnamed');
  await fill('Title', 'Hope');
  await press('Close');
  await screen.findByRole('button', {name: 'Discard changes'});
  await fill('Main passage', 'Romans 99');
  await press('Save');
  await within(screen.getByTestId('import.correction')).findByText(
    /16 chapters/,
  );
  await fill('Main passage', 'rom 5:5');
  await press('Save');
  await screen.findByText('Romans 5:5 · No date');

  await press('Record as past engagements', 'checkbox');
  await press('Import 3 sermons');
  await screen.findByText('Church is required');
  await fill('Church', 'Hill Chapel');
  await press('4 Mar 2019', 'radio');
  await waitFor(async () =>
    expect(Object.values((await readBatch(library().db)).dateOrders)).toEqual([
      'monthFirst',
    ]),
  );
  await launchApp(phone);
  await openImport();
  await press('Import 3 sermons');
  await screen.findByText('3 sermons imported');
  expect((await live('sermons')).map(({title}) => title)).toEqual([
    'Risen',
    'Hope',
    'La fe de José',
  ]);
  expect(await live('engagements')).toMatchObject([{church: 'Hill Chapel'}]);

  await syncNow();
  await press('Undo this import');
  await screen.findByText(/^3 sermons will move to Recently deleted/);
  await press('Undo import');
  await screen.findByText('3 sermons were removed. 1 engagement was removed.');
  expect([await live('sermons'), await live('engagements')]).toEqual([[], []]);
});

test('a list can be discarded', async () => {
  await pick({'a.txt': 'One', 'b.txt': 'Two'});
  await press('All new sermons', 'checkbox');
  await screen.findByRole('button', {name: 'Nothing is ticked'});
  await press('Discard this list');
  await press('Discard list');
  await screen.findByRole('button', {name: 'Choose files'});
  expect(await live('sermons')).toEqual([]);
});

test('a row shows what will be stored and offers both dates, and originals are attached', async () => {
  await press('Keep the originals', 'checkbox');
  await pick({
    'all.zip': makeZip({
      'Elijah/2019-04-21.txt':
        'Ravens\nDate: 6 April 2014\nChurch: Bethel\nThemes: rest',
      'Elijah/fire.md': '# Fire',
    }),
  });
  await press('21 Apr 2019');
  await screen.findByText('No passage · 21 Apr 2019');
  await press('Use folder names as series', 'checkbox');
  const row = within(screen.getAllByTestId('import.entry')[0]);
  for (const shown of ['Bethel', 'Elijah', 'rest']) {
    expect(await row.findByText(shown)).toBeOnTheScreen();
  }
  await press('Import 2 sermons');
  await screen.findByText('2 sermons imported');
  expect(await live('engagements')).toMatchObject([{church: 'Bethel'}]);
  expect(await live('sermons')).toMatchObject([
    {series: 'Elijah'},
    {series: 'Elijah'},
  ]);
  expect(await live('attachments')).toMatchObject([
    {file_name: '2019-04-21.txt', mime: 'text/plain'},
  ]);
});

test('one file keeps its original, and is a repeat when it comes with another date', async () => {
  const body = 'He slept under a juniper, and woke to bread. '.repeat(10);
  await press('Keep the originals', 'checkbox');
  await pick({'2014-04-06.txt': `Bread\n\n${body}`});
  await press('Confirm');
  await press('Save');
  await waitFor(async () => expect(await live('sermons')).toHaveLength(1));
  const [{id}] = await live('sermons');
  expect(await live('attachments')).toMatchObject([{sermon_id: id}]);
  expect(await live('imported_files')).toMatchObject([{sermon_id: id}]);

  await launchApp(phone);
  await openImport();
  await pick({'2016-05-01.txt': `Bread\nChurch: Zion\n\n${body}`});
  await press('Record 1 engagement');
  await screen.findByText('No new sermons');
  expect(await live('engagements')).toMatchObject([
    {sermon_id: id, church: 'Zion'},
  ]);
});
