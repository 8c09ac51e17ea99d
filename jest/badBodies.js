import fc from 'fast-check';

const MEGABYTE = 1024 * 1024;
const PATHS = [
  '/sync/push',
  '/files',
  '/auth/signup',
  '/auth/signin',
  '/auth/refresh',
  '/auth/signout',
  '/auth/reset',
  '/auth/new-password',
];
const FIELDS = [
  'email',
  'password',
  'refresh_token',
  'token',
  'storage_key',
  'size_bytes',
  'device_id',
  'changes',
];
const WHOLE_PUSH =
  '{"device_id":"a","changes":[{"row":{"title":"\\"\\u00e9"}}]}';

const inPush = (text) => `{"device_id":"a","changes":[${text}]}`;

// Each gives a function, so that only one large body exists at a time.
function bodies(largest) {
  const count = (least) =>
    fc.noBias(fc.integer({min: least, max: Math.floor(largest / 6)}));
  const notText = fc.jsonValue().filter((value) => typeof value !== 'string');
  return fc.oneof(
    fc.uint8Array({minLength: 1}).map((bytes) => () => bytes),
    fc.json().map((text) => () => text),
    fc
      .dictionary(fc.constantFrom(...FIELDS), notText)
      .map((fields) => () => JSON.stringify(fields)),
    fc.nat(WHOLE_PUSH.length - 1).map((end) => () => WHOLE_PUSH.slice(0, end)),
    fc.constant(() => '{"__proto__":{"device_id":"a","changes":[]}}'),
    count(20).map(
      (depth) => () => inPush('['.repeat(depth) + ']'.repeat(depth)),
    ),
    count(20).map(
      (depth) => () => inPush(`${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`),
    ),
    count(10_001).map((length) => () => inPush(`${'{},'.repeat(length)}{}`)),
    count(1).map((length) => () => `{"email":"${'\\"'.repeat(length)}`),
    count(1).map((length) => () => `{"email":"a@${'.'.repeat(length)} @"}`),
  );
}

/** Sends `count` seeded bad bodies of up to `largest` bytes, and gives the answers. */
export async function sendBadBodies(client, {count, largest = 16 * MEGABYTE}) {
  const requests = fc.tuple(
    fc.oneof(fc.constant(PATHS[0]), fc.constantFrom(...PATHS)),
    bodies(largest),
  );
  const answers = [];
  for (const [path, makeBody] of fc.sample(requests, {
    seed: 8,
    numRuns: count,
  })) {
    const sent = makeBody();
    const start = performance.now();
    const {status, body} = await client.call('POST', path, sent, {
      'content-type': 'application/json',
    });
    answers.push({path, status, body, ms: performance.now() - start});
  }
  return answers;
}

export const isCleanRefusal = ({status, body}) =>
  status >= 400 && status < 500 && Object.keys(body).join() === 'code,message';
