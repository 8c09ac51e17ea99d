import {change, edit, fillLibrary, pngBytes} from '../../jest/httpClient.js';
import {DAY, refusal, serve} from '../../jest/serverSuite.js';

const AS_JSON = {accept: 'application/json'};

async function publish() {
  const {guest, db, wait} = await serve();
  const ruth = await guest.signUp();
  const visit = (path, headers) =>
    guest.call('GET', `/p/${path}`, undefined, headers);
  const listed = async (path = 'ruth') =>
    (await visit(path, AS_JSON)).body.sermons;
  return {ruth, visit, listed, db, wait, ...(await fillLibrary(ruth, 'ruth'))};
}

test('the JSON holds the public fields and no others', async () => {
  const {ruth, visit} = await publish();
  await ruth.push([change('sermons', {title: 'Private sermon'})]);

  expect((await visit('ruth', AS_JSON)).body).toEqual({
    display_name: 'Name ruth',
    bio: '',
    role: null,
    photo_url: '/p/ruth/photo',
    sermons: [
      {
        title: 'Title ruth',
        summary: 'Summary ruth',
        passage: 'John 3:16',
        last_preached: '2020-03-01',
      },
    ],
  });
});

test('the page shows the same, with no script', async () => {
  const {ruth, visit} = await publish();
  const {text, headers} = await visit('Ruth', {accept: 'text/html,*/*'});

  expect(text).toMatch(
    /Name ruth.*Title ruth.*John 3:16.*Summary ruth.*Preached 1 March 2020/s,
  );
  expect(text).not.toMatch(/Private|USD|<script|null|undefined/);
  expect(text).not.toContain(ruth.user.email);
  expect(text).not.toContain(ruth.user.id);
  expect(headers['content-security-policy']).toContain("default-src 'none'");
});

test('every text is escaped', async () => {
  const {ruth, visit, sermon, profile} = await publish();
  const markup = '"><em>\'&';
  await ruth.push([
    edit(profile, {display_name: markup, bio: markup, role: markup}),
    edit(sermon, {title: markup, summary: markup}),
    change('scripture_refs', {
      sermon_id: sermon.row.id,
      label: markup,
      book_code: 'JHN',
      is_primary: true,
    }),
  ]);
  const {text} = await visit('ruth');

  expect(text).not.toContain('<em>');
  expect(text.split('&#34;&#62;&#60;em&#62;&#39;&#38;')).toHaveLength(9);
});

test('off and missing look the same, and nothing may be cached', async () => {
  const {ruth, visit, profile} = await publish();
  const views = (slug) =>
    Promise.all([visit(slug), visit(slug, AS_JSON), visit(`${slug}/photo`)]);
  const on = await views('ruth');
  await ruth.push([edit(profile, {enabled: false})]);
  const off = await views('ruth');
  const outline = ({status, text}) => [status, text];

  expect(on[2].bytes).toEqual(pngBytes(500, 'ruth'));
  expect(off.map(({status}) => status)).toEqual([404, 404, 404]);
  expect(off[0].text).toContain('This profile is not available');
  expect(off[1]).toMatchObject(
    refusal(404, 'not_found', 'This profile is not available'),
  );
  for (const slug of ['nobody', '%00', 'x']) {
    expect((await views(slug)).map(outline)).toEqual(off.map(outline));
  }
  for (const {headers} of [...on, ...off]) {
    expect(headers['cache-control']).toBe('no-store');
  }
});

test('a document named as the photo is not published', async () => {
  const {ruth, visit, profile} = await publish();
  await ruth.upload('notes.txt', Buffer.from('Private notes'), 'text/plain');
  await ruth.push([edit(profile, {photo_key: 'notes.txt'})]);

  expect((await visit('ruth', AS_JSON)).body.photo_url).toBeNull();
  expect((await visit('ruth/photo')).status).toBe(404);
});

test('a reference that did not parse is never published, starred or not', async () => {
  const {ruth, listed} = await publish();
  const sermon = change('sermons', {title: 'Unpreached', is_public: true});
  const reference = (fields) =>
    change('scripture_refs', {sermon_id: sermon.row.id, ...fields});
  await ruth.push([
    sermon,
    reference({label: 'Ask Tom about his divorce', is_primary: true}),
    reference({label: 'the funeral one'}),
    reference({label: 'Sirach 2:1, for Tom'}),
  ]);
  expect((await listed())[1]).toMatchObject({
    title: 'Unpreached',
    passage: null,
  });

  await ruth.push([
    reference({label: 'Psalm 23', book_code: 'PSA', chapter: 23, position: 2}),
  ]);
  expect((await listed())[1].passage).toBe('Psalm 23');

  await ruth.push([reference({label: 'Sirach 2:1', is_primary: true})]);
  expect((await listed())[1].passage).toBe('Sirach 2:1');
});

test('the date follows the engagements and the clock', async () => {
  const {ruth, listed, wait, changes} = await publish();
  const past = changes.find(({table}) => table === 'engagements');
  const tomorrow = new Date(Date.now() + DAY).toISOString();
  await ruth.push([
    change('engagements', {
      sermon_id: past.row.sermon_id,
      church: 'Zion',
      starts_at: tomorrow,
    }),
  ]);
  expect((await listed())[0].last_preached).toBe('2020-03-01');

  await ruth.push([edit(past, {sermon_id: null})]);
  expect((await listed())[0].last_preached).toBeNull();

  wait(DAY);
  expect((await listed())[0].last_preached).toBe(tomorrow.slice(0, 10));
});

test.each([{is_public: false}, {deleted_at: new Date().toISOString()}])(
  'a sermon leaves the page at once with %j',
  async (fields) => {
    const {ruth, listed, sermon} = await publish();
    expect(await listed()).toHaveLength(1);
    await ruth.push([edit(sermon, fields)]);
    expect(await listed()).toEqual([]);
  },
);

test('a long list comes in pages, each sermon once and in order', async () => {
  const {ruth, visit, listed} = await publish();
  const titles = Array.from(
    {length: 110},
    (_, index) => `${'eÉE'[index % 3]}den ${100 + index}`,
  );
  await ruth.push(
    titles
      .map((title) => change('sermons', {title, is_public: true}))
      .reverse(),
  );
  const pages = [];
  for (let url = '/p/ruth'; url; url = pages.at(-1).next_url) {
    pages.push((await visit(url.slice('/p/'.length), AS_JSON)).body);
  }

  expect(pages.map(({sermons}) => sermons.length)).toEqual([50, 50, 11]);
  expect(pages.flatMap(({sermons}) => sermons.map(({title}) => title))).toEqual(
    ['Title ruth', ...titles],
  );
  expect((await visit('ruth?page=2')).text).toMatch(
    /page=1">Newer.*page=3">Older/s,
  );
  expect(await listed('ruth?page=-1')).toEqual(pages[0].sermons);
  expect(await listed('ruth?page=9')).toEqual([]);
});

test('neither the page nor the photo reads a manuscript', async () => {
  const {visit, listed, db} = await publish();
  await db
    .updateTable('records')
    .set({change_json: 'unreadable'})
    .where('table_name', '=', 'sermons')
    .execute();

  expect(await listed()).toMatchObject([
    {title: 'Title ruth', passage: 'John 3:16'},
  ]);
  expect((await visit('ruth/photo')).status).toBe(200);
});

test("the privacy policy needs no account, and can be the operator's own", async () => {
  const {text} = await (await serve()).guest.call('GET', '/privacy');
  const PRIVACY_URL = 'https://church.example.org/privacy';
  const {app} = await serve({env: {PRIVACY_URL}});

  expect(text).toMatch(/Privacy policy.*What this server keeps.*30 days/s);
  expect(await app.inject('/privacy')).toMatchObject({
    statusCode: 302,
    headers: {location: PRIVACY_URL},
  });
});
