import {createPasswords} from '../server/accounts/passwords.js';
import {buildApp} from '../server/app.js';
import {readSettings} from '../server/settings.js';
import {openTestDatabase} from './testStorage.js';

export const PASSWORD = 'correct horse battery';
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
 * other options replace parts of `buildApp`. With `listen`, `url` is a real
 * loopback address; without it, use `transport` or `app.inject`.
 */
export async function startTestServer({env, listen, ...parts} = {}) {
  const database = await openTestDatabase();
  const {db} = database;
  const resetLinks = [];
  const app = await buildApp({
    settings: readSettings({
      LOG_LEVEL: 'silent',
      AUTH_RATE_LIMIT: '0',
      PUBLIC_URL: listen ? '' : IN_PROCESS_URL,
      ...env,
    }),
    db,
    passwords: cheapPasswords,
    sendResetLink: async (mail) => resetLinks.push(mail),
    ...parts,
  });
  let accounts = 0;

  return {
    app,
    db,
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
    async close() {
      await app.close();
      await database.close();
    },
  };
}
