import {screen} from '@testing-library/react-native';
import Papa from 'papaparse';
import {
  library,
  openTab,
  press,
  signUp,
  withRealServer,
} from '../../jest/app.js';
import {putEngagement, putSermon} from '../../jest/ministry.js';

withRealServer();

async function openExport() {
  const {phone, account} = await signUp();
  const {db} = library();
  phone.setOnline(false);
  for (const title of ['Grace', 'Ἀγάπη 😀', 'Rest, "at last"']) {
    await putSermon(db, {title, manuscript: 'One line.\nAnother.'});
  }
  await putEngagement(db, '2025-01-05');
  await putEngagement(db, '2025-02-02', {notes: 'One line.\nAnother.'});
  await openTab('Settings');
  await press('Export');
  return {phone, account};
}

test('acceptance check 11: CSV export', async () => {
  const {phone} = await openExport();
  await press('Export CSV');
  await screen.findByText(/^Exported/);

  const [{files}] = phone.shared;
  const rowsOf = ({text}) =>
    Papa.parse(text, {header: true, skipEmptyLines: true}).data;
  expect(files.map(({name}) => name)).toEqual([
    expect.stringMatching(/^sermons-\d{4}-\d\d-\d\d\.csv$/),
    expect.stringMatching(/^engagements-\d{4}-\d\d-\d\d\.csv$/),
  ]);
  expect(files.map((file) => rowsOf(file).length)).toEqual([3, 2]);
  expect(rowsOf(files[0]).map(({title}) => title)).toContain('Ἀγάπη 😀');
});

test('an export that cannot be written says why, shares nothing, and can be tried again', async () => {
  const {phone, account} = await openExport();
  phone.isDiskFull = true;
  await press('Export JSON');
  await screen.findByText(/The export was not finished.*storage/);
  expect(phone.shared).toEqual([]);

  phone.isDiskFull = false;
  await press('Export JSON');
  await screen.findByText(/^Exported/);
  const exported = JSON.parse(phone.shared[0].files[0].text);
  expect(exported).toMatchObject({version: 1, account: {email: account.email}});
  expect(exported.sermons).toHaveLength(3);
});
