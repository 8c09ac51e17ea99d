import {sql} from 'kysely';
import {change, pngBytes} from '../../jest/httpClient.js';
import {countBlobs, emptyStorage, serve} from '../../jest/serverSuite.js';

const SERVER_FULL = {status: 507, code: 'server_full'};

test('a full database refuses a push whole, still serves, and recovers', async () => {
  const {guest, db} = await serve({
    storage: await emptyStorage({database: 'sqlite'}),
  });
  const ruth = await guest.signUp();
  await ruth.push([change('sermons', {title: 'Before'})]);
  const changes = [
    change('themes', {name: 'Small'}),
    change('sermons', {title: 'Long', manuscript: 'x'.repeat(400_000)}),
  ];
  await sql`pragma max_page_count = 1`.execute(db);

  await expect(ruth.push(changes)).rejects.toMatchObject(SERVER_FULL);
  expect((await ruth.pull()).rows).toHaveLength(1);
  await sql`pragma max_page_count = 100000`.execute(db);
  await ruth.push(changes);
  expect((await ruth.pull()).rows).toHaveLength(3);
});

test('a disk that fills during an upload keeps no part of it, and recovers', async () => {
  const storage = await emptyStorage({store: 'disk'});
  const {guest, blobs} = await serve({storage});
  const ruth = await guest.signUp();
  const bytes = pngBytes(2_000_000);
  const {put} = blobs;
  async function* untilFull(chunks) {
    for await (const chunk of chunks) {
      yield chunk;
      throw Object.assign(new Error('No space left'), {code: 'ENOSPC'});
    }
  }
  jest
    .spyOn(blobs, 'put')
    .mockImplementationOnce((id, chunks) => put(id, untilFull(chunks)));

  await expect(ruth.upload('a', bytes)).rejects.toMatchObject(SERVER_FULL);
  expect(await countBlobs(storage)).toBe(0);
  await ruth.upload('a', bytes);
  expect((await ruth.call('GET', '/files/a')).bytes.equals(bytes)).toBe(true);
});
