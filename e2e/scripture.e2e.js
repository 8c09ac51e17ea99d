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
