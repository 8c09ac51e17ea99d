import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {change, PASSWORD} from '../../jest/httpClient.js';
import {
  closeAfterTest,
  HOUR,
  serve,
  serveAsProcess,
  until,
} from '../../jest/serverSuite.js';
import {createResetSender} from '../../server/accounts/resetMail.js';

const email = 'ruth@example.org';
const NEW_PASSWORD = 'a new & better pass phrase';

async function askForLink(options) {
  const server = await serve(options);
  const {guest, resetLinks} = server;
  const ruth = await guest.signUp(email);
  await guest.call('POST', '/auth/reset', {email: ' Ruth@example.org'});
  await until(() => resetLinks.length);
  const link = new URL(resetLinks[0].link);
  const token = link.searchParams.get('token');
  return {
    ...server,
    ruth,
    open: () => guest.call('GET', link.pathname + link.search),
    choose: (password) =>
      guest.call('POST', link.pathname, new URLSearchParams({token, password})),
    signIn: async (password) =>
      (await guest.call('POST', '/auth/signin', {email, password})).status,
  };
}

test('a link that lost its token gets a page that says so', async () => {
  const {guest} = await serve();
  const {status, text: page} = await guest.call('GET', '/auth/new-password');
  expect(status).toBe(400);
  expect(page).toContain('<h1>This link is not complete</h1>');
});

test('the link sets a new password once, and signs devices out', async () => {
  const {ruth, guest, open, choose, signIn} = await askForLink();
  await ruth.push([change('sermons', {title: 'Grace Enough'})]);

  expect((await open()).text).toContain('Choose a new password');
  expect((await choose(NEW_PASSWORD)).text).toContain('has been changed');
  expect([await signIn(PASSWORD), await signIn(NEW_PASSWORD)]).toEqual([
    401, 200,
  ]);
  expect((await ruth.call('GET', '/sync/pull')).status).toBe(401);
  const {refresh_token} = ruth;
  const refreshed = await guest.call('POST', '/auth/refresh', {refresh_token});
  expect(refreshed.body.code).toBe('unauthorized');
  expect([(await open()).status, (await choose(PASSWORD)).status]).toEqual([
    410, 410,
  ]);
});

test('of two uses of one link at once, one succeeds', async () => {
  const {choose} = await askForLink();
  const answers = await Promise.all([
    choose('first choice'),
    choose('second choice'),
  ]);
  expect(answers.map(({status}) => status).sort()).toEqual([200, 410]);
});

test('the link expires after an hour', async () => {
  const {open, choose, signIn, wait} = await askForLink();
  wait(HOUR);

  expect((await open()).text).toContain('This link no longer works');
  await choose(NEW_PASSWORD);
  expect(await signIn(PASSWORD)).toBe(200);
});

test('a short password shows the form again, and the link still works', async () => {
  const {choose} = await askForLink();
  expect((await choose('short')).text).toMatch(
    /<form.*Password must have at least 8 characters/s,
  );
  expect((await choose(NEW_PASSWORD)).status).toBe(200);
});

test('the link comes from PUBLIC_URL or the listener, never from a header', async () => {
  for (const PUBLIC_URL of ['https://sermons.example.org', '']) {
    const {app, guest, url, resetLinks} = await serve({
      env: {PUBLIC_URL, TRUST_PROXY: 'loopback'},
    });
    await guest.signUp(email);
    await app.inject({
      method: 'POST',
      url: '/auth/reset',
      body: {email},
      headers: {host: 'other.example', 'x-forwarded-host': 'other.example'},
    });
    await until(() => resetLinks.length);
    expect(new URL(resetLinks[0].link).origin).toBe(PUBLIC_URL || url);
  }
});

test('the answer is the same without an account, and waits for no mail', async () => {
  let failMail;
  const {guest, logs} = await serve({
    sendResetLink: () => new Promise((_, reject) => (failMail = reject)),
  });
  await guest.signUp(email);
  const known = await guest.call('POST', '/auth/reset', {email});
  const unknown = await guest.call('POST', '/auth/reset', {
    email: 'no@example.org',
  });

  expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  await until(() => failMail);
  failMail(new Error('Relay refused'));
  await until(() => logs.join().includes('Relay refused'));
});

test('with SMTP_URL the link is mailed to that one address', async () => {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({username, password}, _, done) =>
      done(null, {user: `${username}:${password}`}),
    async onData(stream, {envelope, user}, done) {
      mails.push({user, ...envelope, text: await text(stream)});
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  closeAfterTest(() => new Promise((resolve) => smtp.close(resolve)));
  const send = await createResetSender({
    smtpUrl: `smtp://office:s%40fe@127.0.0.1:${smtp.server.address().port}`,
    mailFrom: 'Office <office@example.org>',
  });
  await send({email, link: 'https://sermons.example.org/reset'});

  expect(mails).toMatchObject([
    {
      user: 'office:s@fe',
      mailFrom: {address: 'office@example.org'},
      rcptTo: [{address: email}],
      text: expect.stringContaining('https://sermons.example.org/reset'),
    },
  ]);
});

test('without SMTP_URL the link is printed for the operator', async () => {
  const server = await serveAsProcess();
  await server.guest.signUp(email);
  await server.guest.call('POST', '/auth/reset', {email});
  await until(() => server.output.includes('?token='));

  const [link] = server.output.match(/http\S+\?token=\S+/);
  expect((await fetch(link)).status).toBe(200);
});
