// The wire protocol by hand, for tests and benchmarks of the server alone.
import {randomUUID} from 'node:crypto';

export const PASSWORD = 'correct horse battery';
const PNG_START = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');

/** `size` bytes that start like a PNG, and go on with `filling`. */
export const pngBytes = (size = 2000, filling = 'picture') =>
  Buffer.concat([PNG_START, Buffer.alloc(size - PNG_START.length, filling)]);

/** A change that makes a new row, or replaces one if `fields` has its `id`. */
export function change(table, fields) {
  const time = new Date().toISOString();
  const row = {id: randomUUID(), updated_at: time, created_at: time, ...fields};
  return {table, base_updated_at: null, row};
}

export function httpClient(url, token) {
  async function call(method, path, body, headers) {
    const isJson = body?.constructor === Object;
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      duplex: 'half',
      headers: {
        ...(isJson && {'content-type': 'application/json'}),
        ...(token && {authorization: `Bearer ${token}`}),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const type = response.headers.get('content-type') ?? '';
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      bytes,
      text,
      body: type.includes('json') && text ? JSON.parse(text) : text,
    };
  }

  async function succeed(...request) {
    const {status, body} = await call(...request);
    if (status !== 200) {
      throw Object.assign(new Error(body.message), {status, code: body.code});
    }
    return body;
  }

  async function enter(path, fields) {
    const account = await succeed('POST', path, {
      password: PASSWORD,
      ...fields,
    });
    return {...account, ...httpClient(url, account.access_token)};
  }

  return {
    call,
    signIn: (email) => enter('/auth/signin', {email}),
    signUp: (email = `${randomUUID()}@example.org`, display_name = 'Pastor') =>
      enter('/auth/signup', {email, display_name}),
    /** Rejects unless every change is applied. */
    async push(changes, device_id = 'device') {
      const {results} = await succeed('POST', '/sync/push', {
        device_id,
        changes,
      });
      const refused = results.find(({outcome}) => outcome !== 'applied');
      if (refused) {
        throw new Error(refused.error?.message ?? refused.outcome);
      }
    },
    /** Every page after `since`, as `{rows, since, epoch}`. */
    async pull(since = '') {
      const rows = [];
      let page = {last_pulled_at: since};
      do {
        page = await succeed('GET', `/sync/pull?since=${page.last_pulled_at}`);
        rows.push(...page.changes.map(({row}) => row));
      } while (page.has_more);
      return {rows, since: page.last_pulled_at, epoch: page.epoch};
    },
    announce: (storage_key, size_bytes, mime = 'image/png') =>
      call('POST', '/files', {storage_key, mime, size_bytes}),
    async upload(storage_key, bytes, mime = 'image/png') {
      const file = {storage_key, mime, size_bytes: bytes.length};
      const {upload} = await succeed('POST', '/files', file);
      await succeed(upload.method, upload.url, bytes, {'content-type': mime});
    },
  };
}

/** Gives `owner` rows in every table, two files and a public profile, all holding `marker`. */
export async function fillLibrary(owner, marker) {
  const flyer = pngBytes(2000, marker);
  const sermon = change('sermons', {
    title: `Title ${marker}`,
    summary: `Summary ${marker}`,
    manuscript: `Private manuscript ${marker} 은혜`,
    notes: `Private notes ${marker}`,
    is_public: true,
  });
  const sermon_id = sermon.row.id;
  const theme = change('themes', {name: `Private theme ${marker}`});
  const changes = [
    sermon,
    theme,
    change('sermon_themes', {sermon_id, theme_id: theme.row.id}),
    change('scripture_refs', {
      sermon_id,
      label: 'John 3:16',
      book_code: 'JHN',
      chapter: 3,
      verse_start: 16,
      is_primary: true,
    }),
    change('attachments', {
      sermon_id,
      kind: 'flyer',
      file_name: `Private ${marker}.png`,
      mime: 'image/png',
      size_bytes: flyer.length,
      storage_key: 'flyer.png',
    }),
    change('engagements', {
      sermon_id,
      starts_at: '2020-03-01T10:00:00.000Z',
      church: `Private church ${marker}`,
      honorarium_minor: 9_000_000_000,
      currency: 'USD',
    }),
    change('sermon_versions', {
      sermon_id,
      written_at: sermon.row.updated_at,
      title: `Private version ${marker}`,
    }),
    change('public_profiles', {
      id: owner.user.id,
      slug: marker,
      enabled: true,
      display_name: `Name ${marker}`,
      photo_key: 'photo.png',
    }),
  ];
  await owner.push(changes);
  await owner.upload('flyer.png', flyer);
  await owner.upload('photo.png', pngBytes(500, marker));
  return {changes, flyer, sermon, profile: changes.at(-1)};
}

/** A later edit of the row that `earlier` made. */
export const edit = ({table, row}, fields) => ({
  table,
  base_updated_at: row.updated_at,
  row: {
    ...row,
    updated_at: new Date(Date.parse(row.updated_at) + 1).toISOString(),
    ...fields,
  },
});
