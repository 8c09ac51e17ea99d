import {PassThrough, Readable} from 'node:stream';
import {change, edit, fillLibrary, pngBytes} from '../../jest/httpClient.js';
import {
  countBlobs,
  DAY,
  emptyStorage,
  HOUR,
  refusal,
  serve,
  STORES,
  until,
} from '../../jest/serverSuite.js';
import {listAsLoose} from '../../server/files/looseBlobs.js';

const MEGABYTE = 1024 * 1024;

describe.each(STORES)('files on %s', (store) => {
  async function start(env) {
    const storage = await emptyStorage({store});
    const server = await serve({storage, env});
    const ruth = await server.guest.signUp();
    return {
      ...server,
      ruth,
      stored: () => countBlobs(storage),
      put: (key, body) =>
        ruth.call('PUT', `/files/${key}`, body, {'content-type': 'image/png'}),
      get: (key) => ruth.call('GET', `/files/${key}`),
    };
  }

  test('a file of exactly 25 MB comes back as it was sent', async () => {
    const {ruth, put, get} = await start();
    const bytes = pngBytes(25 * MEGABYTE);

    expect((await ruth.announce('a.png', bytes.length)).body).toEqual({
      uploaded: false,
      upload: {url: '/files/a.png', method: 'PUT'},
    });
    expect(await get('a.png')).toMatchObject(refusal(404, 'not_found'));
    expect((await put('a.png', bytes)).body).toEqual({uploaded: true});
    expect((await ruth.announce('a.png', bytes.length)).body.uploaded).toBe(
      true,
    );
    expect((await get('a.png')).bytes.equals(bytes)).toBe(true);
  });

  test.each(['<script>alert(1)</script>', ''])(
    'the text %j is never served as a page',
    async (text) => {
      const {ruth, get} = await start();
      await ruth.upload('page.html', Buffer.from(text), 'text/plain');

      expect(await get('page.html')).toMatchObject({
        text,
        headers: {
          'content-type': 'text/plain',
          'content-disposition': 'attachment',
          'x-content-type-options': 'nosniff',
          'content-security-policy': "default-src 'none'; sandbox",
          'cache-control': 'no-store',
        },
      });
    },
  );

  test('size, type and key are checked before any byte is sent', async () => {
    const {ruth, put} = await start();

    expect(await ruth.announce('a', 25 * MEGABYTE + 1)).toMatchObject(
      refusal(413, 'too_large', 'A file can be at most 25 MB.'),
    );
    expect(await ruth.announce('a', 9, 'image/svg+xml')).toMatchObject(
      refusal(415, 'unsupported_type'),
    );
    for (const key of ['../library.sqlite', 'a/b', '.hidden', 'a\0']) {
      expect(await ruth.announce(key, 9)).toMatchObject(
        refusal(400, 'invalid_request'),
      );
    }
    expect(await put('a', pngBytes())).toMatchObject(refusal(404, 'not_found'));
  });

  test.each([
    ['longer', pngBytes(3 * MEGABYTE), 413, 'too_large'],
    ['shorter', pngBytes(99_999), 400, 'incomplete_upload'],
    [
      'of another type',
      Buffer.alloc(100_000, '<html>'),
      415,
      'unsupported_type',
    ],
  ])(
    'bytes that are %s than announced leave nothing',
    async (_, bytes, status, code) => {
      const {ruth, put, get, stored} = await start();
      await ruth.announce('a', 100_000);

      expect(await put('a', bytes)).toMatchObject(refusal(status, code));
      expect(await put('a', Readable.from([bytes]))).toMatchObject(
        refusal(status, code),
      );
      expect([(await get('a')).status, await stored()]).toEqual([404, 0]);
      expect((await put('a', pngBytes(100_000))).status).toBe(200);
    },
  );

  test('an upload that breaks off is not served, and can be sent again', async () => {
    const {ruth, db, put, get, stored} = await start();
    const loose = () => db.selectFrom('loose_blobs').selectAll().execute();
    const body = new PassThrough();
    await ruth.announce('a', 100_000);
    body.write(pngBytes(50_000));
    const sending = put('a', body).catch(() => 'broken');
    await until(async () => (await loose()).length === 1);

    expect((await get('a')).status).toBe(404);
    body.destroy(new Error('No signal'));
    expect(await sending).toBe('broken');
    await until(async () => (await loose()).length === 0);
    expect(await stored()).toBe(0);
    expect((await put('a', pngBytes(100_000))).status).toBe(200);
  });

  test('uploads that race or repeat keep one whole copy, which never changes', async () => {
    const {ruth, put, get, stored} = await start();
    const versions = ['x', 'y', 'z'].map((fill) => pngBytes(200_000, fill));
    await ruth.announce('a', 200_000);
    const answers = await Promise.all(versions.map((bytes) => put('a', bytes)));
    const {bytes: kept} = await get('a');
    await ruth.upload('a', pngBytes(50));

    expect(answers.map(({status}) => status)).toEqual([200, 200, 200]);
    expect(versions.filter((bytes) => bytes.equals(kept))).toHaveLength(1);
    expect((await get('a')).bytes.equals(kept)).toBe(true);
    expect(await stored()).toBe(1);
  });

  test('removing a blob that was written twice leaves neither copy', async () => {
    const {blobs, stored} = await start();
    for (const text of ['one', 'two']) {
      await blobs.put('twice', [Buffer.from(text)], text.length);
    }
    await blobs.remove('twice');
    await blobs.remove('twice');

    expect(await stored()).toBe(0);
  });

  test('the quota counts announced files until they lapse', async () => {
    const {ruth, guest, wait, tidyUp} = await start({QUOTA_MB: '1'});
    await ruth.announce('a', 600_000);

    expect((await ruth.announce('a', 600_000)).status).toBe(200);
    expect(await ruth.announce('b', 600_000)).toMatchObject(
      refusal(
        413,
        'quota_exceeded',
        "This account's 1 MB for files is used up.",
      ),
    );
    expect((await (await guest.signUp()).announce('b', 600_000)).status).toBe(
      200,
    );
    wait(DAY);
    await tidyUp();
    const later = await guest.signIn(ruth.user.email);
    expect((await later.announce('b', 600_000)).status).toBe(200);
  });

  test("a deleted sermon's file and a replaced photo go after 30 days", async () => {
    const {ruth, wait, tidyUp, stored} = await start();
    const {sermon, profile} = await fillLibrary(ruth, 'ruth');
    await ruth.upload('new.png', pngBytes());
    await ruth.push([
      edit(sermon, {deleted_at: sermon.row.updated_at}),
      edit(profile, {photo_key: 'new.png'}),
    ]);
    const counts = [];
    for (const days of [0, 29, 1, 100]) {
      wait(days * DAY);
      await tidyUp();
      counts.push(await stored());
    }
    expect(counts).toEqual([3, 3, 1, 1]);
  });

  test('a file whose row arrives weeks later is kept', async () => {
    const {ruth, guest, wait, tidyUp, stored} = await start();
    await ruth.upload('late.png', pngBytes());
    await tidyUp();
    wait(20 * DAY);
    const {push, user} = await guest.signIn(ruth.user.email);
    await push([
      change('public_profiles', {
        id: user.id,
        slug: 'ruth',
        photo_key: 'late.png',
      }),
    ]);
    wait(20 * DAY);
    await tidyUp();
    expect(await stored()).toBe(1);
  });

  test('bytes left by a crash go once no upload can still need them', async () => {
    const {app, db, blobs, wait, tidyUp, stored} = await start();
    await listAsLoose(db, 'left-behind', app.now() + HOUR);
    await blobs.put('left-behind', Readable.from(pngBytes(50)), 50);

    await tidyUp();
    expect(await stored()).toBe(1);
    wait(HOUR);
    await tidyUp();
    expect([await stored(), await blobs.get('left-behind')]).toEqual([0, null]);
  });
});
