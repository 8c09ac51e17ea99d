import {
  control,
  createSermon,
  field,
  fill,
  openTab,
  press,
  see,
  shown,
  signUp,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

test('acceptance check 1: First sermon', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await see(page, 'No sermons yet');
  await createSermon(page, 'Grace Enough', '2 Cor 12:9');
  await see(page, 'Grace Enough');

  await openTab(page, 'Scripture');
  expect(await control(page, '1 Corinthians, No sermons').isDisabled()).toBe(
    true,
  );
  await press(page, '2 Corinthians, 1 sermon');
  await press(page, '2 Corinthians 12, 1 sermon');
  await press(page, '2 Corinthians 12:9, 1 sermon');
  await see(page, 'Grace Enough');
  expect(await shown(page, 'Grace Enough').count()).toBe(1);
});

test('references become chips as they are typed, and the starred one is the main passage', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await press(page, 'New sermon');
  await fill(page, 'Title', 'No Condemnation');
  await field(page, 'Scripture').pressSequentially('Rom 17\nRom 3:23-24; 8:1');
  await see(page, 'Romans has 16 chapters');
  await press(page, 'Star Romans 8:1 as the main passage');
  expect(await field(page, 'Scripture').inputValue()).toBe('');
  await press(page, 'Remove Romans 17');
  await press(page, 'Save');
  await control(page, 'Library', 'tab').waitFor();
  await see(page, 'Romans 8:1');
  expect(await shown(page, 'Romans 3:23-24').count()).toBe(0);
});

test('passing mentions are folded, and the remembered switch leaves them out', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await createSermon(
    page,
    'The Lost Son',
    'Lucas 15:1-3, 11b-32; Gen 33:4; Ps 103; Hos 11; Matt 18:12; Eph 2:4; Sir 2:1',
  );
  await see(page, 'Luke 15:1-3, 11b-32');
  await press(page, /^The Lost Son/);
  await press(page, '6 more references');
  await see(page, 'Sirach 2:1 (outside the 66 books)');

  await openTab(page, 'Scripture');
  await control(page, 'Matthew, 1 sermon').waitFor();
  await control(page, 'Main passages only', 'switch').click();
  await control(page, 'Matthew, No sermons').waitFor();
  await press(page, 'Luke, 1 sermon');
  await press(page, 'Luke 15, 1 sermon');
  await press(page, 'Luke 15:11-32, 1 sermon');
  await see(page, 'The Lost Son');

  await page.reload();
  await see(page, 'The Lost Son');
  await openTab(page, 'Scripture');
  await control(page, 'Matthew, No sermons').waitFor();
});
