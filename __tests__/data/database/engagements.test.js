import {recallChurch} from '../../../data/database/churchMemory.js';
import {deleteRows} from '../../../data/database/edits.js';
import {
  followChurch,
  listChurches,
  listChurchVisits,
} from '../../../data/database/churches.js';
import {
  deleteEngagement,
  listEngagements,
  listOccasions,
  readEngagement,
  updateEngagement,
} from '../../../data/database/engagements.js';
import {findSermons} from '../../../data/database/search/findSermons.js';
import {putEngagement, putSermon} from '../../../jest/ministry.js';
import {openTestLibrary} from '../../../jest/sqlite.js';
import {
  describeLastVisit,
  describeRepeats,
} from '../../../logic/engagements/describeMemory.js';
import {parseReferences} from '../../../logic/scripture/index.js';

const leeds = {church: 'ST MARYS', location: 'leeds'};
let db;
beforeEach(async () => {
  db = await openTestLibrary({now: () => Date.parse('2026-06-15T10:00Z')});
});
afterEach(() => db.close());

async function listAll(options) {
  const rows = [];
  for (let page = {next: undefined}; page.next !== null;) {
    page = await listEngagements(db, {...options, after: page.next});
    rows.push(...page.rows);
  }
  return rows;
}

test.each([1, 2, 3, 30])(
  'pages of %d list each engagement once: upcoming, then past',
  async (limit) => {
    const days = [
      '06-20',
      '06-20',
      '07-01',
      '06-15',
      '06-01',
      '06-01',
      '01-04',
    ];
    for (const day of [...days].sort()) {
      await putEngagement(db, `2026-${day}`);
    }
    await deleteEngagement(db, await putEngagement(db, '2026-06-02'));
    const rows = await listAll({limit});
    expect(rows.map(({starts_at}) => starts_at.slice(5, 10))).toEqual(days);
    expect(new Set(rows.map(({id}) => id)).size).toBe(days.length);
    expect(rows.filter(({is_past}) => is_past)).toHaveLength(4);
  },
);

test('a church is one however it is typed, and two in two towns', async () => {
  await putEngagement(db, '2026-01-04');
  await putEngagement(db, '2026-02-01', {church: "st. mary's"});
  await putEngagement(db, '2026-03-01', {location: 'York'});
  expect(await listChurches(db)).toEqual([
    {church: 'St Mary’s', location: 'York'},
    {church: "st. mary's", location: 'Leeds'},
  ]);
  expect(await listAll({place: leeds, limit: 1})).toHaveLength(2);
});

test('each church is listed with its visits and its next booking', async () => {
  await putEngagement(db, '2026-01-04', {location: ''});
  await putEngagement(db, '2026-02-01', {church: 'Saint Mary’s Church'});
  await putEngagement(db, '2026-09-06');
  await putEngagement(db, '2026-08-02', {location: ''});
  await putEngagement(db, '2026-03-01', {church: 'Zion'});
  await putEngagement(db, '2026-07-05', {church: 'Bethel'});
  const day = (start) => start?.starts_at.slice(5, 10);
  expect(
    (await listChurchVisits(db)).map((one) => [
      one.church,
      one.count,
      one.visits,
      day(one.last),
      day(one.next),
    ]),
  ).toEqual([
    ['Zion', 1, 1, '03-01', undefined],
    ['Saint Mary’s Church', 4, 2, '02-01', '08-02'],
    ['Bethel', 1, 0, undefined, '07-05'],
  ]);
});

test('a church with no town is followed into the namesake that it joins', async () => {
  const id = await putEngagement(db, '2026-01-04', {location: ''});
  await putEngagement(db, '2026-02-01');
  await putEngagement(db, '2026-03-01', {location: 'York'});
  const known = await followChurch(db, {place: {...leeds, location: ''}});
  expect(known.engagementIds).toEqual([id]);
  await updateEngagement(db, id, {location: 'Leeds'});
  expect((await followChurch(db, known)).place).toEqual({
    church: 'St Mary’s',
    location: 'Leeds',
  });
});

test('“not yet preached at” goes by the same church', async () => {
  const sermon_id = await putSermon(db, {title: 'Heard'});
  await putSermon(db, {title: 'Unheard'});
  await putEngagement(db, '2026-01-04', {
    sermon_id,
    church: 'Saint Mary',
    location: '',
  });
  const {rows} = await findSermons(db, {filters: {notPreachedAt: leeds}});
  expect(rows).toMatchObject([{title: 'Unheard'}]);
});

test.each([
  ['saint marys church', ['01-04']],
  ['eglise', ['03-01']],
  ['leeds', ['01-04']],
  ['LYON grace', ['03-01']],
  ['harvest', ['01-04']],
  ['organ', ['03-01']],
  ['march 2026', ['03-01']],
  ['2026', ['03-01', '01-04']],
  ['leeds grace', []],
  ['%', []],
])('a search for %s finds %j', async (query, days) => {
  const sermon_id = await putSermon(db, {title: 'Grâce Enough'});
  await putEngagement(db, '2026-01-04', {occasion: 'Harvest'});
  await putEngagement(db, '2026-03-01', {
    sermon_id,
    church: 'Église Réformée',
    location: 'Lyon',
    notes: 'No organ',
  });
  const rows = await listAll({query, limit: 1});
  expect(rows.map(({starts_at}) => starts_at.slice(5, 10))).toEqual(days);
});

test('a church is home while nearly all the latest engagements are there', async () => {
  const atHome = async () => (await listAll()).map((row) => row.is_at_home);
  for (const day of ['04', '11', '18', '25']) {
    await putEngagement(db, `2026-01-${day}`);
  }
  await putEngagement(db, '2026-02-01', {church: 'Zion'});
  expect(await atHome()).toEqual([false, true, true, true, true]);
  await putEngagement(db, '2026-02-08', {church: 'Bethel'});
  expect(await atHome()).not.toContain(true);
});

test('an engagement and its honorarium outlive their sermon', async () => {
  const sermon_id = await putSermon(db, {title: 'Rest', occasion: 'Lent'});
  const fields = {honorarium_minor: 50, currency: 'GBP', occasion: 'Camp'};
  await putEngagement(db, '2026-01-04', {sermon_id, ...fields});
  expect(await listAll()).toMatchObject([{sermon_title: 'Rest'}]);
  await db.write((tx) => deleteRows(tx, 'sermons', [sermon_id]));
  expect(await listAll()).toMatchObject([{sermon_title: null, ...fields}]);
  expect(await listOccasions(db)).toEqual(['Camp']);
});

test('an edit brings back an engagement deleted while it was typed', async () => {
  const id = await putEngagement(db, '2026-01-04');
  await deleteEngagement(db, id);
  expect(await readEngagement(db, id)).toBeNull();
  await updateEngagement(db, id, {notes: 'Park behind the hall'});
  expect(await readEngagement(db, id)).toMatchObject({
    church: 'St Mary’s',
    notes: 'Park behind the hall',
  });
});

describe('what a church has heard', () => {
  const recall = (options) => recallChurch(db, {place: leeds, ...options});
  const warnings = async (options) => describeRepeats(await recall(options));
  async function preach(when, sermon, fields) {
    const sermon_id = await putSermon(db, sermon);
    return [sermon_id, await putEngagement(db, when, {sermon_id, ...fields})];
  }

  test('the last visit is a past one, with a sermon or without', async () => {
    await putEngagement(db, '2026-05-03');
    expect(describeLastVisit(await recall())).toBe(
      'You were last at St Mary’s, Leeds on 3 May 2026.',
    );
    await preach('2026-01-04', {title: 'Older'});
    await preach('2026-02-01', {title: 'Costs $& more'});
    await preach('2026-03-01', {title: 'Elsewhere'}, {location: 'York'});
    await preach('2026-12-25', {title: 'Booked'});
    expect(describeLastVisit(await recall())).toBe(
      'You were last at St Mary’s, Leeds on 3 May 2026. Before that, it heard “Costs $& more” on 1 Feb 2026.',
    );
    expect(
      describeLastVisit(await recall({before: '2026-04-05T10:00:00.000Z'})),
    ).toBe('Last preached at St Mary’s, Leeds: “Costs $& more” on 1 Feb 2026.');
  });

  test('the same sermon warns, but not about the engagement being edited', async () => {
    const [sermonId, exceptId] = await preach('2026-01-04', {title: 'Rest'});
    expect(await warnings({sermonId, exceptId})).toEqual([]);
    await putEngagement(db, '2025-01-05', {sermon_id: sermonId});
    await putEngagement(db, '2026-08-02', {sermon_id: sermonId});
    expect(await warnings({sermonId})).toEqual([
      'St Mary’s, Leeds already heard this sermon 2 times, last on 4 Jan 2026.',
      'This sermon is already booked at St Mary’s, Leeds for 2 Aug 2026.',
    ]);
    expect(
      await warnings({sermonId, exceptId, before: '2026-01-04T10:00:00.000Z'}),
    ).toEqual(['St Mary’s, Leeds already heard this sermon on 5 Jan 2025.']);
    const york = {...leeds, location: 'York'};
    expect(await warnings({sermonId, place: york})).toEqual([]);
  });

  test.each([
    ['John 3:16-21', 'John 3:18', true],
    ['John 3', 'John 3:36', true],
    ['1 Cor 13:1-14:1', '1 Cor 14:1-5', true],
    ['1 Cor 14:1-5', '1 Cor 13:1-14:1', true],
    ['Psalm 22-24', 'Psalm 23:4', true],
    ['John 3:16-21', 'John 3:22', false],
    ['John 3:16', '1 John 3:16', false],
    ['Psalm 23; John 3:16', 'John 3:16', false],
    ['John 3:16', 'Psalm 23; John 3:16', false],
    ['Hezekiah 1', 'Hezekiah 1', false],
    ['John 3:16', '', false],
  ])('heard %s, chosen %s: warns is %s', async (heard, chosen, warns) => {
    await preach('2026-01-04', {title: 'Heard', scripture: heard});
    const sermonId = await putSermon(db, {title: 'New', scripture: chosen});
    expect(await warnings({sermonId})).toHaveLength(Number(warns));
  });

  test('the primary reference is the main passage', async () => {
    const [first, second] = parseReferences('Psalm 23; John 10:11');
    const references = [first, {...second, is_primary: true}];
    await preach('2026-01-04', {title: 'Shepherd', references});
    const sermonId = await putSermon(db, {title: 'New', scripture: 'John 10'});
    expect(await warnings({sermonId})).toEqual([
      'St Mary’s, Leeds heard “Shepherd” on an overlapping passage (John 10:11) on 4 Jan 2026.',
    ]);
  });
});
