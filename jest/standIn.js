import {AppError} from '../logic/contract/AppError.js';
import {addAccessToken, openSession} from '../server/accounts/sessions.js';
import {createUser} from '../server/accounts/users.js';
import {PASSWORD, startTestServer} from './testServer.js';
import {openMemoryStorage} from './testStorage.js';

export const STAND_IN_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'stand-in@example.org',
  display_name: 'Stand-in',
};
export const STAND_IN_TOKEN = 'stand-in-token';

async function addFixedUser({db, now, passwords}) {
  const user = await createUser(db, {
    ...STAND_IN_USER,
    displayName: STAND_IN_USER.display_name,
    passwordHash: await passwords.hash(PASSWORD),
    now: now(),
  });
  const {refresh_token} = await openSession(db, user, now());
  const session = await db
    .selectFrom('sessions')
    .select('hash')
    .executeTakeFirst();
  await addAccessToken(db, {
    token: STAND_IN_TOKEN,
    sessionHash: session.hash,
    expiresAt: Number.MAX_SAFE_INTEGER,
  });
  return refresh_token;
}

/**
 * A test server with rows in memory, bytes in `blobs.map`, and STAND_IN_USER
 * signed in with STAND_IN_TOKEN. `failWith({status, code, message, path})` fails
 * every request under `path` until `failWith(null)`.
 */
export async function startStandIn(options) {
  let failure = null;
  const server = await startTestServer({
    ...options,
    openStorage: openMemoryStorage,
    async onRequest({url}) {
      if (failure && url.startsWith(failure.path ?? '/')) {
        const {code, message, status} = failure;
        throw new AppError(code, message, {status});
      }
    },
  });
  return {
    ...server,
    headers: {authorization: `Bearer ${STAND_IN_TOKEN}`},
    refreshToken: await addFixedUser(server.app),
    failWith(nextFailure) {
      failure = nextFailure;
    },
  };
}
