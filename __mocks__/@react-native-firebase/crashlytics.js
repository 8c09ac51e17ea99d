import {currentPhone} from '../../jest/phone.js';

// Like the real one, this sends an error's message and stack just as they are.
function send(error, isFatal) {
  const {message = `Unknown Error: ${error}`, stack} = error ?? {};
  currentPhone().crashReports.push({message, stack, isFatal});
}

export const getCrashlytics = jest.fn(() => {
  global.ErrorUtils.setGlobalHandler(send);
  return {isCrashlyticsCollectionEnabled: true};
});

export const recordError = jest.fn((crashlytics, error) => send(error, false));
