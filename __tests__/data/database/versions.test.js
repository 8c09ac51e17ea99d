import {readSermon, saveSermon} from '../../../data/database/sermons.js';
import {
  DAY,
  HOUR,
  expectAgreement,
  setUpPair,
} from '../../../jest/syncSuite.js';
import {toFormValues} from '../../../logic/sermons/sermonForm.js';
import {versionsToForget} from '../../../logic/versions/thinVersions.js';

async function save({db}, id, changes) {
  const base = toFormValues(await readSermon(db, id));
  await saveSermon(db, id, {base, values: {...base, ...changes}});
}

const keptOn = async (device) =>
  (await device.rows('sermon_versions'))
    .map(({manuscript}) => manuscript)
    .filter(Boolean);

test('thinning spares the text before "oops", and text that nobody saw replaced', async () => {
  const {phone, tablet, id, edit, wait, syncAll} = await setUpPair();
  await edit(tablet, {manuscript: 'Unseen'});
  await edit(phone, {manuscript: 'The whole of the sermon'});
  await syncAll(tablet, phone);
  for (let count = 1; count <= 20; count += 1) {
    wait();
    await save(phone, id, {manuscript: `oops ${count}`});
  }
  await syncAll(phone, tablet);
  const latest = Array.from({length: 10}, (_, index) => `oops ${index + 10}`);
  expect((await keptOn(tablet)).sort()).toEqual([
    'The whole of the sermon',
    'Unseen',
    ...latest,
  ]);
  await expectAgreement(phone, tablet);
});

test('a save that replaces no text keeps no version', async () => {
  const {phone, id} = await setUpPair();
  await save(phone, id, {status: 'ready', summary: 'New'});
  expect(await keptOn(phone)).toEqual([]);
});

test('years of saves keep 31 versions: the latest, and the longest of each day, month and the rest', () => {
  let versions = [];
  for (let at = 0; at < 800 * DAY; at += 5 * HOUR) {
    const size = at === 5 * HOUR ? 9000 : at % 997;
    versions.unshift({written_at: new Date(at).toISOString(), size});
    const forgotten = versionsToForget(versions);
    versions = versions.filter((one) => !forgotten.includes(one));
  }
  const periods = (list, digits) =>
    new Set(list.map(({written_at}) => written_at.slice(0, digits))).size;
  expect(versions).toHaveLength(31);
  expect(periods(versions.slice(10, 20), 10)).toBe(10);
  expect(periods(versions.slice(20, 30), 7)).toBe(10);
  expect(versions[30].size).toBe(9000);
});
