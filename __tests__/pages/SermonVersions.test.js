import {screen} from '@testing-library/react-native';
import {
  createSermon,
  fill,
  launchApp,
  press,
  signIn,
  signUp,
  syncNow,
  withRealServer,
} from '../../jest/app.js';

withRealServer();

async function retitleOffline(phone, title) {
  phone.setOnline(false);
  await launchApp(phone);
  await press(/Grace Enough/);
  await press('Edit');
  await fill('Title', title);
  await press('Save');
  await screen.findByRole('button', {name: 'Preach'});
}

async function comeOnline(phone) {
  phone.setOnline(true);
  await launchApp(phone);
  await syncNow();
}

test('acceptance check 12: conflict, and the replaced text can be read and restored', async () => {
  const {phone: tablet, account} = await signUp({phoneName: 'Study tablet'});
  await createSermon('Grace Enough');
  await syncNow();
  const phone = await signIn(account);

  await retitleOffline(tablet, 'Grace Abounding');
  await retitleOffline(phone, 'Grace Sufficient');
  await comeOnline(phone);
  await comeOnline(tablet);
  expect(await screen.findByText('Grace Sufficient')).toBeOnTheScreen();
  await comeOnline(phone);
  await press(/Grace Sufficient/);

  await press('Review earlier versions');
  await press(/Grace Abounding.*Study tablet/);
  expect(await screen.findByText('Sufficient')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
  expect(screen.getByText('Abounding')).toBeOnTheScreen();
  expect(screen.getByText('Grace Sufficient Abounding')).toBeOnTheScreen();
  await press('Restore this version');
  await screen.findByText(/the same as the sermon/);
  await press('Close');
  expect(
    await screen.findByRole('button', {name: /Grace Sufficient/}),
  ).toBeOnTheScreen();
  await syncNow();

  await comeOnline(tablet);
  expect(await screen.findByText('Grace Abounding')).toBeOnTheScreen();
});
