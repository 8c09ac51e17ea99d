import {change, pngBytes} from './httpClient.js';
import {until} from './serverSuite.js';

const bytesOf = (key) => pngBytes(300_000, key);

/** Pushes and uploads from four loops, and records what the server acknowledged. */
export function createWriter(client) {
  const record = {sermonIds: [], triedKeys: [], storedKeys: [], errors: []};
  async function push() {
    const sermon = change('sermons', {
      title: 'Kept',
      manuscript: 'x'.repeat(20_000),
    });
    await client.push([sermon]);
    record.sermonIds.push(sermon.row.id);
  }
  async function upload() {
    const key = `file-${record.triedKeys.length}`;
    record.triedKeys.push(key);
    await client.upload(key, bytesOf(key));
    record.storedKeys.push(key);
  }
  async function untilItFails(write) {
    try {
      for (let count = 0; count < 1000; count += 1) {
        await write();
      }
    } catch (error) {
      record.errors.push(error);
    }
  }
  return {
    record,
    /** Calls `strike` once writes are flowing, and waits until every loop has failed. */
    async writeThrough(strike) {
      const before = record.storedKeys.length;
      const writing = Promise.all(
        [push, push, upload, upload].map(untilItFails),
      );
      await until(() => record.storedKeys.length > before);
      await strike();
      await writing;
    },
  };
}

/** Gives the number of files that are served. */
export async function expectNothingLost(
  client,
  {sermonIds, triedKeys, storedKeys},
) {
  const held = new Set((await client.pull()).rows.map(({id}) => id));
  expect(sermonIds.length).toBeGreaterThan(0);
  expect(sermonIds.filter((id) => !held.has(id))).toEqual([]);
  let served = 0;
  for (const key of triedKeys) {
    const {status, bytes} = await client.call('GET', `/files/${key}`);
    const isWhole = status === 200 && bytes.equals(bytesOf(key));
    const isAbsent = status === 404 && !storedKeys.includes(key);
    expect({key, isSound: isWhole || isAbsent}).toEqual({key, isSound: true});
    served += isWhole;
  }
  return served;
}
