import {addEngagement} from '../../../data/database/engagements.js';
import {restoreSermon} from '../../../data/database/recentlyDeleted.js';
import {changeThemes, listSermonThemes} from '../../../data/database/themes.js';
import {
  addTheme,
  deleteName,
  deleteSermons,
  listNames,
  removeTheme,
  renameName,
  setOccasion,
  setSeries,
  setStatus,
} from '../../../data/database/tidy/index.js';
import {finishPulledMerges} from '../../../data/database/tidy/merges.js';
import {at, DAY, expectAgreement, setUpSync} from '../../../jest/syncSuite.js';

const MANUSCRIPT = 'In the beginning was the Word.';

/** A phone and a tablet that both hold these sermons. */
async function setUp(...sermons) {
  const stage = await setUpSync();
  const phone = await stage.addDevice('Phone');
  const tablet = await stage.addDevice('Tablet');
  const ids = [];
  for (const sermon of sermons) {
    ids.push(
      await phone.addSermon({title: 'One', manuscript: MANUSCRIPT, ...sermon}),
    );
  }
  async function settle(order = [phone, tablet]) {
    for (const device of Array(4).fill(order).flat()) {
      await stage.syncAll(device);
      await finishPulledMerges(device.db);
    }
    await expectAgreement(phone, tablet);
  }
  await settle();
  const each = (read) => Promise.all(ids.map(read));
  return {
    ...stage,
    phone,
    tablet,
    ids,
    settle,
    themes: () =>
      each(async (id) =>
        (await listSermonThemes(phone.db, id)).map(({name}) => name).join(),
      ),
    values: (field) =>
      each(async (id) => (await phone.row('sermons', id))[field]),
  };
}

const named = (name) => (name.name ? name : {name});
const rename = ({db}, kind, from, to) =>
  renameName(db, {kind, from: named(from), to: named(to)});
const retag = ({db}, id, base, edited) =>
  db.write((tx) => changeThemes(tx, id, {base, edited}));
const counts = async ({db}, kind) =>
  (await listNames(db, kind)).map(({name, count}) => `${name} ${count}`);
const withThemes = (...lists) => lists.map((themes) => ({themes}));

describe('many sermons', () => {
  test('Undo of a theme leaves it on those that had it, or were given it since', async () => {
    const {phone, ids, themes} = await setUp(...withThemes(['Hope'], [], []));
    const added = await addTheme(phone.db, {ids, name: 'hope'});
    expect(added.count).toBe(2);
    expect(await themes()).toEqual(['Hope', 'Hope', 'Hope']);
    const removed = await removeTheme(phone.db, {ids, name: 'Hope'});
    expect(await themes()).toEqual(['', '', '']);
    await removed.undo();
    await added.undo();
    expect(await themes()).toEqual(['Hope', '', '']);

    const made = await addTheme(phone.db, {ids: [ids[1]], name: 'Joy'});
    await retag(phone, ids[2], [], ['Joy']);
    await made.undo();
    expect(await themes()).toEqual(['Hope', '', 'Joy']);
  });

  test('Undo leaves a field that another device has changed, and no other field holds it up', async () => {
    const {phone, tablet, ids, settle, values} = await setUp(
      {series: 'Old'},
      {},
      {},
    );
    const {undo} = await setSeries(phone.db, {ids, name: 'Lent'});
    await settle();
    await tablet.save('sermons', {id: ids[0], notes: 'Shorter'});
    await tablet.save('sermons', {id: ids[1], series: 'Easter'});
    await settle();
    expect(await undo()).toBe(1);
    await settle();
    expect(await values('series')).toEqual(['Old', 'Easter', null]);
    expect(await values('notes')).toEqual(['Shorter', '', '']);
  });

  test('archiving remembers each status, and a delete can be undone', async () => {
    const {phone, ids, values} = await setUp({status: 'ready'}, {});
    const archived = await setStatus(phone.db, {ids, status: 'archived'});
    expect(await values('status_before_archive')).toEqual(['ready', 'draft']);
    const deleted = await deleteSermons(phone.db, {ids});
    expect(await values('deleted_at')).not.toContain(null);
    await deleted.undo();
    await archived.undo();
    expect(await values('status')).toEqual(['ready', 'draft']);
    expect(await values('deleted_at')).toEqual([null, null]);
  });

  test('a 101st theme is refused, and nothing changes', async () => {
    const hundred = Array.from({length: 100}, (_, index) => `Theme ${index}`);
    const {phone, ids} = await setUp({}, {title: 'Full', themes: hundred});
    await expect(addTheme(phone.db, {ids, name: 'Joy'})).rejects.toThrow(
      '“Full” has 100 themes',
    );
    expect(await phone.unsentCount()).toBe(0);
  });

  test('no change or Undo pushes a manuscript, or makes an earlier version', async () => {
    const sermon = {themes: ['Mercy'], series: 'Lent'};
    const {phone, ids, settle} = await setUp(sermon, sermon);
    const pushes = [];
    phone.network = (send, {path, body}) => {
      pushes.push(path === '/sync/push' ? body : '');
      return send();
    };
    for (const change of [
      () => addTheme(phone.db, {ids, name: 'Hope'}),
      () => setOccasion(phone.db, {ids, name: 'Evensong'}),
      () => setStatus(phone.db, {ids, status: 'archived'}),
      () => rename(phone, 'theme', 'Mercy', 'Grace'),
      () => rename(phone, 'series', 'Lent', 'Easter'),
      () => deleteSermons(phone.db, {ids}),
    ]) {
      const {undo} = await change();
      await settle();
      await undo();
      await settle();
    }
    expect(pushes.join()).toContain('Evensong');
    expect(pushes.join()).not.toContain(MANUSCRIPT);
    expect(await phone.rows('sermon_versions')).toEqual([]);
  });
});

describe('names', () => {
  test('a theme’s capitals are corrected in place', async () => {
    const {phone, settle, tablet} = await setUp({themes: ['holy spirit']});
    await rename(phone, 'theme', 'holy spirit', 'Holy Spirit');
    expect(await phone.unsentCount()).toBe(1);
    await settle();
    expect(await counts(tablet, 'theme')).toEqual(['Holy Spirit 1']);
  });

  test('Undo of a merge leaves a sermon whose themes were changed since', async () => {
    const {phone, ids, themes, settle} = await setUp(
      ...withThemes(['Mercy'], ['Mercy', 'Grace'], ['Grace'], ['Mercy']),
    );
    const {undo} = await rename(phone, 'theme', 'Mercy', 'Grace');
    expect(await counts(phone, 'theme')).toEqual(['Grace 4']);
    await retag(phone, ids[3], ['Grace'], []);
    expect(await undo()).toBe(1);
    await settle();
    expect(await themes()).toEqual(['Mercy', 'Grace,Mercy', 'Grace', '']);
  });

  test('a name that was merged away can be used again', async () => {
    const {phone, tablet, ids, themes, settle} = await setUp(
      ...withThemes(['Mercy'], []),
    );
    await rename(phone, 'theme', 'Mercy', 'Grace');
    await settle();
    await retag(tablet, ids[1], [], ['Mercy']);
    await settle();
    expect(await themes()).toEqual(['Grace', 'Mercy']);
  });

  test('restoring a sermon does not bring back a deleted theme', async () => {
    const {phone, ids, themes} = await setUp(...withThemes(['Joy'], ['Joy']));
    await phone.remove('sermons', ids[1]);
    await deleteName(phone.db, {kind: 'theme', named: {name: 'Joy'}});
    await restoreSermon(phone.db, ids[1]);
    expect(await themes()).toEqual(['', '']);
  });

  test('an occasion is renamed in every spelling, on sermons and engagements', async () => {
    const {phone, values} = await setUp({occasion: 'Noël'}, {occasion: 'noel'});
    const engagement = {church: 'Zion', starts_at: at(0), occasion: 'Noël'};
    await addEngagement(phone.db, engagement);
    expect(await counts(phone, 'occasion')).toEqual(['Noël 3']);
    const {undo} = await rename(phone, 'occasion', 'Noël', 'Christmas');
    expect(await counts(phone, 'occasion')).toEqual(['Christmas 3']);
    await undo();
    expect(await values('occasion')).toEqual(['Noël', 'noel']);
  });
});

describe.each(['phone', 'tablet'])(
  'at once, and the %s syncs first',
  (first) => {
    async function setUpApart(...sermons) {
      const stage = await setUp(...sermons);
      const order = [stage.phone, stage.tablet];
      const meet = () =>
        stage.settle(first === 'phone' ? order : [...order].reverse());
      return {...stage, meet};
    }

    test.each([0, 40])(
      'a tag follows a theme that was merged away %i days before',
      async (days) => {
        const {phone, tablet, ids, themes, meet, syncAll, waitForPurge} =
          await setUpApart(...withThemes(['Mercy'], []));
        await retag(tablet, ids[1], [], ['Mercy']);
        await rename(phone, 'theme', 'Mercy', 'Pity');
        await rename(phone, 'theme', 'Pity', 'Grace');
        if (days) {
          await syncAll(phone);
          await waitForPurge(days * DAY);
        }
        await meet();
        expect(await themes()).toEqual(['Grace', 'Grace']);
      },
    );

    test.each([0, 1000])(
      'opposite merges, %i ms apart, leave one theme on every sermon',
      async (gap) => {
        const {phone, tablet, themes, meet, wait} = await setUpApart(
          ...withThemes(['Mercy'], ['Grace'], ['Mercy', 'Grace']),
        );
        await rename(phone, 'theme', 'Mercy', 'Grace');
        wait(gap);
        await rename(tablet, 'theme', 'Grace', 'Mercy');
        await meet();
        expect(await themes()).toEqual(['Grace', 'Grace', 'Grace']);
      },
    );

    test('a merge into a theme that the other deletes keeps it', async () => {
      const {phone, tablet, themes, meet, wait} = await setUpApart(
        ...withThemes(['Mercy'], ['Grace']),
      );
      await rename(phone, 'theme', 'Mercy', 'Grace');
      wait();
      await deleteName(tablet.db, {kind: 'theme', named: {name: 'Grace'}});
      await meet();
      expect(await themes()).toEqual(['Grace', '']);
    });

    test('opposite merges leave one series and one church', async () => {
      const {phone, tablet, meet, settle} = await setUpApart(
        {series: 'Lent'},
        {series: 'Lenten'},
      );
      const [zion, sion] = ['Zion', 'Sion'].map((name) => ({
        name,
        town: 'Ely',
      }));
      for (const {name: church, town: location} of [zion, sion]) {
        await addEngagement(phone.db, {church, location, starts_at: at(0)});
      }
      await settle();
      await rename(phone, 'series', 'Lent', 'Lenten');
      await rename(phone, 'church', zion, sion);
      await rename(tablet, 'series', 'Lenten', 'Lent');
      await rename(tablet, 'church', sion, zion);
      await meet();
      expect(await counts(phone, 'series')).toEqual(['Lent 2']);
      expect(await counts(phone, 'church')).toEqual(['Sion 2']);
      expect(await phone.rows('sermon_versions')).toEqual([]);
    });

    test('of two renames the later stands, with no versions, and a deleted sermon stays deleted', async () => {
      const {phone, tablet, ids, values, meet, wait} = await setUpApart(
        {series: 'Lent'},
        {series: 'Lent'},
      );
      await phone.remove('sermons', ids[1]);
      await rename(phone, 'series', 'Lent', 'Lent 2030');
      wait();
      await rename(tablet, 'series', 'Lent', 'Forty Days');
      await meet();
      expect((await values('series'))[0]).toBe('Forty Days');
      expect((await values('deleted_at')).map(Boolean)).toEqual([false, true]);
      expect(await phone.rows('sermon_versions')).toEqual([]);
    });

    test('a series typed on one sermon is kept as a version when a bulk change replaces it unseen', async () => {
      const {phone, tablet, ids, meet, wait} = await setUpApart({});
      await tablet.save('sermons', {id: ids[0], series: 'Typed'});
      wait();
      await setSeries(phone.db, {ids, name: 'Lent'});
      await meet();
      expect(await phone.rows('sermon_versions')).toMatchObject([
        {series: 'Typed'},
      ]);
    });
  },
);

test.each([1, 2, 3, 4, 15, 36, 38, 58])(
  'merges, tags and syncs in any order leave every sermon a theme (seed %i)',
  async (seed) => {
    const names = ['Faith', 'Grace', 'Hope', 'Love'];
    const {phone, tablet, ids, themes, settle, syncAll, wait} = await setUp(
      ...withThemes(...names.map((name) => [name]), names, names.slice(2)),
    );
    let state = seed;
    const pick = (list) =>
      list[(state = (state * 48271) % 2147483647) % list.length];
    for (let step = 0; step < 20; step += 1) {
      const device = pick([phone, tablet]);
      const from = pick(await listNames(device.db, 'theme'));
      await pick([
        () => rename(device, 'theme', from, pick(names)),
        () => rename(device, 'theme', from, pick(names)),
        () => addTheme(device.db, {ids: [pick(ids)], name: pick(names)}),
        () => syncAll(device).then(() => finishPulledMerges(device.db)),
      ])();
      wait(pick([0, 1000]));
    }
    await settle();
    expect(await themes()).not.toContain('');
  },
);
