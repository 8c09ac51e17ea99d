import {control, fill, openTab, press, see, signUp} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

async function switchOn(page, slug) {
  await openTab(page, 'Settings');
  await press(page, 'Public profile');
  await fill(page, 'Link name', slug);
  await press(page, 'Show my profile', 'switch');
  await see(page, 'Your profile is visible.');
}

async function visit(slug) {
  const visitor = await world.openDevice({javaScriptEnabled: false});
  await visitor.goto(`${world.server.url}/p/${slug}`);
  return visitor;
}

test('acceptance check 9: public profile privacy', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await press(page, 'New sermon');
  await fill(page, 'Title', 'Grace <b>Enough</b>');
  await fill(page, 'Scripture', '2 Cor 12:9');
  await fill(page, 'Summary', 'Strength in weakness.');
  await fill(page, 'Notes', 'Keep this quiet');
  await press(page, 'Save');
  await page.getByTestId('library.row.title').click();
  await press(page, 'Log it');
  await fill(page, 'Church', 'Hill Chapel');
  await page.getByTestId('engagementForm.amount').fill('7654');
  await press(page, 'Save');

  await switchOn(page, 'open-door');
  await press(page, 'Choose sermons');
  await press(page, 'Grace <b>Enough</b>', 'checkbox');
  await press(page, 'Done');
  await control(page, 'Remove Grace <b>Enough</b>').waitFor();
  await see(page, 'Your profile is visible.');
  await control(page, 'QR code for your link', 'img').locator('svg').waitFor();

  const visitor = await visit('open-door');
  for (const text of [
    'Grace <b>Enough</b>',
    'Strength in weakness.',
    /2 Corinthians 12:9/,
  ]) {
    await see(visitor, text);
  }
  expect(await visitor.content()).not.toMatch(
    /Keep this quiet|Hill Chapel|7,?654/,
  );

  await press(page, 'Preview');
  await page
    .frameLocator('iframe')
    .getByText('Strength in weakness.')
    .waitFor();
});

test('acceptance check 10: profile off', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await switchOn(page, 'closing-door');
  const visitor = await visit('closing-door');
  await see(visitor, 'Test Preacher');

  await press(page, 'Show my profile', 'switch');
  await see(page, 'Your profile is off.');
  expect((await visitor.reload()).status()).toBe(404);
  await see(visitor, 'This profile is not available');
});
