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
  expect(await field(london, 'Time zone').inputValue()).toBe('-360');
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

describe('a booking made in Chicago for an hour that has come in Tokyo', () => {
  async function bookAndFly() {
    const [date, time] = new Date(Date.now() + 8 * 3_600_000)
      .toISOString()
      .slice(0, 16)
      .split('T');
    const chicago = await world.openDevice({timezoneId: 'America/Chicago'});
    const account = await signUp(chicago);
    await createSermon(chicago, 'Grace Enough');
    await shown(chicago, 'Grace Enough').click();
    await press(chicago, 'Add engagement');
    await fill(chicago, 'Date', date);
    await fill(chicago, 'Time', time);
    await fill(chicago, 'Church', 'Union Church');
    await fill(chicago, 'Honorarium', '100');
    await press(chicago, 'Save');
    await syncNow(chicago);
    const tokyo = await world.openDevice({timezoneId: 'Asia/Tokyo'});
    await signIn(tokyo, account);
    await shown(tokyo, 'Grace Enough').click();
    await see(tokyo, 'Draft');
    return {tokyo, time};
  }

  async function saveAsPreached(page, time) {
    expect(await field(page, 'Time').inputValue()).toBe(time);
    await press(page, 'Save');
    await see(page, 'Preached once');
    await openTab(page, 'Engagements');
    await see(page, 'Only what I am owed');
    expect(await shown(page, 'Upcoming').count()).toBe(0);
  }

  test('is preached and owed once it is logged', async () => {
    const {tokyo, time} = await bookAndFly();
    await press(tokyo, 'Preach');
    await press(tokyo, 'Log this preaching');
    await press(tokyo, 'Open Union Church');
    await see(tokyo, 'Read as USD 100.00');
    await saveAsPreached(tokyo, time);
  });

  test('is preached and owed once its time zone is corrected', async () => {
    const {tokyo, time} = await bookAndFly();
    await press(tokyo, /Unpaid, Union Church/);
    await field(tokyo, 'Time zone').selectOption('Same as this device');
    await saveAsPreached(tokyo, time);
  });
});
