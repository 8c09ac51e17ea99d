import {
  control,
  createSermon,
  field,
  fill,
  openTab,
  press,
  see,
  shown,
  signIn,
  signUp,
  syncNow,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

test('acceptance check 4: Engagement moves status', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await createSermon(page, 'Grace Enough');
  await shown(page, 'Grace Enough').click();
  await see(page, 'Draft');

  await press(page, 'Add engagement');
  await fill(page, 'Date', '');
  await press(page, 'Save');
  await see(page, 'Date is required');
  await fill(page, 'Date', '2024-03-03');
  await fill(page, 'Church', 'St Mary’s');
  await press(page, 'Save');

  await see(page, 'Preached once');
  expect(await shown(page, /Preached once/).count()).toBe(1);
  expect(await shown(page, 'Draft').count()).toBe(0);
});

test('23:00 on 31 December in Chicago stays there when edited in London', async () => {
  const chicago = await world.openDevice({timezoneId: 'America/Chicago'});
  const account = await signUp(chicago);
  await openTab(chicago, 'Engagements');
  await press(chicago, 'Add engagement');
  await fill(chicago, 'Date', '2024-12-31');
  await fill(chicago, 'Time', '23:00');
  await fill(chicago, 'Church', 'Grace Chapel');
  await fill(chicago, 'Occasion', 'Watch night');
  await press(chicago, 'Save');
  await syncNow(chicago);

  const london = await world.openDevice({
    timezoneId: 'Europe/London',
    locale: 'de-DE',
  });
  await signIn(london, account);
  await openTab(london, 'Engagements');
  await see(london, 'December 2024');
  await shown(london, 'Tue 31 Dec 2024, 23:00 · Watch night').click();
  await see(london, /UTC-06:00/);
  await fill(london, 'Time', '23:30');
  await fill(london, 'Honorarium', '1.250');
  await see(london, 'Read as EUR 1,250.00');
  await press(london, 'Save');
  await syncNow(london);

  await syncNow(chicago);
  await openTab(chicago, 'Engagements');
  await see(chicago, 'Tue 31 Dec 2024, 11:30 PM · Watch night');
  await openTab(chicago, 'Statistics');
  await see(chicago, 'EUR 1,250.00');
  expect(
    await field(chicago, 'Year').locator('option').allTextContents(),
  ).toEqual(['All years', '2024']);
});

test('typed text is not left behind without a question', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await openTab(page, 'Engagements');
  await press(page, 'Add engagement');
  await field(page, 'Church').pressSequentially('Bethel');

  const asked = page.waitForEvent('dialog');
  await page.close({runBeforeUnload: true});
  await (await asked).dismiss();
  await press(page, 'Back');
  await press(page, 'Keep editing');
  expect(await field(page, 'Church').inputValue()).toBe('Bethel');

  await press(page, 'Back');
  await press(page, 'Discard changes');
  await see(page, 'No engagements yet');
  await control(page, 'Save').waitFor({state: 'detached'});
});
