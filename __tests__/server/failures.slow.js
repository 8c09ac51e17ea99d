// These need Linux and the services that .ci/services starts.
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {setTimeout as delay} from 'node:timers/promises';
import fc from 'fast-check';
import {isCleanRefusal, sendBadBodies} from '../../jest/badBodies.js';
import {change, pngBytes} from '../../jest/httpClient.js';
import {
  closeAfterTest,
  countBlobs,
  DAY,
  emptyStorage,
  refusal,
  serve,
  serveAsProcess,
  until,
} from '../../jest/serverSuite.js';

const LONGEST_TEST_MS = 600_000;
const bytesOf = (key) => pngBytes(300_000, key);

/** Pushes and uploads from four loops, and records what the server acknowledged. */
function createWriter(client) {
  const record = {sermonIds: [], triedKeys: [], storedKeys: [], errors: []};
  async function push() {
    const sermon = change('sermons', {
      title: 'Kept',
      manuscript: 'x'.repeat(20_000),
    });
    await client.push([sermon]);
    record.sermonIds.push(sermon.row.id);
  }
  async function upload() {
    const key = `file-${record.triedKeys.length}`;
    record.triedKeys.push(key);
    await client.upload(key, bytesOf(key));
    record.storedKeys.push(key);
  }
  async function untilItFails(write) {
    try {
      for (let count = 0; count < 1000; count += 1) {
        await write();
      }
    } catch (error) {
      record.errors.push(error);
    }
  }
  return {
    record,
    /** Calls `strike` once writes are flowing, and waits until every loop has failed. */
    async writeThrough(strike) {
      const before = record.storedKeys.length;
      const writing = Promise.all(
        [push, push, upload, upload].map(untilItFails),
      );
      await until(() => record.storedKeys.length > before);
      await strike();
      await writing;
    },
  };
}

/** Gives the number of files that are served. */
async function expectNothingLost(client, {sermonIds, triedKeys, storedKeys}) {
  const held = new Set((await client.pull()).rows.map(({id}) => id));
  expect(sermonIds.length).toBeGreaterThan(0);
  expect(sermonIds.filter((id) => !held.has(id))).toEqual([]);
  let served = 0;
  for (const key of triedKeys) {
    const {status, bytes} = await client.call('GET', `/files/${key}`);
    const isWhole = status === 200 && bytes.equals(bytesOf(key));
    const isAbsent = status === 404 && !storedKeys.includes(key);
    expect({key, isSound: isWhole || isAbsent}).toEqual({key, isSound: true});
    served += isWhole;
  }
  return served;
}

test.each([
  ['sqlite', 'disk'],
  ['postgres', 's3'],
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

test.each(['fast', 'immediate'])(
  'PostgreSQL stopping (%s) gives 503, and the server recovers when it returns',
  async (mode) => {
    const control = (...args) =>
      execFileSync(process.env.TEST_PG_CTL, args, {stdio: 'ignore'});
    const server = await serveAsProcess(
      await emptyStorage({database: 'postgres'}),
    );
    closeAfterTest(() => control('restart'));
    const ruth = await server.guest.signUp();
    const {record, writeThrough} = createWriter(ruth);
    await writeThrough(() => control('stop', '-m', mode));

    expect(record.errors).toMatchObject(
      Array(4).fill({status: 503, code: 'unavailable'}),
    );
    expect(await ruth.call('GET', '/health')).toMatchObject(
      refusal(503, 'unavailable'),
    );
    control('start');
    await ruth.push([change('sermons', {title: 'Afterwards'})]);
    await expectNothingLost(ruth, record);
  },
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
