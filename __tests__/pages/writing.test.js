import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  addAttachment,
  listAttachments,
} from '../../data/database/attachments.js';
import {listDrafts} from '../../data/database/drafts.js';
import {readSermon} from '../../data/database/sermons.js';
import {
  fill,
  library,
  press,
  signIn,
  signUp,
  syncNow,
  withRealServer,
} from '../../jest/app.js';
import {openSermon} from '../../jest/sermons.js';

withRealServer();

let phone;
let account;
beforeEach(async () => {
  ({phone, account} = await signUp());
});

const see = (text) => screen.findByText(text);
const valueOf = async (label) =>
  (await screen.findByLabelText(label)).props.value;
const fileNames = async (id) =>
  (await listAttachments(library().db, id)).map(({file_name}) => file_name);

async function openWithFile() {
  const id = await openSermon({title: 'Grace'});
  await addAttachment(library().db, id, {
    kind: 'manuscript',
    file_name: 'old.txt',
    mime: 'text/plain',
    size_bytes: 1,
    storage_key: 'old.txt',
  });
  return id;
}

async function swapFiles() {
  await press('Edit');
  phone.willPickDocuments({name: 'new.txt', content: 'Some notes'});
  await press('Attach');
  await press(/Document/);
  await see('new.txt');
  await press('Remove old.txt');
  await press('Remove attachment');
  await waitFor(() => expect(screen.queryByText('old.txt')).toBeNull());
}

test('files are attached and removed by Save, and not by a discarded draft', async () => {
  const id = await openWithFile();
  await swapFiles();
  expect(await fileNames(id)).toEqual(['old.txt']);
  await press('Discard draft');
  await press('Discard');
  await screen.findByRole('button', {name: 'Preach'});
  expect(
    await library().db.all(
      'SELECT file_name FROM attachments WHERE deleted_at IS NULL',
    ),
  ).toEqual([{file_name: 'old.txt'}]);

  await swapFiles();
  await press('Save');
  await screen.findByRole('button', {name: 'Preach'});
  expect(await fileNames(id)).toEqual(['new.txt']);
});

test('Duplicate says that it leaves attachments out', async () => {
  await openWithFile();
  await press('Duplicate');
  expect(await see(/leaves out the original’s attachments/)).toBeOnTheScreen();
});

test('Save on the manuscript screen stays there, and each save can be gone back to', async () => {
  await press('New sermon');
  await fill('Title', 'Grace');
  await fill('Scripture', 'Rom 8');
  await press('Write the manuscript');
  for (const text of ['One', 'One and two', 'One']) {
    await fill('Manuscript', text);
    await see('Draft kept');
    await press('Save');
    await see('Saved');
  }
  await press('Back');
  await see('Edit sermon');
  expect(screen.queryByTestId('sermonEditor.changedElsewhere')).toBeNull();
  await press('Back');

  const {db} = library();
  const {id} = await db.get('SELECT id FROM sermons');
  expect(await readSermon(db, id)).toMatchObject({
    manuscript: 'One',
    references: [{chapter: 8}],
  });
  expect(await listDrafts(db)).toEqual([]);
  expect(
    await db.all('SELECT manuscript FROM sermon_versions ORDER BY written_at'),
  ).toEqual([{manuscript: 'One'}, {manuscript: 'One and two'}]);
});

test('the format buttons work at the cursor', async () => {
  await openSermon({title: 'Grace', manuscript: 'By grace alone'});
  await press('Edit');
  await press('Continue writing');
  await act(async () =>
    fireEvent(screen.getByLabelText('Manuscript'), 'selectionChange', {
      nativeEvent: {selection: {start: 3, end: 8}},
    }),
  );
  await press('Bold');
  await press('Heading');
  expect(await valueOf('Manuscript')).toBe('# By **grace** alone');
});

test('Find reaches a match in another part of a very long manuscript', async () => {
  const manuscript = `${'Grace upon grace.\n\n'.repeat(5000)}The thorn`;
  await openSermon({title: 'Long', manuscript});
  await press('Edit');
  await press('Continue writing');
  await press('Find in the manuscript');
  await fill('Words to find', 'THORN');
  await press('Next match');
  await see('Part 3 of 3');
  await press('Italic');
  expect(await valueOf('Manuscript')).toMatch(/The \*thorn\*$/);
});

test('Return on a match goes to the next one, and elsewhere starts a line', async () => {
  await openSermon({title: 'Grace', manuscript: 'Grace upon grace'});
  await press('Edit');
  await press('Continue writing');
  await press('Find in the manuscript');
  await fill('Words to find', 'grace');
  await press('Next match');
  const input = () => screen.getByLabelText('Manuscript');
  expect(input()).toHaveProp('submitBehavior', 'submit');
  await act(async () => fireEvent(input(), 'submitEditing'));
  await see('Match 2 of 2');

  await act(async () =>
    fireEvent(input(), 'selectionChange', {
      nativeEvent: {selection: {start: 5, end: 5}},
    }),
  );
  expect(input()).toHaveProp('submitBehavior', 'newline');
});

test('a related sermon opens over the Editor, and Back returns to where the writer was', async () => {
  await openSermon(
    {title: 'Grace', manuscript: 'Old words', themes: ['Hope']},
    {title: 'The anchor', manuscript: 'Sure and steadfast', themes: ['Hope']},
  );
  async function visitRelated() {
    await press('Study help');
    await press(/^The anchor/);
    await see('Sure and steadfast');
    await press('Back');
  }
  await press('Duplicate');
  await visitRelated();
  expect(await valueOf('Title')).toBe('Grace');

  await press('Continue writing');
  await fill('Manuscript', 'New words');
  await visitRelated();
  expect(await valueOf('Manuscript')).toBe('New words');
});

test('a scaffold inserted while an outline draft waits is kept with the draft', async () => {
  const id = await openSermon({title: 'Grace', outline: 'Saved point'});
  await press('Edit');
  await fill('Outline', 'Saved point\nMy own point');
  await press('Back');
  await press('Study help');
  await press(/^Insert/);
  await waitFor(async () =>
    expect((await readSermon(library().db, id)).outline).toMatch(
      'Introduction',
    ),
  );
  await press('Close');
  await press('Continue editing');
  await press('Save');
  await screen.findByRole('button', {name: 'Preach'});
  expect((await readSermon(library().db, id)).outline).toMatch(
    /^Saved point\nMy own point\n\n.*Introduction/,
  );
});

test('the pulpit shows the saved text, and offers a newer draft from another device', async () => {
  await openSermon({title: 'Grace', manuscript: 'Saved words'});
  await press('Edit');
  await press('Continue writing');
  await fill('Manuscript', 'Newer words');
  await see('Draft kept');
  await syncNow();

  await signIn(account);
  await press(/^Grace(?! ·)/);
  await press('Preach');
  await see(/has a newer draft/);
  await see('Saved words');
  await press('Open the draft');
  expect(await see('Newer words')).toBeOnTheScreen();
});
