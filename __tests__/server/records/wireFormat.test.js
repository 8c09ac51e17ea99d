import {at, HOUR, setUpSync} from '../../../jest/syncSuite.js';
import {LIMITS} from '../../../logic/contract/limits.js';
import {FIELD_NAMES} from '../../../logic/contract/tables.js';

const sermon = (fields) => ({
  id: 's',
  title: 'Grace',
  updated_at: at(0),
  ...fields,
});
const asChange = (row, table = 'sermons') => ({
  table,
  base_updated_at: null,
  row,
});

test('a row with only its required fields gets the defaults', async () => {
  const {wire} = await setUpSync();
  const answer = await wire.push([asChange(sermon({notes: null}))]);
  expect(answer).toMatchObject({
    server_time: at(0),
    results: [{table: 'sermons', id: 's', outcome: 'applied'}],
  });
  expect(await wire.pull()).toEqual({
    status: 200,
    changes: [
      {
        table: 'sermons',
        edits: {'*': {at: at(0), by: 'outsider', device: 'outsider'}},
        row: {
          ...sermon({
            created_at: at(0),
            deleted_at: null,
            status: 'draft',
            is_public: false,
          }),
          ...{summary: '', outline: '', notes: '', manuscript: ''},
          ...{series: null, occasion: null, default_location: null},
        },
      },
    ],
    last_pulled_at: at(0),
    has_more: false,
    epoch: expect.any(String),
    fields: FIELD_NAMES,
    server_time: at(0),
  });
});

test('a client that does not know of series leaves it as it is', async () => {
  const {wire, wait} = await setUpSync();
  await wire.send('sermons', sermon({series: 'Romans'}));
  wait(HOUR / 2);
  await wire.send('sermons', sermon({title: 'New', updated_at: at(1)}), {
    base: at(0),
  });
  expect(await wire.rows('sermons')).toMatchObject([
    {title: 'New', series: 'Romans', created_at: at(0)},
  ]);
  await wire.send('sermons', sermon({series: null, updated_at: at(2)}), {
    base: at(1),
  });
  expect(await wire.rows('sermons')).toMatchObject([{series: null}]);
});

test("rule 16: a device's paths and upload state go no further, nor does owner_id", async () => {
  const {wire, stranger} = await setUpSync();
  const other = await stranger();
  const synced = {
    id: 'a',
    sermon_id: 's',
    kind: 'flyer',
    file_name: 'a.png',
    mime: 'image/png',
    size_bytes: 1,
    storage_key: 'a.png',
    created_at: at(0),
    updated_at: at(0),
    deleted_at: null,
  };
  await wire.send('attachments', {
    ...synced,
    local_uri: 'file:///a.png',
    upload_state: 'uploaded',
    owner_id: other.id,
  });
  expect(await wire.rows('attachments')).toEqual([synced]);
  expect(await other.rows('attachments')).toEqual([]);
});

test('times are read in any ISO 8601 form with a zone', async () => {
  const {wire} = await setUpSync();
  const forms = [
    '2029-03-04T05:06:00Z',
    '2029-03-04T05:06:00.000123Z',
    '2029-03-03T23:06-06:00',
    '2029-03-04 10:36:00.0+0530',
  ];
  await wire.push(
    forms.map((updated_at, index) =>
      asChange(sermon({id: `S-${index}`, updated_at})),
    ),
  );
  expect(
    (await wire.rows('sermons')).map(({updated_at}) => updated_at),
  ).toEqual(forms.map(() => '2029-03-04T05:06:00.000Z'));
  expect(
    (await wire.pull({since: '2030-01-07T10:00:01+01:00'})).changes,
  ).toEqual([]);
});

test('rule 11: each bad row is rejected with its reason, and the others are applied', async () => {
  const {wire} = await setUpSync();
  const engagement = {
    id: 'e',
    church: 'St Anne',
    starts_at: at(0),
    updated_at: at(0),
  };
  const bad = [
    [null, /^table must be one of/],
    [asChange(sermon(), 'constructor'), /^table must be one of/],
    [asChange(null), /^row.id must be/],
    [asChange(sermon({id: 'a\0b'})), /^row.id must be/],
    [asChange(sermon({title: ' '})), /^Title is required$/],
    [asChange(sermon({title: undefined})), /^Title is required$/],
    [asChange(sermon({title: 'x'.repeat(201)})), /limit is 200 characters/],
    [
      asChange(sermon({manuscript: 'x'.repeat(LIMITS.manuscript + 1)})),
      /limit is 500,000/,
    ],
    [asChange(sermon({notes: {}})), /^notes must be string/],
    [asChange(sermon({is_public: 'yes'})), /^is_public must be boolean/],
    [asChange(sermon({status: 'lost'})), /^status must be/],
    [
      asChange(sermon({updated_at: '2029-02-30T00:00:00.000Z'})),
      /^updated_at must be an ISO/,
    ],
    [
      asChange(sermon({updated_at: '2029-02-03T00:00:00'})),
      /^updated_at must be an ISO/,
    ],
    [
      asChange(sermon({updated_at: '9999-12-31T23:00:00-05:00'})),
      /^updated_at must be an ISO/,
    ],
    [{...asChange(sermon()), base_updated_at: 5}, /^base_updated_at must be/],
    [
      asChange({...engagement, honorarium_minor: -1}, 'engagements'),
      /^honorarium_minor must be >= 0/,
    ],
    [
      asChange({...engagement, sermon_id: '\0'}, 'engagements'),
      /^sermon_id must match/,
    ],
    [
      asChange(
        {id: 'other', slug: 'anna', updated_at: at(0)},
        'public_profiles',
      ),
      /its owner's/,
    ],
  ];
  const {results} = await wire.push([
    ...bad.map(([change]) => change),
    asChange(sermon({id: 'good'})),
  ]);
  expect(results).toMatchObject([
    ...bad.map(([, reason]) => ({
      outcome: 'rejected',
      error: {code: 'invalid_row', message: expect.stringMatching(reason)},
    })),
    {id: 'good', outcome: 'applied'},
  ]);
  expect((await wire.pull()).changes).toHaveLength(1);
});

test.each([{since: 'yesterday'}, {max_bytes: '-1'}, {skip: 'a_b'}])(
  'a pull with %j is refused',
  async (query) => {
    const {wire} = await setUpSync();
    expect(await wire.pull(query)).toEqual({
      status: 400,
      code: 'invalid_request',
      message: expect.stringContaining(Object.keys(query)[0]),
    });
  },
);

test('NUL and lone surrogates come back as they were sent, from rows and versions', async () => {
  const {wire} = await setUpSync();
  const odd = 'a\0b\uD800c';
  await wire.send('sermons', sermon({notes: odd, updated_at: at(-2)}), {
    device: odd,
  });
  await wire.send('sermons', sermon({title: odd, updated_at: at(-1)}));
  expect(await wire.rows('sermons')).toMatchObject([{title: odd}]);
  expect(await wire.rows('sermon_versions')).toMatchObject([
    {notes: odd, device_name: odd},
  ]);
});

test('a superseded write is answered with the winning row', async () => {
  const {wire} = await setUpSync();
  await wire.send('sermons', sermon({title: 'Later'}), {device: 'one'});
  expect(
    await wire.send('sermons', sermon({title: 'Earlier', updated_at: at(-1)}), {
      device: 'two',
    }),
  ).toMatchObject({
    outcome: 'superseded',
    row: {title: 'Later', updated_at: at(0)},
  });
});

test('one row twice in a push is settled in order', async () => {
  const {wire} = await setUpSync();
  const {results} = await wire.push([
    asChange(sermon({updated_at: at(-1)})),
    asChange(sermon({title: 'Second'})),
  ]);
  expect(results).toMatchObject([{outcome: 'applied'}, {outcome: 'applied'}]);
  expect((await wire.pull()).changes).toMatchObject([{row: {title: 'Second'}}]);
});

test('a delete may leave out the content, which stays restorable', async () => {
  const {wire} = await setUpSync();
  await wire.send('sermons', sermon({updated_at: at(-1)}));
  await wire.send(
    'sermons',
    {id: 's', updated_at: at(0), deleted_at: at(0)},
    {base: at(-1)},
  );
  expect(await wire.rows('sermons')).toMatchObject([
    {title: 'Grace', deleted_at: at(0)},
  ]);
});

test('rule 13: two accounts with the same ids never meet', async () => {
  const {wire, stranger} = await setUpSync();
  const other = await stranger();
  await wire.send('sermons', sermon({title: 'Mine', updated_at: at(-5)}));
  const mine = await wire.pull();
  expect(
    await other.send('sermons', sermon({title: 'Theirs', updated_at: at(-9)})),
  ).toEqual({
    table: 'sermons',
    id: 's',
    outcome: 'applied',
    updated_at: at(-9),
  });
  await other.send('sermons', {id: 's', updated_at: at(0), deleted_at: at(0)});
  expect(await wire.pull()).toEqual(mine);
  expect(JSON.stringify(await other.pull())).not.toContain('Mine');
});
