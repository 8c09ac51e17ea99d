import {addSermons} from '../../../data/database/addSermons.js';
import {listRejected} from '../../../data/database/sync/outbox.js';
import {createLink} from '../../../data/sync/link.js';
import {
  at,
  expectAgreement,
  noSignal,
  setUpPair,
} from '../../../jest/syncSuite.js';
import {AppError} from '../../../logic/contract/AppError.js';
import {LIMITS} from '../../../logic/contract/limits.js';

const SERMON_BYTES = 20_000;

const addMany = (device, count) =>
  device.db.write((tx) =>
    addSermons(
      tx,
      Array.from({length: count}, (_, index) => ({
        title: `Sermon ${index}`,
        manuscript: 'x'.repeat(SERMON_BYTES),
        themes: [`Theme ${index % 5}`],
        references: [{label: 'Psalm 23'}],
      })),
    ),
  );

/** Collects the size of each body that the device sends and receives. */
function watchTraffic(device) {
  const traffic = {sent: [], received: []};
  device.network = async (send, {body = ''}) => {
    const answer = await send();
    traffic.sent.push(body.length);
    traffic.received.push((await answer.text()).length);
    return answer;
  };
  return traffic;
}
const sum = (sizes) => sizes.reduce((total, size) => total + size, 0);

test('a device does not download what it has just pushed, even with another’s changes waiting', async () => {
  const {phone, tablet, edit, sermonOn, syncAll} = await setUpPair();
  await edit(tablet, {notes: 'Waiting'});
  await syncAll(tablet);
  await addMany(phone, 60);
  const {sent, received} = watchTraffic(phone);
  await syncAll(phone, phone, tablet);
  expect(sent.filter(Boolean).length).toBeGreaterThan(2);
  expect(sum(received)).toBeLessThan(sum(sent) / 20);
  expect((await sermonOn(phone)).notes).toBe('Waiting');
  await expectAgreement(phone, tablet);
});

test('a first sync shows whole sermons from its first page, counts its way, and resumes', async () => {
  const {phone, addDevice, syncAll} = await setUpPair();
  await addMany(phone, 100);
  await syncAll(phone);
  const fresh = await addDevice('New');
  let pagesAllowed = 1;
  fresh.network = (send) => ((pagesAllowed -= 1) < 0 ? noSignal() : send());
  await fresh.sync();
  const {sermons, scripture_refs, sermon_themes, themes} =
    await fresh.everything();
  expect(sermons.length).toBeGreaterThan(9);
  expect(scripture_refs).toHaveLength(sermons.length);
  expect(sermon_themes).toHaveLength(sermons.length);
  expect(new Set(themes.map(({id}) => id))).toEqual(
    new Set(sermon_themes.map(({theme_id}) => theme_id)),
  );

  pagesAllowed = 2;
  await fresh.sync();
  const {done, total, lastSyncedAt} = fresh.statuses.at(-1);
  expect({total, lastSyncedAt}).toEqual({total: 306, lastSyncedAt: null});
  await fresh.launch();
  const {received} = watchTraffic(fresh);
  await syncAll(fresh);
  expect(fresh.statuses.at(-1)).toMatchObject({
    done: 306 - done,
    total: 306 - done,
  });
  expect(sum(received)).toBeLessThan(60 * SERMON_BYTES);
  await expectAgreement(phone, fresh);
});

test.each([
  ['four bytes', '𝕲'],
  ['six bytes of JSON', '\u0001'],
])('the longest sermon syncs in characters of %s', async (_, character) => {
  const {phone, tablet, sermonOn} = await setUpPair({
    manuscript: character.repeat(LIMITS.manuscript),
    outline: character.repeat(LIMITS.outline),
    notes: character.repeat(LIMITS.notes),
  });
  const [sent, arrived] = [await sermonOn(phone), await sermonOn(tablet)];
  expect(JSON.stringify(arrived) === JSON.stringify(sent)).toBe(true);
});

test("pushes shrink to a proxy's limit, and a row that cannot fit blocks no other", async () => {
  const {phone, tablet, id, edit, syncAll} = await setUpPair();
  await addMany(phone, 12);
  await edit(phone, {manuscript: 'x'.repeat(100_000)});
  phone.network = (send, {body = ''}) =>
    body.length > 70_000
      ? {ok: false, status: 413, text: async () => '<html>Too large'}
      : send();
  await syncAll(phone, tablet);
  expect(await tablet.rows('sermons')).toHaveLength(13);
  expect(await listRejected(phone.db)).toMatchObject([{id, code: 'too_large'}]);
});

test('a page size stays a whole number after a refusal of an odd size', () => {
  const link = createLink({}, Date.now);
  link.noteRefusedSize(100_001);
  expect(link.pageBytes()).toBe(50_000);
});

describe('a slow link', () => {
  /** Requests take as long as their bytes need, on a clock of their own. */
  function slowLink(bytesPerMs, bytesOf) {
    let now = 0;
    async function request(path, options) {
      const neededMs = bytesOf(path, options) / bytesPerMs;
      now += Math.min(neededMs, options.timeoutMs);
      if (neededMs > options.timeoutMs) {
        throw new AppError('timed_out', 'Too slow');
      }
      return {
        server_time: at(0),
        last_pulled_at: at(0),
        has_more: true,
        changes: [],
        results: [],
      };
    }
    return createLink({request}, () => now);
  }

  async function countFailures(attempt) {
    let failures = 0;
    while (failures < 20 && !(await attempt().catch(() => null))) {
      failures += 1;
    }
    return failures;
  }

  test('gets smaller pages after one time-out', async () => {
    const link = slowLink(2, (path) => Number(/max_bytes=(\d+)/.exec(path)[1]));
    expect(await countFailures(() => link.pull({}))).toBe(1);
  });

  test('gets the time that the longest sermon needs', async () => {
    const bytes = 2_800_000;
    const up = slowLink(5, () => bytes);
    expect(await countFailures(() => up.push({changes: []}, {bytes}))).toBe(0);
    const down = slowLink(5, () => bytes);
    expect(await countFailures(() => down.pull({}))).toBeLessThan(6);
  });
});
