// These need Linux and the services that .ci/services starts.
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {setTimeout as delay} from 'node:timers/promises';
import fc from 'fast-check';
import {isCleanRefusal, sendBadBodies} from '../../jest/badBodies.js';
import {change, pngBytes} from '../../jest/httpClient.js';
import {
  countBlobs,
  DATABASES,
  DAY,
  emptyStorage,
  serve,
  serveAsProcess,
  STORES,
} from '../../jest/serverSuite.js';
import {createWriter, expectNothingLost} from '../../jest/steadyWriter.js';

const LONGEST_TEST_MS = 600_000;

test.each([
  ['sqlite', 'disk'],
  [DATABASES.at(-1), STORES.at(-1)],
])(
  'killed 50 times on %s and %s, it keeps every acknowledged write',
  async (database, store) => {
    const storage = await emptyStorage({database, store});
    const server = await serveAsProcess(storage);
    const ruth = await server.guest.signUp();
    const {record, writeThrough} = createWriter(ruth);
    for (const ms of fc.sample(fc.nat(100), {seed: 8, numRuns: 50})) {
      await writeThrough(() => delay(ms).then(() => server.halt()));
      await server.start();
    }

    expect(record.errors.filter(({status}) => status)).toEqual([]);
    const served = await expectNothingLost(ruth, record);
    const {wait, tidyUp} = await serve({storage});
    wait(DAY);
    await tidyUp();
    expect(await countBlobs(storage)).toBe(served);
  },
  LONGEST_TEST_MS,
);

test('when the system refuses to let files grow, errors are clean until it relents', async () => {
  const server = await serveAsProcess();
  const pid = await server.findPid();
  const limit = (bytes) =>
    execFileSync('prlimit', ['--pid', `${pid}`, `--fsize=${bytes}:`]);
  const ruth = await server.guest.signUp();
  const {record, writeThrough} = createWriter(ruth);
  await writeThrough(() => limit(100_000));

  expect(
    record.errors.filter(({status}) => status !== 503 && status !== 507),
  ).toEqual([]);
  await expectNothingLost(ruth, record);
  limit('unlimited');
  await ruth.push([change('sermons', {title: 'Afterwards'})]);
  await ruth.upload('afterwards', pngBytes(500_000));
});

test(
  'with a 96 MB heap, bad bodies of up to 16 MB get only quick 4xx answers',
  async () => {
    const server = await serveAsProcess({
      NODE_OPTIONS: '--max-old-space-size=96',
    });
    const ruth = await server.guest.signUp();
    const answers = await sendBadBodies(ruth, {count: 500});
    const status = readFileSync(
      `/proc/${await server.findPid()}/status`,
      'utf8',
    );

    expect(answers.filter((answer) => !isCleanRefusal(answer))).toEqual([]);
    // Far above the usual few milliseconds, so that a busy machine passes.
    expect(answers.filter(({ms}) => ms > 10_000)).toEqual([]);
    expect(status.match(/VmHWM:\s*(\d+) kB/)[1] / 1024).toBeLessThan(400);
    await ruth.push([change('sermons', {title: 'Afterwards'})]);
  },
  LONGEST_TEST_MS,
);
