import * as sqlite from '@op-engineering/op-sqlite';
import {render, screen} from '@testing-library/react-native';
import App from '../../App.js';
import {createRuntime} from '../../data/createRuntime.js';
import {
  createSermon,
  press,
  quitApp,
  signUp,
  withRealServer,
} from '../../jest/app.js';

withRealServer();

test('a library that cannot be opened gives the cause, and can be tried again', async () => {
  await signUp();
  await createSermon('Grace Enough');
  await quitApp();
  jest
    .spyOn(sqlite, 'openAsync')
    .mockRejectedValueOnce(
      new Error('[op-sqlite] Failed. Original error: file is locked'),
    );

  const runtime = createRuntime();
  render(<App runtime={runtime} />);
  expect(
    await screen.findByText(/could not be read or written \(file is locked\)/),
  ).toBeOnTheScreen();
  await press('Try again');
  expect(await screen.findByText('Grace Enough')).toBeOnTheScreen();
  screen.unmount();
  await runtime.accounts.shutDown();
});
