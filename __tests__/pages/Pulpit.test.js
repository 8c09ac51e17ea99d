import {screen} from '@testing-library/react-native';
import {
  fill,
  launchApp,
  press,
  signUp,
  withRealServer,
} from '../../jest/app.js';
import {openSermon} from '../../jest/sermons.js';
import {palette} from '../../styles/palette.js';

withRealServer();

test('the pulpit works offline, hides the notes, keeps its look and ends in the log', async () => {
  const {phone} = await signUp();
  phone.setOnline(false);
  await openSermon({
    title: 'Grace Enough',
    manuscript: 'Three times',
    outline: 'The thorn',
    notes: 'Ask first',
  });
  await press('Preach');
  await screen.findByTestId('pulpit');
  expect(screen.getByText('Three times')).toHaveStyle({fontSize: 28});
  expect(phone.isKeptAwake).toBe(true);
  await screen.findByRole('button', {name: /Pause the clock at 0:0[1-9]/});
  await press(/Pause the clock/);
  await screen.findByRole('button', {name: /Start the clock/});
  await press('Reset the clock');
  expect(screen.getByTestId('pulpit.clock')).toHaveTextContent('0:00');

  await press('Larger text');
  await press('Dark page');
  await press('Show the outline');
  expect(screen.queryByText('Ask first')).not.toBeOnTheScreen();

  await launchApp();
  await press(/Grace Enough/);
  await press('Preach');
  expect(await screen.findByTestId('pulpit')).toHaveStyle({
    backgroundColor: palette.night,
  });
  expect(screen.getByText('The thorn')).toHaveStyle({fontSize: 32});

  await press('Log this preaching');
  expect(
    await screen.findByRole('button', {name: 'Sermon: Grace Enough'}),
  ).toBeOnTheScreen();
  expect(phone.isKeptAwake).toBe(false);
});

test('the clock keeps to a target, and survives Back from the log until that is saved', async () => {
  await signUp();
  await openSermon({title: 'Grace Enough', manuscript: 'Three times'});
  await press('Preach');
  await press('Target time');
  await press('5 min', 'radio');
  expect(await screen.findByText('of 5 min')).toBeOnTheScreen();
  const {now} = Date;
  const later = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => now() + 360_000);
  await screen.findByText(/^1:\d\d over$/);
  await press(/Pause the clock/);
  later.mockRestore();

  await press('Log this preaching');
  await press('Back');
  await screen.findByRole('button', {name: /Start the clock from 6:/});
  await press('Log this preaching');
  await fill('Church', 'St Anne');
  await press('Save');
  await press('Preach');
  await screen.findByRole('button', {name: /Pause the clock at 0:.*of 5 min/});
});
