import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {listDrafts} from '../../data/database/drafts.js';
import {
  amendSermon,
  deleteSermon,
  readSermon,
} from '../../data/database/sermons.js';
import {
  fill,
  launchApp,
  library,
  press,
  signUp,
  withRealServer,
} from '../../jest/app.js';
import {openSermon} from '../../jest/sermons.js';
import * as measure from '../../logic/manuscript/measure.js';

withRealServer();

let phone;
beforeEach(async () => {
  ({phone} = await signUp());
});

const see = async (text) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
const valueOf = async (label) => {
  const {value, defaultValue} = (await screen.findByLabelText(label)).props;
  return value ?? defaultValue;
};
const savedTitles = async () =>
  (await library().db.all('SELECT title FROM sermons ORDER BY number')).map(
    ({title}) => title,
  );

/** Saves from the form, which closes the Editor. */
async function save() {
  if (screen.queryByRole('button', {name: 'Bold'})) {
    await press('Back');
  }
  await press('Save');
  await screen.findByRole('tab', {name: 'Library'});
}

test('acceptance check 2: Empty title', async () => {
  await press('New sermon');
  await fill('Title', '   ');
  await press('Write the manuscript');
  await fill('Manuscript', 'Words without a title');
  await press('Save');

  await see('Title is required');
  expect(await savedTitles()).toEqual([]);

  await fill('Title', 'Grace Enough');
  expect(screen.queryByText('Title is required')).not.toBeOnTheScreen();
  await save();
  expect(await savedTitles()).toEqual(['Grace Enough']);
});

test('every field is saved, with a theme and a passage that are still being typed', async () => {
  await press('New sermon');
  const typed = {
    Title: 'Grace Enough',
    Scripture: 'Ps 23',
    Summary: 'A larger yes',
    Outline: 'The thorn',
    Themes: 'Grace, grace, Hope',
    Series: 'Weakness',
    Location: 'Leeds',
    Notes: 'Ask first',
  };
  for (const [label, text] of Object.entries(typed)) {
    await fill(label, text);
  }
  await press('Write the manuscript');
  await fill('Manuscript', 'word '.repeat(650));
  await see('650 words · about 5 min');
  await save();

  const {id} = await library().db.get('SELECT id FROM sermons');
  expect(await readSermon(library().db, id)).toMatchObject({
    title: 'Grace Enough',
    summary: 'A larger yes',
    outline: 'The thorn',
    series: 'Weakness',
    default_location: 'Leeds',
    notes: 'Ask first',
    manuscript: 'word '.repeat(650),
    status: 'draft',
    themes: ['Grace', 'Hope'],
    references: [{book_code: 'PSA', chapter: 23}],
  });
  expect(await listDrafts(library().db)).toHaveLength(0);

  await press('New sermon');
  await press('Use Hope');
  await press('Use Weakness');
  expect(screen.getByRole('button', {name: 'Remove Hope'})).toBeOnTheScreen();
  expect(await valueOf('Series')).toBe('Weakness');
});

test('an untitled draft comes back after Back and a restart, until it is discarded', async () => {
  await press('New sermon');
  await fill('Scripture', 'Rom 8');
  await press('Write the manuscript');
  await fill('Manuscript', 'Half a sen');
  await press('Back');
  await see('Half a sen');
  await press('Back');
  await screen.findByRole('button', {name: /Untitled sermon/});

  await launchApp();
  await press('New sermon');
  await see('Half a sen');
  expect(await valueOf('Scripture')).toBe('Rom 8');

  await press('Discard draft');
  await press('Keep writing');
  expect(await listDrafts(library().db)).toHaveLength(1);
  await press('Discard draft');
  await press('Discard');
  await see('No sermons yet');
  expect(await listDrafts(library().db)).toHaveLength(0);
});

test('leaving the app writes the last keystrokes without waiting', async () => {
  await press('New sermon');
  await press('Write the manuscript');
  // A long manuscript rests a second between writes.
  await fill('Manuscript', 'word '.repeat(99_000));
  await press('Back');
  await fill('Title', 'Last words');
  const [, onChange] = AppState.addEventListener.mock.calls.findLast(
    ([event]) => event === 'change',
  );
  await act(async () => onChange('background'));
  expect(await listDrafts(library().db)).toMatchObject([{title: 'Last words'}]);
});

test('another sermon and a duplicate leave a waiting draft alone', async () => {
  await press('New sermon');
  await fill('Title', 'Waiting');
  await press('Back');
  await press('New sermon');
  await press('Start another');
  await waitFor(async () => expect(await valueOf('Title')).toBe(''));
  await fill('Title', 'Second');
  await save();

  await press(/^Second/);
  await press('Duplicate');
  expect(await valueOf('Title')).toBe('Second');
  await press('Back');
  expect(await listDrafts(library().db)).toHaveLength(1);
  await press('Duplicate');
  await fill('Title', 'Second, revised');
  await save();
  await see('Second, revised');
  await press('Back');

  await press('New sermon');
  expect(await valueOf('Title')).toBe('Waiting');
  expect(await savedTitles()).toEqual(['Second', 'Second, revised']);
});

test('a screen that throws keeps its draft, even of a duplicate', async () => {
  await openSermon({title: 'Grace', manuscript: 'Old words'});
  await press('Duplicate');
  await press('Continue writing');
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(measure, 'measureText').mockImplementation(() => {
      throw new Error('Broken');
    }),
  ];
  await fill('Manuscript', 'New words');
  await see('This screen could not be shown');
  spies.forEach((spy) => spy.mockRestore());

  await press('Try again');
  await see('New words');
  expect(await listDrafts(library().db)).toHaveLength(1);
});

test('text over a limit is refused with the limit, and stays', async () => {
  await press('New sermon');
  await fill('Title', 'x'.repeat(201));
  await press('Write the manuscript');
  await fill('Manuscript', 'word '.repeat(100_001));
  await press('Save');

  await see(/Title is too long: the limit is 200 characters, and this has 201/);
  await see(/the limit is 500,000 characters, and this has 500,005/);
  expect(await valueOf('Title')).toHaveLength(201);
  expect(await savedTitles()).toEqual([]);
});

test('a full disk keeps the text on screen, says why, and asks before leaving', async () => {
  await press('New sermon');
  await screen.findByLabelText('Title');
  phone.isDiskFull = true;
  await fill('Title', 'Grace');
  await see(/only on this screen.*no storage left/);
  await press('Back');
  await press('Keep writing');
  await press('Save');
  await see(/^This device has no storage left/);
  expect(await valueOf('Title')).toBe('Grace');

  phone.isDiskFull = false;
  await save();
  expect(await savedTitles()).toEqual(['Grace']);
});

test('a very long manuscript is edited a part at a time, and saved whole', async () => {
  const manuscript = 'Grace upon grace.\n\n'.repeat(5000);
  const id = await openSermon({title: 'Long', manuscript});
  await press('Edit');
  await press('Continue writing');
  const first = await valueOf('Manuscript');
  await fill('Manuscript', `One. ${first}`);
  await press('Next part');
  await see('Part 2 of 3');
  await fill('Manuscript', `Two. ${await valueOf('Manuscript')}`);
  await press('Previous part');
  expect(await valueOf('Manuscript')).toBe(`One. ${first}`);
  await save();

  expect((await readSermon(library().db, id)).manuscript).toBe(
    `One. ${first}Two. ${manuscript.slice(first.length)}`,
  );
});

test('a change or deletion that arrives while editing loses nothing', async () => {
  const id = await openSermon({title: 'Grace', notes: 'Old'});
  const {db} = library();
  await press('Edit');
  await fill('Notes', 'Mine');
  await amendSermon(db, await readSermon(db, id), {
    title: 'Theirs',
    notes: 'Theirs',
  });
  await see(/has changed since you began/);
  await deleteSermon(db, id);
  await see(/was deleted on another device/);
  expect(await valueOf('Notes')).toBe('Mine');
  await save();

  await screen.findByRole('button', {name: /^Earlier versions/});
  expect(await readSermon(db, id)).toMatchObject({
    title: 'Theirs',
    notes: 'Mine',
    deleted_at: null,
  });
  expect(await db.all('SELECT notes FROM sermon_versions')).toEqual([
    {notes: 'Theirs'},
  ]);
});

test('a file alone makes a draft, and goes with it when it is discarded', async () => {
  await press('New sermon');
  phone.willPickDocuments({name: 'notes.txt', content: 'Some notes'});
  await press('Attach');
  await press(/Document/);
  await see('notes.txt');
  await press('Back');

  await press(/Untitled sermon/);
  await see('notes.txt');
  await press('Discard draft');
  await press('Discard');
  await see('No sermons yet');
  expect(
    await library().db.all(
      'SELECT id FROM attachments WHERE deleted_at IS NULL',
    ),
  ).toEqual([]);
});
