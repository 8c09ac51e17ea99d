import {at, DAY, setUpSync, START} from '../../../jest/syncSuite.js';
import {purgeExpiredRows} from '../../../server/records/purge.js';

const row = (id, fields) => ({id, updated_at: at(0), ...fields});
const later = (earlier, fields) => [
  {
    ...earlier,
    updated_at: new Date(Date.parse(earlier.updated_at) + 1).toISOString(),
    ...fields,
  },
  {base: earlier.updated_at},
];

describe('rule 1: stamps', () => {
  test('rise though the server’s clock stands still or goes back', async () => {
    const {wire, wait} = await setUpSync();
    let since = '';
    for (const [index, ms] of [0, 0, -60_000].entries()) {
      wait(ms);
      await wire.send('themes', row(`t${index}`, {name: 'Hope'}));
      const page = await wire.pull({since});
      expect(page.changes).toMatchObject([{row: {id: `t${index}`}}]);
      since = page.last_pulled_at;
    }
  });

  test('let a reader miss no row while others write at once', async () => {
    const {wire} = await setUpSync();
    const seen = [];
    let since = '';
    let isWriting = true;
    const writers = Promise.all(
      ['a', 'b', 'c', 'd'].map(async (device) => {
        for (let index = 0; index < 15; index += 1) {
          await wire.send('themes', row(`${device}${index}`, {name: 'Hope'}), {
            device,
          });
        }
      }),
    ).finally(() => (isWriting = false));
    for (let goesOn = true; goesOn;) {
      await new Promise(setImmediate);
      const wasWriting = isWriting;
      const page = await wire.pull({since, max_bytes: '500'});
      seen.push(...page.changes.map((change) => change.row.id));
      since = page.last_pulled_at;
      goesOn = wasWriting || page.has_more;
    }
    await writers;
    expect(seen).toHaveLength(60);
    expect(new Set(seen).size).toBe(60);
  });
});

test('a page keeps to its size, but always holds a row', async () => {
  const {wire} = await setUpSync();
  for (const [id, size] of Object.entries({a: 400, b: 400, c: 9000, d: 400})) {
    await wire.send('sermons', row(id, {title: id, notes: 'x'.repeat(size)}));
  }
  const pages = [];
  for (let page = {has_more: true, last_pulled_at: ''}; page.has_more;) {
    page = await wire.pull({since: page.last_pulled_at, max_bytes: '2000'});
    pages.push(page.changes.map((change) => change.row.id).join(''));
  }
  expect(pages).toEqual(['ab', 'c', 'd']);
});

test('a push that would load too many stored rows leaves some for the next', async () => {
  const {wire} = await setUpSync();
  const ids = Array.from({length: 12}, (_, index) => `s${index}`);
  for (const id of ids) {
    await wire.send(
      'sermons',
      row(id, {
        title: id,
        manuscript: '\u0001'.repeat(500_000),
        updated_at: at(-1),
      }),
    );
  }
  const changes = ids.map((id) => ({
    table: 'sermons',
    base_updated_at: at(-1),
    row: row(id, {title: id}),
  }));
  const {results} = await wire.push(changes);
  const deferred = changes.filter(
    (_, index) => results[index].error?.code === 'push_too_large',
  );
  expect(deferred).toHaveLength(1);
  expect((await wire.push(deferred)).results).toMatchObject([
    {outcome: 'applied'},
  ]);
});

describe('the quota', () => {
  const big = (id, fields) =>
    row(id, {title: id, manuscript: 'x'.repeat(450_000), ...fields});
  const notes = 'x'.repeat(100_000);
  async function nearlyFull() {
    const stage = await setUpSync({env: {QUOTA_MB: '1'}});
    const sermons = [big('a', {is_public: true, outline: notes}), big('b')];
    for (const sermon of sermons) {
      await stage.wire.send('sermons', sermon);
    }
    stage.wait();
    return {...stage, sermons};
  }

  test('rejects only the rows that do not fit', async () => {
    const {wire} = await nearlyFull();
    const changes = [big('c'), row('d', {title: 'Short'})].map((one) => ({
      table: 'sermons',
      row: one,
    }));
    expect((await wire.push(changes)).results).toMatchObject([
      {
        outcome: 'rejected',
        error: {
          code: 'quota_exceeded',
          message: expect.stringContaining('1 MB'),
        },
      },
      {outcome: 'applied'},
    ]);
  });

  test('lets a withdrawal and a delete through with their text, and the purge frees room', async () => {
    const {server, wire, sermons} = await nearlyFull();
    const outcomeOf = async (...sent) =>
      (await wire.send('sermons', ...sent)).outcome;
    expect(await outcomeOf(...later(sermons[0], {notes}))).toBe('rejected');
    expect(
      await outcomeOf(...later(sermons[0], {notes, is_public: false})),
    ).toBe('applied');
    expect(
      await outcomeOf(...later(sermons[1], {notes, deleted_at: at(1)})),
    ).toBe('applied');
    expect(await outcomeOf(row('c', {title: 'Short'}))).toBe('rejected');
    await purgeExpiredRows(server.db, START + 31 * DAY);
    expect(await outcomeOf(row('c', {title: 'Short'}))).toBe('applied');
  });
});

test('the purge removes the files that no other row names, in any number of steps', async () => {
  const {server, wire} = await setUpSync();
  const file = (id, sermon_id, storage_key) => ({
    table: 'attachments',
    row: row(id, {
      sermon_id,
      storage_key,
      kind: 'flyer',
      file_name: 'a.png',
      mime: 'image/png',
      size_bytes: 1,
    }),
  });
  const ids = Array.from({length: 45}, (_, index) => `s${index}`);
  await wire.push([
    ...ids.map((id) => ({
      table: 'sermons',
      row: row(id, {title: id, deleted_at: at(0)}),
    })),
    ...ids.map((id) => file(`of-${id}`, id, id)),
    file('shared', 'kept', 's0'),
  ]);
  const removed = [];
  const removeFiles = (trx, ownerId, keys) =>
    removed.push(...keys.map((key) => `${ownerId}/${key}`));
  await purgeExpiredRows(server.db, START + 30 * DAY - 1, removeFiles);
  expect(removed).toEqual([]);
  await purgeExpiredRows(server.db, START + 30 * DAY, removeFiles);
  expect(removed.sort()).toEqual(
    ids
      .slice(1)
      .map((id) => `${wire.id}/${id}`)
      .sort(),
  );
  expect(await wire.rows('sermons')).toContainEqual({
    id: 's0',
    updated_at: at(0),
    deleted_at: at(0),
  });
});

describe('the public profile', () => {
  const profile = (slug, fields) => ({
    slug,
    enabled: true,
    updated_at: at(-9),
    ...fields,
  });

  test('shows only what is published, with the newest primary passage and the last past date', async () => {
    const {visit, wire} = await setUpSync();
    const of = (id, fields) => row(id, {sermon_id: 'shown', ...fields});
    const booked = (id, starts_at, fields) => [
      'engagements',
      of(id, {church: 'Private', starts_at, ...fields}),
    ];
    const rows = [
      ['public_profiles', profile('anna', {display_name: 'Anna'})],
      [
        'sermons',
        row('shown', {
          title: 'Shown',
          summary: 'In short',
          notes: 'Private',
          is_public: true,
        }),
      ],
      ['sermons', row('hidden', {title: 'Private'})],
      [
        'sermons',
        row('deleted', {title: 'Private', is_public: true, deleted_at: at(0)}),
      ],
      [
        'scripture_refs',
        of('r1', {
          label: 'Psalm 23',
          book_code: 'PSA',
          is_primary: true,
          updated_at: at(-2),
        }),
      ],
      [
        'scripture_refs',
        of('r2', {
          label: 'John 10',
          book_code: 'JHN',
          is_primary: true,
          updated_at: at(-1),
        }),
      ],
      [
        'scripture_refs',
        of('r3', {
          label: 'Private',
          book_code: 'ROM',
          is_primary: true,
          deleted_at: at(0),
        }),
      ],
      booked('e1', '2030-01-01T05:00:00.000Z', {utc_offset_minutes: -360}),
      booked('e2', at(-DAY), {deleted_at: at(0)}),
      booked('e3', at(DAY)),
    ];
    await wire.push(rows.map(([table, one]) => ({table, row: one})));
    expect(await visit('anna')).toEqual({
      display_name: 'Anna',
      bio: '',
      role: null,
      photo_url: null,
      sermons: [
        {
          title: 'Shown',
          summary: 'In short',
          passage: 'John 10',
          last_preached: '2029-12-31',
        },
      ],
    });
  });

  test('has a slug that one account holds at a time', async () => {
    const {wire, stranger, visit} = await setUpSync();
    const other = await stranger();
    const check = async (client) =>
      (await client.call({url: '/profile/slug/anna'})).status;
    const results = await Promise.all(
      [wire, other].map((client) =>
        client.send('public_profiles', profile('anna')),
      ),
    );
    expect(results.map(({error}) => error?.code).sort()).toEqual([
      'slug_taken',
      undefined,
    ]);
    const [holder, loser] = results[0].error ? [other, wire] : [wire, other];
    expect([await check(holder), await check(loser)]).toEqual([200, 409]);

    await holder.send(
      'public_profiles',
      ...later(profile('anna'), {slug: 'anna-2'}),
    );
    expect(await visit('anna')).toBeNull();
    expect(await check(loser)).toBe(200);
  });

  test('goes off even when the rest of the row is rejected', async () => {
    const {wire, visit} = await setUpSync();
    await wire.send('public_profiles', profile('anna'));
    const result = await wire.send(
      'public_profiles',
      ...later(profile('anna'), {slug: '!', enabled: false}),
    );
    expect(result.outcome).toBe('rejected');
    expect(await visit('anna')).toBeNull();
  });
});
