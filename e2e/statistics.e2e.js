import {
  createSermon,
  field,
  fill,
  openTab,
  press,
  see,
  signUp,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

test('acceptance check 5: Honoraria by currency', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await createSermon(page, 'Grace Enough');
  await openTab(page, 'Engagements');
  for (const [amount, currency] of [
    ['100.00', 'USD'],
    ['50.00', 'GBP'],
  ]) {
    await press(page, 'Add engagement');
    await fill(page, 'Date', `${new Date().getFullYear()}-01-01`);
    await fill(page, 'Church', 'Bethel');
    await fill(page, 'Honorarium', amount);
    await field(page, 'Currency').selectOption(currency);
    await press(page, 'Paid', 'checkbox');
    await press(page, 'Save');
    await see(page, `${currency} ${amount} · Paid`);
  }

  await openTab(page, 'Statistics');
  const year = `${new Date().getFullYear()}`;
  const honoraria = page.getByTestId('statistics.honoraria');
  await honoraria.getByText('GBP 50.00').waitFor();
  expect((await honoraria.innerText()).split('\n')).toEqual([
    'Honoraria',
    year,
    'GBP 50.00',
    'USD 100.00',
  ]);
  await page
    .getByRole('img', {name: `${year}: 0 preached, 1 written`})
    .getByText(year)
    .waitFor();
});
