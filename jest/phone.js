import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {PhoneRequest} from './PhoneRequest.js';

// The mocks in __mocks__/ keep all of their state in the current phone. It is
// held globally, so that it outlives jest.resetModules() as a phone outlives a launch.
const shelf = (globalThis.testPhones ??= {all: [], current: null, fetch});

/** Node's own fetch, which works whatever the current phone's signal. */
export const directFetch = shelf.fetch;

export const currentPhone = () => shelf.current ?? createPhone();

export function switchPhone(phone) {
  shelf.current = phone;
}

/** A new, empty phone, which becomes the current one. */
export function createPhone({serverUrl = '', name = 'Test phone'} = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'sermon-phone-'));
  for (const part of ['documents', 'caches']) {
    mkdirSync(join(folder, part));
  }
  const phone = {
    folder,
    name,
    serverUrl,
    locale: {decimalSeparator: '.', currency: 'USD', uses24HourClock: false},
    keychain: new Map(),
    asyncStorage: new Map(),
    databases: new Set(),
    isDiskFull: false,
    isOnline: true,
    networkListeners: new Set(),
    setOnline(isOnline) {
      phone.isOnline = isOnline;
      phone.networkListeners.forEach((tell) => tell());
    },
    /** What the next document picker returns: `{name, content}` files, or none to cancel. */
    willPickDocuments: (...files) => phone.documentAnswers.push(files),
    /** What the next photo picker returns: `{name, content}`, `{errorCode}`, or nothing to cancel. */
    willPickImage: (image) => phone.imageAnswers.push(image),
    documentAnswers: [],
    imageAnswers: [],
    /** Each use of the share sheet: `{title, message, files: [{name, text}]}`. */
    shared: [],
    /** Each file opened in another app: `{name, mime, bytes}`. */
    viewed: [],
    clipboard: '',
    isKeptAwake: false,
    /** Set while background sync is scheduled: gives the app a turn and waits for its end. */
    runBackgroundFetch: null,
    runHeadlessTask: null,
    crashReports: [],
  };
  shelf.all.push(phone);
  switchPhone(phone);
  return phone;
}

/** Closes and deletes every phone. */
export function discardPhones() {
  for (const phone of shelf.all.splice(0)) {
    phone.databases.forEach((database) => database.closeAsync());
    rmSync(phone.folder, {recursive: true, force: true});
  }
  shelf.current = null;
}

globalThis.fetch = async (url, options) => {
  if (shelf.current?.isOnline === false) {
    throw new TypeError('Network request failed');
  }
  return directFetch(url, options);
};
globalThis.XMLHttpRequest = PhoneRequest;

jest.mock('../data/device/serverAddress.js', () => ({
  get BUILT_IN_SERVER_URL() {
    return globalThis.testPhones.current?.serverUrl ?? '';
  },
  CAN_CHANGE_SERVER: true,
  ALLOWS_PLAIN_HTTP: true,
}));

/** All that a phone has written to its files and its settings, as text. */
export const storedBytes = (phone) =>
  readdirSync(phone.folder, {recursive: true, withFileTypes: true})
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'latin1'))
    .join() + [...phone.asyncStorage.values()].join();
