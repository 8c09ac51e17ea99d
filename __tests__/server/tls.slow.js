// .ci/services makes a certificate for 127.0.0.1, and starts PostgreSQL with it.
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {
  closeAfterTest,
  emptyStorage,
  serveAsProcess,
  until,
} from '../../jest/serverSuite.js';
import {openDatabase} from '../../server/database/openDatabase.js';

const {TEST_TLS_CERT, TEST_TLS_KEY} = process.env;
const TRUSTING = {NODE_EXTRA_CA_CERTS: TEST_TLS_CERT};
const WAYS = [
  ['TLS', 'smtps://office:secret@HOST', {secure: true}],
  ['STARTTLS', 'smtp://office:secret@HOST?requireTLS=true', {}],
];

async function askForReset(url, options, env) {
  const seen = {passwords: [], mails: []};
  const smtp = new SMTPServer({
    key: readFileSync(TEST_TLS_KEY),
    cert: readFileSync(TEST_TLS_CERT),
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({username, password}, _, done) {
      seen.passwords.push(password);
      done(null, {user: username});
    },
    async onData(stream, {secure}, done) {
      seen.mails.push({secure, text: await text(stream)});
      done();
    },
    ...options,
  });
  // A client that distrusts the certificate hangs up.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  closeAfterTest(() => new Promise((resolve) => smtp.close(resolve)));
  const SMTP_URL = url.replace(
    'HOST',
    `127.0.0.1:${smtp.server.address().port}`,
  );
  const server = await serveAsProcess({SMTP_URL, ...env});
  const {email} = (await server.guest.signUp()).user;
  await server.guest.call('POST', '/auth/reset', {email});
  await until(() => seen.mails.length || server.output.includes('"err"'));
  return seen;
}

test.each(WAYS)('the reset link is mailed over %s', async (_, url, options) => {
  expect(await askForReset(url, options, TRUSTING)).toEqual({
    passwords: ['secret'],
    mails: [
      {secure: true, text: expect.stringContaining('/auth/new-password')},
    ],
  });
});

test.each(WAYS)(
  'over %s, an unknown certificate gets neither password nor link',
  async (_, url, options) => {
    expect(await askForReset(url, options)).toEqual({passwords: [], mails: []});
  },
);

test('with requireTLS, nor does a mail server without STARTTLS', async () => {
  const [, url] = WAYS[1];
  expect(
    await askForReset(url, {disabledCommands: ['STARTTLS']}, TRUSTING),
  ).toEqual({passwords: [], mails: []});
});

test.each(['require', 'verify-full'])(
  'sslmode=%s checks the certificate, and sslrootcert says whom to trust',
  async (mode) => {
    const {DATABASE_URL} = await emptyStorage({
      database: 'postgres',
      store: 'disk',
    });
    const open = (query) =>
      openDatabase({databaseUrl: `${DATABASE_URL}?sslmode=${mode}${query}`});

    await expect(open('')).rejects.toThrow(
      /^DATABASE_URL cannot be used: self.signed certificate.*sslrootcert/,
    );
    const db = await open(`&sslrootcert=${TEST_TLS_CERT}`);
    closeAfterTest(() => db.destroy());
    expect(await db.selectFrom('users').selectAll().execute()).toEqual([]);
  },
);
