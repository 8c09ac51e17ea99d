import {addRows, deleteRows} from '../../../data/database/edits.js';
import {readSermon} from '../../../data/database/sermons.js';
import {createLabelUpgrade} from '../../../data/database/upgradeLabels.js';
import {expectAgreement, setUpPair} from '../../../jest/syncSuite.js';

async function pairWithLabels(labels) {
  const pair = await setUpPair();
  const {id} = await pair.sermonOn(pair.phone);
  await pair.phone.db.write((tx) =>
    addRows(
      tx,
      'scripture_refs',
      labels.map((label, position) => ({
        id: `ref-${position}`,
        sermon_id: id,
        label,
        position,
      })),
    ),
  );
  await pair.syncAll(pair.phone, pair.tablet);
  const referencesOn = async ({db}) =>
    (await readSermon(db, id)).references.map(
      ({book_code, label}) => `${book_code} ${label}`,
    );
  return {...pair, referencesOn};
}

const upgrade = ({db}) => createLabelUpgrade(db)();

test('two devices upgrade the same labels alike, and then have nothing more to send', async () => {
  const {phone, tablet, syncAll, referencesOn} = await pairWithLabels([
    'Lucas 15:1-3, 11-32',
    'Malachi 3:19',
    'Sir 2:1-11',
    'Romans 88',
    'Pedro',
  ]);
  await upgrade(phone);
  await upgrade(tablet);
  await syncAll(phone, tablet, phone);
  expect(await referencesOn(tablet)).toEqual([
    'LUK Luke 15:1-3, 11-32',
    'LUK Luke 15:1-3, 11-32',
    'MAL Malachi 3:19',
    'null Sirach 2:1-11',
    'null Romans 88',
    'null Pedro',
  ]);
  await expectAgreement(phone, tablet);
  await upgrade(phone);
  expect(await phone.db.all('SELECT * FROM outbox')).toEqual([]);
});

test.each(['first', 'last'])(
  'a removal that is pushed %s stands',
  async (order) => {
    const {phone, tablet, syncAll, referencesOn} = await pairWithLabels([
      'Jean 3,16',
    ]);
    await tablet.db.write((tx) => deleteRows(tx, 'scripture_refs', ['ref-0']));
    await upgrade(phone);
    await (order === 'first'
      ? syncAll(tablet, phone, tablet)
      : syncAll(phone, tablet, phone));
    expect(await referencesOn(phone)).toEqual([]);
    await expectAgreement(phone, tablet);
  },
);
