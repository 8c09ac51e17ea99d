import {cpSync} from 'node:fs';
import {randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import {change, edit} from '../../../jest/httpClient.js';
import {emptyStorage, scratchFolder, serve} from '../../../jest/serverSuite.js';
import {costOf} from '../../../server/records/quota.js';

const QUOTA_BYTES = 2 * 1024 * 1024;
const longId = () => randomBytes(32).toString('hex');
const sermon = (fields) => change('sermons', {title: 'A', ...fields});

async function startFilling() {
  const storage = await emptyStorage({database: 'sqlite', store: 'disk'});
  const {guest, db} = await serve({storage, env: {QUOTA_MB: '2'}});
  const ruth = await guest.signUp();
  async function bytesOnDisk() {
    const {rows} =
      await sql`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`.execute(
        db,
      );
    return rows[0].bytes;
  }
  const atFirst = await bytesOnDisk();
  return {
    grown: async () => (await bytesOnDisk()) - atFirst,
    /** Gives those of the changes that the quota let in. */
    async send(changes) {
      const {body} = await ruth.call('POST', '/sync/push', {
        device_id: longId(),
        device_name: 'd'.repeat(200),
        changes,
      });
      expect(
        body.results.filter(
          ({error}) => error && error.code !== 'quota_exceeded',
        ),
      ).toEqual([]);
      return changes.filter((_, index) => !body.results[index].error);
    },
  };
}

async function fill(send, make) {
  const stored = [];
  for (let fitted = 50; fitted === 50;) {
    const accepted = await send(Array.from({length: 50}, make));
    stored.push(...accepted);
    fitted = accepted.length;
  }
  return stored;
}

test.each([
  ['the smallest rows', () => change('themes', {name: 'a'})],
  [
    'rows with the longest keys',
    () =>
      change('attachments', {
        id: longId(),
        sermon_id: longId(),
        storage_key: longId(),
        kind: 'flyer',
        file_name: 'a',
        mime: 'a',
        size_bytes: 1,
      }),
  ],
  ['rows of just over half a page', () => sermon({notes: 'x'.repeat(7400)})],
  [
    'public sermons',
    () => sermon({id: longId(), is_public: true, summary: '은'.repeat(1000)}),
  ],
  ['ordinary sermons', () => sermon({manuscript: 'x'.repeat(30_000)})],
])(
  '%s take between a third of the quota and all of it on disk',
  async (_, make) => {
    const {send, grown} = await startFilling();
    await fill(send, make);

    expect(await grown()).toBeLessThanOrEqual(QUOTA_BYTES);
    expect(await grown()).toBeGreaterThan(QUOTA_BYTES / 3);
  },
);

test('edits and deleted rows pass a full quota by a quarter at most, and a delete always fits', async () => {
  const {send, grown} = await startFilling();
  let rows = await fill(send, () => change('themes', {name: 'a'}));
  const [first] = rows;
  rows = rows.slice(1);
  for (const name of 'bcdefghijk') {
    rows = await send(rows.map((one) => edit(one, {name})));
  }
  await fill(send, () =>
    sermon({notes: 'x'.repeat(30_000), deleted_at: first.row.updated_at}),
  );

  expect(await grown()).toBeLessThanOrEqual(QUOTA_BYTES * 1.25);
  expect(
    await send([edit(first, {deleted_at: first.row.updated_at})]),
  ).toHaveLength(1);
});

test('the rows of version 1.0 are counted again by the same rule', async () => {
  const DATA_DIR = scratchFolder();
  cpSync('__tests__/fixtures/server-backup-1', DATA_DIR, {recursive: true});
  const {db} = await serve({storage: {DATA_DIR}});
  const records = await db
    .selectFrom('records')
    .select(['bytes', 'lineage as lineage_json'])
    .execute();

  expect(
    await db.selectFrom('record_totals').select('bytes').execute(),
  ).toEqual([
    {bytes: records.reduce((total, record) => total + costOf(record), 0)},
  ]);
});
