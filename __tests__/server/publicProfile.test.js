import {change, edit, fillLibrary, pngBytes} from '../../jest/httpClient.js';
import {refusal, serve} from '../../jest/serverSuite.js';

const AS_JSON = {accept: 'application/json'};

async function publish() {
  const {guest} = await serve();
  const ruth = await guest.signUp();
  const visit = (path, headers) =>
    guest.call('GET', `/p/${path}`, undefined, headers);
  return {ruth, visit, ...(await fillLibrary(ruth, 'ruth'))};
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
