import {queueConnection} from '../../../data/database/queue.js';

const settle = () => new Promise((resolve) => setImmediate(resolve));

/** A queue whose statements wait until the test answers them. */
function heldQueue() {
  const waiting = new Map();
  const execute = (sql) =>
    new Promise((resolve, reject) => waiting.set(sql, {resolve, reject}));
  return {
    db: queueConnection({execute}, {}),
    async sent() {
      await settle();
      return [...waiting.keys()];
    },
    async answer(sql, error) {
      await settle();
      const {resolve, reject} = waiting.get(sql);
      waiting.delete(sql);
      return error ? reject(error) : resolve({rows: []});
    },
  };
}

test('reads overlap each other, and never a write', async () => {
  const {db, sent, answer} = heldQueue();
  db.all('slow read');
  db.get('quick read');
  db.write(() => {});
  db.all('later read');
  expect(await sent()).toEqual(['slow read', 'quick read']);

  await answer('quick read');
  expect(await sent()).toEqual(['slow read']);
  await answer('slow read');
  expect(await sent()).toEqual(['BEGIN IMMEDIATE']);
  await answer('BEGIN IMMEDIATE');
  expect(await sent()).toEqual(['COMMIT']);
  await answer('COMMIT');
  expect(await sent()).toEqual(['later read']);
});

test('a failed read neither stops a write nor lets it pass an earlier read', async () => {
  const {db, sent, answer} = heldQueue();
  db.all('slow read');
  const failure = db.all('bad read').catch(({code}) => code);
  db.write(() => {});

  await answer('bad read', new Error('disk I/O error'));
  expect(await failure).toBe('storage_failed');
  expect(await sent()).toEqual(['slow read']);
  await answer('slow read');
  expect(await sent()).toEqual(['BEGIN IMMEDIATE']);
});
