import {PASSWORD} from '../../jest/httpClient.js';
import {
  emptyStorage,
  HOUR,
  MINUTE,
  refusal,
  serve,
} from '../../jest/serverSuite.js';

const RUTH = 'ruth@example.org';
const times = (count, work) =>
  Promise.all(Array.from({length: count}, (_, index) => work(index)));

async function serveLimited(env, options) {
  const server = await serve({
    env: {AUTH_RATE_LIMIT: '2', TRUST_PROXY: 'loopback', ...env},
    ...options,
  });
  const signIn = (password, {email = RUTH, from = '192.0.2.1'} = {}) =>
    server.guest.call(
      'POST',
      '/auth/signin',
      {email, password},
      {'x-forwarded-for': from},
    );
  const guess = async (count, sender = () => ({})) => {
    for (let index = 0; index < count; index += 1) {
      expect((await signIn('wrong', sender(index))).status).toBe(401);
    }
  };
  return {...server, signIn, guess};
}

test('by default ten wrong passwords stop sign-in for 15 minutes', async () => {
  const {guest, signIn, guess, wait} = await serveLimited({
    AUTH_RATE_LIMIT: '',
  });
  await guest.signUp(RUTH);
  await guess(10);
  const stopped = await signIn(PASSWORD);

  expect(stopped).toMatchObject(
    refusal(429, 'rate_limited', 'Too many tries. Try again in 15 minutes.'),
  );
  expect(Number(stopped.headers['retry-after'])).toBeGreaterThan(800);
  expect((await signIn(PASSWORD, {from: '192.0.2.2'})).status).toBe(200);
  wait(15 * MINUTE);
  await guess(1);
  expect((await signIn(PASSWORD)).status).toBe(200);
});

test('by default a church behind one address is not locked out', async () => {
  const {guest, signIn} = await serveLimited({AUTH_RATE_LIMIT: ''});
  await guest.signUp(RUTH);
  const answers = await times(39, async () => {
    const {email} = (await guest.signUp()).user;
    await signIn('a slip', {email});
    return [await signIn(PASSWORD, {email}), await signIn(PASSWORD)];
  });
  expect(answers.flat().map(({status}) => status)).toEqual(Array(78).fill(200));
});

test.each([
  [
    'one account from many addresses',
    (index) => ({from: `192.0.2.${index + 2}`}),
  ],
  [
    'many accounts from one address',
    (index) => ({email: `${index}@example.org`}),
  ],
])('guessing at %s is stopped', async (_, sender) => {
  const {guest, signIn, guess} = await serveLimited();
  await guest.signUp(RUTH);
  await guess(20, sender);
  expect((await signIn(PASSWORD)).status).toBe(429);
});

test('an address without an account is limited alike', async () => {
  const {signIn, guess} = await serveLimited();
  await guess(2);
  expect((await signIn('wrong')).status).toBe(429);
});

test('one IPv6 network counts as one address', async () => {
  const {signIn, guess} = await serveLimited();
  await guess(2, (index) => ({from: `2001:db8::${index + 1}`}));
  expect((await signIn('wrong', {from: '2001:db8::99'})).status).toBe(429);
});

test('X-Forwarded-For is ignored unless TRUST_PROXY is set', async () => {
  const {signIn, guess} = await serveLimited({TRUST_PROXY: ''});
  await guess(2, (index) => ({from: `192.0.2.${index}`}));
  expect((await signIn('wrong', {from: '192.0.2.99'})).status).toBe(429);
});

test('guesses sent all at once learn no more than guesses sent in turn', async () => {
  const {guest, signIn} = await serveLimited();
  await guest.signUp(RUTH);
  const answers = await times(20, () => signIn('wrong'));
  expect(answers.filter(({status}) => status === 401)).toHaveLength(2);
});

test('two servers on one database share the count', async () => {
  const storage = await emptyStorage({store: 'disk'});
  const first = await serveLimited({}, {storage});
  const second = await serveLimited({}, {storage});
  await first.guess(1);
  await second.guess(1);
  expect((await first.signIn('wrong')).status).toBe(429);
});

test('a password reset ends a lock-out', async () => {
  const {guest, signIn, guess, resetLinks} = await serveLimited();
  await guest.signUp(RUTH);
  await guest.call('POST', '/auth/reset', {email: RUTH});
  await guess(2);
  const token = resetLinks[0].link.split('=')[1];
  await guest.call('POST', '/auth/new-password', {token, password: PASSWORD});
  expect((await signIn(PASSWORD)).status).toBe(200);
});

test('reset requests are limited for each e-mail and each address', async () => {
  const {guest} = await serveLimited({AUTH_RATE_LIMIT: '1'});
  const reset = (email) => guest.call('POST', '/auth/reset', {email});

  expect((await reset(RUTH)).status).toBe(200);
  expect(await reset(RUTH)).toMatchObject(refusal(429, 'rate_limited'));
  const answers = await times(99, (index) => reset(`${index}@example.org`));
  expect(answers.filter(({status}) => status !== 200)).toMatchObject([
    refusal(429, 'rate_limited'),
  ]);
});

const signUpFrom = (guest, from, email) =>
  guest.call(
    'POST',
    '/auth/signup',
    {email, password: PASSWORD, display_name: 'Student'},
    {'x-forwarded-for': from},
  );

test('by default one address makes 40 accounts a day, and a failed try costs none', async () => {
  const {guest, wait} = await serveLimited({AUTH_RATE_LIMIT: ''});
  const signUp = (name, from = '192.0.2.1') =>
    signUpFrom(guest, from, `${name}@example.org`);
  await signUp('teacher');
  expect((await signUp('teacher')).status).toBe(409);
  const answers = await times(45, signUp);

  expect(answers.filter(({status}) => status === 200)).toHaveLength(39);
  expect((await signUp('elsewhere', '192.0.2.2')).status).toBe(200);
  wait(23 * HOUR);
  expect(await signUp('late')).toMatchObject(
    refusal(
      429,
      'rate_limited',
      expect.stringContaining('try again in 1 hour.'),
    ),
  );
  wait(HOUR);
  expect((await signUp('late')).status).toBe(200);
});

test('SIGN_UP=closed refuses new accounts, and lets the old ones in', async () => {
  const storage = await emptyStorage({store: 'disk'});
  await (await serve({storage})).guest.signUp(RUTH);
  const {guest, signIn} = await serveLimited({SIGN_UP: 'closed'}, {storage});

  for (const email of [RUTH, 'new@example.org']) {
    expect(await signUpFrom(guest, '192.0.2.1', email)).toMatchObject(
      refusal(403, 'sign_up_closed'),
    );
  }
  expect((await signIn(PASSWORD)).status).toBe(200);
});
