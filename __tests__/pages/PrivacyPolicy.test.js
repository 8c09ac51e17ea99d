import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  launchNewPhone,
  openTab,
  press,
  signUp,
  withRealServer,
} from '../../jest/app.js';
import {directFetch} from '../../jest/phone.js';

const server = withRealServer();
beforeEach(() => Linking.openURL.mockReset().mockResolvedValue());

test("Settings opens the policy of the account's server", async () => {
  await signUp();
  await openTab('Settings');
  await press('Privacy policy');

  expect(Linking.openURL.mock.calls).toEqual([[`${server().url}/privacy`]]);
  const page = await directFetch(Linking.openURL.mock.calls[0][0]);
  expect(await page.text()).toContain('What this server keeps');
});

test('Welcome has the link too, and gives its address if no browser opens', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await launchNewPhone();
  await press('Privacy policy');

  expect(
    await screen.findByText(/The policy is at http.+\/privacy$/),
  ).toBeTruthy();
});
