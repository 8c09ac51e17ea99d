import {configure} from '@testing-library/react-native';
import {discardPhones} from './phone.js';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Tests wait on real SQLite and a real server, on machines that may be busy.
configure({asyncUtilTimeout: 20_000});

function silence(level, pattern) {
  const print = console[level];
  console[level] = (message, ...rest) =>
    pattern.test(message) || print(message, ...rest);
}
// Sync and indexing update screens at times of their own, which act() cannot wrap.
silence('error', /not wrapped in act|not configured to support act/);
// The stack navigator's own use.
silence('warn', /InteractionManager has been deprecated/);

afterAll(discardPhones);
