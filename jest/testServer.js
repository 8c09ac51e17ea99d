import {createPasswords} from '../server/accounts/passwords.js';
import {buildApp} from '../server/app.js';
import {copyBack, copyOut} from '../server/backup/copyStorage.js';
import {tidyUp} from '../server/housekeeping.js';
import {readSettings} from '../server/settings.js';
import {PASSWORD} from './httpClient.js';
import {openMemoryStorage, openTestStorage} from './testStorage.js';

export {PASSWORD};
const IN_PROCESS_URL = 'http://localhost';
const cheapPasswords = createPasswords({memoryCost: 8, timeCost: 1});

/** The part of `fetch` that the app uses, answered in this process. */
const transportTo =
  (app) =>
  async (url, {method = 'GET', headers, body} = {}) => {
    const {statusCode, body: text} = await app.inject({
      url,
      method,
      headers,
      body,
    });
    return {ok: statusCode < 300, status: statusCode, text: async () => text};
  };

/**
 * The real server in this process, with empty storage. `env` adds settings, and
 * `onRequest` a hook; other options replace parts of `buildApp`.
 * With `listen`, `url` is a real
 * loopback address; without it, use `transport` or `app.inject`.
 */
export async function startTestServer({
  env,
  listen,
  onRequest,
  openStorage = openTestStorage,
  ...parts
} = {}) {
  const storage = await openStorage();
  const {db, blobs} = storage;
  const resetLinks = [];
  const app = await buildApp({
    settings: readSettings({
      LOG_LEVEL: 'silent',
      AUTH_RATE_LIMIT: '0',
      PUBLIC_URL: listen ? '' : IN_PROCESS_URL,
      ...env,
    }),
    db,
    blobs,
    passwords: cheapPasswords,
    sendResetLink: async (mail) => resetLinks.push(mail),
    ...parts,
  });
  if (onRequest) {
    app.addHook('onRequest', onRequest);
  }
  let accounts = 0;

  return {
    app,
    db,
    blobs,
    resetLinks,
    url: listen
      ? await app.listen({host: '127.0.0.1', port: 0})
      : IN_PROCESS_URL,
    transport: transportTo(app),
    /** Gives `{user, access_token, refresh_token, headers}`. */
    async signUp(email = `pastor${(accounts += 1)}@example.org`) {
      const answer = await app.inject({
        method: 'POST',
        url: '/auth/signup',
        body: {email, password: PASSWORD, display_name: 'Pastor'},
      });
      const account = answer.json();
      if (!account.user) {
        throw new Error(account.message);
      }
      return {
        ...account,
        headers: {authorization: `Bearer ${account.access_token}`},
      };
    },
    /** Runs the hourly housekeeping, with its purge, at the server's `now`. */
    tidyUp: () => tidyUp(storage, app.now()),
    /** Takes a backup, and gives the function that restores it once. */
    async backUp() {
      const backup = await openMemoryStorage();
      await copyOut(storage, backup);
      return () => copyBack(backup, storage, app.now()).finally(backup.close);
    },
    async close() {
      await app.close();
      await storage.close();
    },
  };
}
