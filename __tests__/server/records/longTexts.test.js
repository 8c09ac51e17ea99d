import fc from 'fast-check';
import {change} from '../../../jest/httpClient.js';
import {refusal, serve} from '../../../jest/serverSuite.js';

const AS_JSON = {'content-type': 'application/json'};
const LONG = 'grace '.repeat(200);

const pushText = (sermon) =>
  JSON.stringify({device_id: 'phone', changes: [sermon]});
const pushRaw = (client, body) =>
  client.call('POST', '/sync/push', body, AS_JSON);

/** A push whose manuscript is `LONG` and then these bytes, as they are. */
function endingIn(...bytes) {
  const sermon = change('sermons', {title: 'Raw', manuscript: `${LONG}|`});
  const [before, after] = pushText(sermon).split('|');
  return Buffer.concat([before, bytes, after].map((part) => Buffer.from(part)));
}

test('any long text comes back as it was pushed', async () => {
  const ruth = await (await serve()).guest.signUp();
  const unit = fc.oneof(
    fc.constantFrom('"', '\n', '\\', ':"', '\uD83D', '😀', '은', '\u2028'),
    fc.nat(0x7f).map((code) => String.fromCharCode(code)),
  );
  const text = fc
    .tuple(fc.string({unit, maxLength: 4}), fc.constantFrom(1, 1000))
    .map(([piece, times]) => piece.repeat(times));
  const changes = fc
    .sample(fc.record({notes: text, manuscript: text, unknown: text}), {
      seed: 1,
      numRuns: 300,
    })
    .map((texts) => change('sermons', {title: 'Any', ...texts}));
  await ruth.push(changes);

  const textsOf = ({notes, manuscript}) => [notes, manuscript];
  const {rows} = await ruth.pull();
  expect(rows.map(textsOf)).toEqual(changes.map(({row}) => textsOf(row)));
  expect(rows.filter((row) => 'unknown' in row)).toEqual([]);
});

test('a long text that is not valid JSON is refused without being quoted', async () => {
  const ruth = await (await serve()).guest.signUp();
  for (const bytes of [[0], [10], Buffer.from('\\x'), Buffer.from('\\')]) {
    expect(await pushRaw(ruth, endingIn(...bytes))).toMatchObject(
      refusal(400, 'invalid_request', 'The body is not valid JSON.'),
    );
  }
  expect((await ruth.pull()).rows).toEqual([]);
});

test('broken UTF-8 and needless escapes are not stored as they came', async () => {
  const ruth = await (await serve()).guest.signUp();
  await pushRaw(ruth, endingIn(0xff));
  await pushRaw(ruth, endingIn(...Buffer.from('\\uc740')));

  const {bytes} = await ruth.call('GET', '/sync/pull');
  expect(bytes.includes(`"${LONG}\uFFFD"`)).toBe(true);
  expect(bytes.includes(`"${LONG}은"`)).toBe(true);
});
