import {httpClient, PASSWORD} from '../../jest/httpClient.js';
import {DAY, dumpRows, HOUR, refusal, serve} from '../../jest/serverSuite.js';
import {createPasswords} from '../../server/accounts/passwords.js';

const refresh = ({guest}, refresh_token) =>
  guest.call('POST', '/auth/refresh', {refresh_token});
const signIn = ({guest}, email, password) =>
  guest.call('POST', '/auth/signin', {email, password});
const pullStatus = async (client) =>
  (await client.call('GET', '/sync/pull')).status;

test('e-mail ignores case and stray spaces', async () => {
  const {guest} = await serve();
  const {user} = await guest.signUp('  Ruth@Example.ORG ', ' Ruth ');

  expect(user).toEqual({
    id: expect.any(String),
    email: 'ruth@example.org',
    display_name: 'Ruth',
    created_at: expect.any(String),
  });
  expect((await guest.signIn('RUTH@example.org ')).user).toEqual(user);
  await expect(guest.signUp('ruth@EXAMPLE.org')).rejects.toMatchObject({
    status: 409,
    code: 'email_taken',
  });
});

test('of sign-ups that race for one address, one succeeds', async () => {
  const {guest} = await serve();
  const outcomes = await Promise.allSettled(
    [1, 2, 3].map(() => guest.signUp('ruth@example.org')),
  );
  expect(outcomes.map(({reason}) => reason?.status ?? 200).sort()).toEqual([
    200, 409, 409,
  ]);
});

test.each([
  [{email: 'ruth'}, 'E-mail is not valid.'],
  [{email: 'ru\0th@example.org'}, 'E-mail is not valid.'],
  [{password: 'short'}, 'Password must have at least 8 characters.'],
  [{password: 12345678}, 'Password must be string.'],
  [{display_name: undefined}, 'Display name is required.'],
  [
    {display_name: 'é'.repeat(201)},
    'Display name can have at most 200 characters.',
  ],
])('sign-up names the field at fault (%#)', async (fields, message) => {
  const {guest} = await serve();
  const form = {
    email: 'ruth@example.org',
    password: PASSWORD,
    display_name: 'Ruth',
  };
  expect(
    await guest.call('POST', '/auth/signup', {...form, ...fields}),
  ).toMatchObject(refusal(400, 'invalid_request', message));
});

test('a wrong password and an unknown address get the same answer', async () => {
  const server = await serve();
  await server.guest.signUp('ruth@example.org');
  const wrong = await signIn(server, 'ruth@example.org', 'wrong');

  expect(wrong).toMatchObject(refusal(401, 'wrong_credentials'));
  expect((await signIn(server, 'no@example.org', PASSWORD)).text).toBe(
    wrong.text,
  );
});

test('passwords use argon2id, however their accents are spelt', async () => {
  const passwords = createPasswords();
  const stored = await passwords.hash('gr\u00e2ce suffit');

  expect(stored).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect(await passwords.matches('gra\u0302ce suffit', stored)).toBe(true);
  expect(await passwords.matches('grace suffit', stored)).toBe(false);
});

test('no password or token is stored', async () => {
  const {guest, db, resetLinks} = await serve();
  const {user, access_token, refresh_token} = await guest.signUp();
  await guest.call('POST', '/auth/reset', {email: user.email});
  await guest.signIn(user.email);
  const [, secret, , signature] = refresh_token.split('.');
  const resetToken = resetLinks[0].link.split('=')[1];
  const stored = await dumpRows(db);

  expect(stored).toContain(user.email);
  for (const text of [PASSWORD, access_token, secret, signature, resetToken]) {
    expect(stored).not.toContain(text);
  }
});

test('an access token lasts an hour, and a refresh gives another', async () => {
  const server = await serve();
  const ruth = await server.guest.signUp();
  server.wait(HOUR);
  const {body} = await refresh(server, ruth.refresh_token);

  expect(await pullStatus(ruth)).toBe(401);
  expect(await pullStatus(httpClient(server.url, body.access_token))).toBe(200);
  expect(await pullStatus(httpClient(server.url, body.refresh_token))).toBe(
    401,
  );
});

test('a refresh token works until its successor is used', async () => {
  const server = await serve();
  const first = (await server.guest.signUp()).refresh_token;
  await refresh(server, first);
  server.wait(100 * DAY);
  const {body} = await refresh(server, first);
  // A repeat that was held up on the way arrives after the one that was answered.
  await refresh(server, first);

  expect((await refresh(server, body.refresh_token)).status).toBe(200);
  expect(await refresh(server, first)).toMatchObject(
    refusal(401, 'unauthorized'),
  );
});

test('an old refresh token cannot be edited into a later one', async () => {
  const server = await serve();
  const {refresh_token} = await server.guest.signUp();
  const edited = refresh_token.replace('.0.', '.1.');
  expect((await refresh(server, edited)).status).toBe(401);
});

test('a restore signs out no device that the backup knew', async () => {
  const server = await serve();
  let token = (await server.guest.signUp()).refresh_token;
  const restore = await server.backUp();
  const newcomer = await server.guest.signUp();
  for (let turn = 0; turn < 3; turn += 1) {
    token = (await refresh(server, token)).body.refresh_token;
  }
  await restore();

  expect((await refresh(server, token)).status).toBe(200);
  // Told that the account was deleted, the device would erase its library.
  expect(await refresh(server, newcomer.refresh_token)).toMatchObject(
    refusal(401, 'account_unknown'),
  );
});

test.each(['none', '', '\0.x.0.y'])(
  'the token %j names no account, and is simply refused',
  async (token) => {
    expect(await refresh(await serve(), token)).toMatchObject(
      refusal(401, 'unauthorized'),
    );
  },
);

test("a sign-up cannot choose its id, a lost account's included", async () => {
  const server = await serve();
  const restore = await server.backUp();
  const {user} = await server.guest.signUp();
  await restore();
  const {body} = await server.guest.call('POST', '/auth/signup', {
    ...user,
    password: PASSWORD,
  });
  expect(body.user.email).toBe(user.email);
  expect(body.user.id).not.toBe(user.id);
});

test('changing the password needs the current one, and signs out only the other devices', async () => {
  const server = await serve({env: {AUTH_RATE_LIMIT: '2'}});
  const phone = await server.guest.signUp();
  const {email} = phone.user;
  const tablet = await server.guest.signIn(email);
  const change = (current_password, password = 'a new pass phrase') =>
    phone.call('POST', '/account/password', {current_password, password});

  expect(await change('a guess')).toMatchObject(refusal(403, 'wrong_password'));
  expect((await change(PASSWORD, 'short')).status).toBe(400);
  expect(await pullStatus(tablet)).toBe(200);
  expect((await change(PASSWORD)).status).toBe(200);

  expect(await pullStatus(tablet)).toBe(401);
  expect((await refresh(server, phone.refresh_token)).status).toBe(200);
  await expect(server.guest.signIn(email)).rejects.toMatchObject({status: 401});
  await change('a guess');
  expect((await change('another guess')).status).toBe(429);
});

test('a device unused for a year must sign in again', async () => {
  const server = await serve();
  const {refresh_token} = await server.guest.signUp();
  server.wait(365 * DAY);

  expect((await refresh(server, refresh_token)).status).toBe(401);
  await server.tidyUp();
  expect(JSON.parse(await dumpRows(server.db))).toMatchObject({
    sessions: [],
    access_tokens: [],
  });
});

test('signing out revokes both tokens of that device alone', async () => {
  const server = await serve();
  const phone = await server.guest.signUp();
  const tablet = await server.guest.signIn(phone.user.email);
  const {refresh_token} = phone;
  const signOut = () =>
    server.guest.call('POST', '/auth/signout', {refresh_token});

  expect([(await signOut()).status, (await signOut()).status]).toEqual([
    200, 200,
  ]);
  expect((await refresh(server, refresh_token)).status).toBe(401);
  expect([await pullStatus(phone), await pullStatus(tablet)]).toEqual([
    401, 200,
  ]);
});
