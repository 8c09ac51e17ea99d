import {createPhone} from '../../../jest/phone.js';
import {AppError} from '../../../logic/contract/AppError.js';

const MARKER = 'Zerubbabel';
let phone;
let onCrash;

function launch({isLinked, prepare = () => {}}) {
  jest.resetModules();
  const {TurboModuleRegistry} = require('react-native');
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(isLinked ? {} : null);
  const firebase = require('@react-native-firebase/crashlytics');
  prepare(firebase);
  const reports = require('../../../data/device/crashReports.js');
  reports.startCrashReports();
  return {...reports, firebase};
}

function thrownBy(action) {
  try {
    action();
  } catch (error) {
    return error;
  }
}

beforeEach(() => {
  phone = createPhone();
  onCrash = null;
  global.ErrorUtils = {
    getGlobalHandler: () => onCrash,
    setGlobalHandler: (handler) => (onCrash = handler),
  };
});

test('no manuscript text reaches a report, however the error came to hold it', () => {
  const {reportError} = launch({isLinked: true});
  const rewritten = new Error(`first\n    at ${MARKER} (John:3:16)`);
  expect(rewritten.stack).toContain(MARKER);
  rewritten.message = 'changed since';
  const errors = [
    thrownBy(() => JSON.parse(`${MARKER} preached`)),
    new Error(`Notes:\n    at ${MARKER} (John:3:16)\nmore`),
    rewritten,
    new Error('failed', {cause: new Error(MARKER)}),
    Object.assign(new Error('failed'), {
      code: `${MARKER} said`,
      name: `${MARKER} too`,
      status: MARKER,
    }),
    {message: MARKER, stack: MARKER, manuscript: MARKER},
    MARKER,
    null,
  ];
  errors.forEach((error) => {
    reportError(error, 'sync');
    onCrash(error, true);
  });
  expect(phone.crashReports).toHaveLength(2 * errors.length);
  expect(JSON.stringify(phone.crashReports)).not.toContain(MARKER);
});

test('a report says where, what kind and at which line', () => {
  const {reportError} = launch({isLinked: true});
  reportError(new AppError('unavailable', MARKER, {status: 503}), 'sync');
  const onHermes = new TypeError(MARKER);
  onHermes.stack = `TypeError: ${MARKER}\n    at save (address at index.android.bundle:1:2041)\n    at map (native)`;
  onCrash(onHermes, true);
  expect(phone.crashReports).toEqual([
    {
      message: 'sync: unavailable: 503',
      stack: expect.stringContaining('crashReports.test.js'),
      isFatal: false,
    },
    {
      message: 'uncaught',
      stack:
        'TypeError: uncaught\n    at save (address at index.android.bundle:1:2041)\n    at map (native)',
      isFatal: true,
    },
  ]);
});

test('Firebase is never started when it is not linked', () => {
  const {reportError, firebase} = launch({isLinked: false});
  reportError(new Error('failed'), 'sync');
  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
  expect([phone.crashReports, onCrash]).toEqual([[], null]);
});

test.each(['getCrashlytics', 'recordError'])(
  'the app carries on when %s throws',
  (call) => {
    const fail = () => {
      throw new Error("No Firebase App '[DEFAULT]' has been created");
    };
    const {reportError} = launch({
      isLinked: true,
      prepare: (firebase) => firebase[call].mockImplementation(fail),
    });
    expect(() => reportError(new Error('failed'), 'sync')).not.toThrow();
  },
);
