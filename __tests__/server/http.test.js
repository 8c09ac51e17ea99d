import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {PassThrough} from 'node:stream';
import {sql} from 'kysely';
import {
  change,
  fillLibrary,
  PASSWORD,
  pngBytes,
} from '../../jest/httpClient.js';
import {refusal, scratchFolder, serve, until} from '../../jest/serverSuite.js';

function webBuild() {
  const folder = scratchFolder();
  mkdirSync(join(folder, 'assets'));
  for (const name of ['index.html', 'sw.js', 'assets/app-1a2b.js', '.secret']) {
    writeFileSync(join(folder, name), name.repeat(500));
  }
  return folder;
}

test('the browser build is compressed, and only hashed files are kept', async () => {
  const {guest} = await serve({env: {WEB_DIR: webBuild()}});
  const headersOf = async (path) => (await guest.call('GET', path)).headers;

  expect(await headersOf('/assets/app-1a2b.js')).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': 'gzip',
  });
  expect((await headersOf('/'))['cache-control']).toBe('no-cache');
  expect((await headersOf('/sw.js'))['cache-control']).toBe('no-cache');
  for (const path of ['/assets/gone.js', '/.secret', '/nothing']) {
    expect(await guest.call('GET', path)).toMatchObject({
      ...refusal(404, 'not_found'),
      headers: {'cache-control': 'no-store'},
    });
  }
});

test('security headers allow WebAssembly and plain localhost, but no inline script', async () => {
  const {headers} = await (await serve()).guest.call('GET', '/health');

  expect(headers['content-security-policy']).toContain(
    "script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure');
  expect(headers).toMatchObject({
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
});

test('rows are compressed for a distant device, but not within one machine', async () => {
  const ruth = await (
    await serve({env: {TRUST_PROXY: 'loopback'}})
  ).guest.signUp();
  await ruth.push([
    change('sermons', {title: 'Long', manuscript: 'grace '.repeat(5000)}),
  ]);
  const encoding = async (headers) =>
    (await ruth.call('GET', '/sync/pull', undefined, headers)).headers[
      'content-encoding'
    ];

  expect(await encoding({'x-forwarded-for': '192.0.2.1'})).toBe('gzip');
  expect(await encoding()).toBeUndefined();
});

test('logs are JSON, with no token, password or sermon text, even after a failure', async () => {
  const {guest, db, logs, resetLinks} = await serve();
  const ruth = await guest.signUp();
  await guest.call('POST', '/auth/reset', {email: ruth.user.email});
  await fillLibrary(ruth, 'ruth');
  await fetch(resetLinks[0].link);
  await ruth.call('POST', '/sync/push', '{"Private text', {
    'content-type': 'application/json',
  });
  await sql`create unique index one_of_each on records (table_name)`.execute(
    db,
  );
  const failed = await ruth.call('POST', '/sync/push', {
    device_id: 'device',
    changes: [change('sermons', {title: 'Private title'})],
  });

  expect(failed).toMatchObject(
    refusal(
      500,
      'server_error',
      'Something went wrong on the server. Try again shortly.',
    ),
  );
  expect(logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      req: {method: 'POST', route: '/sync/push'},
      status: 500,
    }),
  );
  const resetToken = resetLinks[0].link.split('=')[1];
  for (const text of [
    'Private',
    PASSWORD,
    ruth.access_token,
    ruth.refresh_token,
    resetToken,
  ]) {
    expect(logs.join()).not.toContain(text);
  }
});

test('closing finishes a request in flight, and then ends at once', async () => {
  const {app, guest, db, blobs} = await serve();
  const ruth = await guest.signUp();
  const body = new PassThrough();
  await ruth.announce('a', 3000);
  body.write(pngBytes(2000));
  const sending = ruth.call('PUT', '/files/a', body);
  await until(() =>
    db.selectFrom('loose_blobs').selectAll().executeTakeFirst(),
  );
  const closing = app.close();
  await until(() => !app.server.listening);
  body.end(Buffer.alloc(1000));

  expect((await sending).body).toEqual({uploaded: true});
  const answeredAt = Date.now();
  await closing;
  expect(Date.now() - answeredAt).toBeLessThan(20_000);
  expect(blobs.map.size).toBe(1);
});
