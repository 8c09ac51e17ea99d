import {discardDraft, readDraft} from '../../../data/database/drafts.js';
import {createDraftKeeper} from '../../../data/drafts/createDraftKeeper.js';
import {openTestLibrary} from '../../../jest/sqlite.js';
import {toFormValues} from '../../../logic/sermons/sermonForm.js';

const id = 'sermon';
const base = toFormValues({title: 'Grace', manuscript: 'Saved words'});
let db;
let keeper;
let onSettled;

const type = (changes) => keeper.note({...base, ...changes});
const typed = async () => (await readDraft(db, id))?.typed;

beforeEach(async () => {
  jest.useFakeTimers();
  db = await openTestLibrary();
  onSettled = jest.fn();
  keeper = createDraftKeeper({
    db,
    id,
    origin: 'saved',
    base,
    onSettled,
  });
});
afterEach(() => {
  jest.useRealTimers();
  return db.close();
});

it('writes the first keystroke at once, and a burst in one write after it', async () => {
  type({notes: 'a'});
  await jest.advanceTimersByTimeAsync(0);
  expect(await readDraft(db, id)).toMatchObject({
    typed: {notes: 'a'},
    base: {notes: ''},
  });

  type({notes: 'ab'});
  type({notes: 'abc'});
  expect(keeper.unwrittenDraft().typed).toEqual({notes: 'abc'});
  await jest.advanceTimersByTimeAsync(1000);
  expect(await typed()).toEqual({notes: 'abc'});
  expect(onSettled).toHaveBeenCalledTimes(2);
  expect(keeper.unwrittenDraft()).toBeNull();
});

it('forgets a field that is changed back, and a draft with no changes', async () => {
  for (const [changes, kept] of [
    [
      {title: 'G', notes: 'n'},
      {title: 'G', notes: 'n'},
    ],
    [{notes: 'n'}, {notes: 'n'}],
    [{}, undefined],
    [{notes: 'n'}, {notes: 'n'}],
  ]) {
    type(changes);
    await keeper.flush();
    expect(await typed()).toEqual(kept);
  }
  expect((await readDraft(db, id)).base).toEqual({notes: ''});
});

it('reports a failed write, and catches up with the next', async () => {
  const failure = new Error('full');
  jest.spyOn(db, 'write').mockRejectedValueOnce(failure);
  type({manuscript: 'New words'});
  await jest.advanceTimersByTimeAsync(1000);
  expect(onSettled).toHaveBeenLastCalledWith(failure, true);

  await keeper.flush();
  expect(await typed()).toEqual({manuscript: 'New words'});
});

it('does not bring a finished draft back with a late keystroke', async () => {
  type({notes: 'a'});
  await keeper.finish(() => discardDraft(db, id));
  type({notes: 'ab'});
  await jest.advanceTimersByTimeAsync(1000);
  expect(await typed()).toBeUndefined();
});

it('goes on keeping the draft after a save fails', async () => {
  await expect(
    keeper.finish(() => Promise.reject(new Error('full'))),
  ).rejects.toThrow('full');
  type({notes: 'after'});
  await keeper.flush();
  expect(await typed()).toEqual({notes: 'after'});
});
