// A refresh token is `owner.secret.generation.signature`. Each refresh hands out
// the next generation, and a generation stops working once a later one has been
// used. So a lost answer signs nobody out, and nor does a restored backup, which
// only remembers an earlier generation.
import {createHmac} from 'node:crypto';
import {AppError} from '../../logic/contract/AppError.js';
import {accountDeleted, writeAsOwner} from '../database/writeAsOwner.js';
import {digest, newSecret} from './secrets.js';
import {findUser, wasDeleted} from './users.js';

const ACCESS_TOKEN_MS = 60 * 60 * 1000;
const IDLE_SESSION_MS = 365 * 24 * 60 * 60 * 1000;
const ACCOUNT_ID = /^[\da-f-]{36}$/;

export const signInNeeded = () =>
  new AppError('unauthorized', 'Sign in to continue.', {status: 401});

function refreshToken(session, secret, generation) {
  const text = `${session.owner_id}.${secret}.${generation}`;
  const signer = createHmac('sha256', session.signing_key).update(text);
  return `${text}.${signer.digest('base64url')}`;
}

async function readRefreshToken(db, token) {
  const [ownerId, secret = '', number] = token.split('.');
  const generation = Number(number);
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('hash', '=', digest(secret))
    .executeTakeFirst();
  const isGenuine =
    session &&
    digest(refreshToken(session, secret, generation)) === digest(token);
  return {ownerId, secret, generation, session: isGenuine ? session : null};
}

export const addAccessToken = (db, {token, sessionHash, expiresAt}) =>
  db
    .insertInto('access_tokens')
    .values({
      hash: digest(token),
      session_hash: sessionHash,
      expires_at: expiresAt,
    })
    .execute();

async function issueTokens(trx, {session, secret, generation, now}) {
  const token = newSecret();
  await addAccessToken(trx, {
    token,
    sessionHash: session.hash,
    expiresAt: now + ACCESS_TOKEN_MS,
  });
  return {
    user: await findUser(trx, {id: session.owner_id}),
    access_token: token,
    refresh_token: refreshToken(session, secret, generation),
  };
}

/** Signs a device in, unless the password has changed since `user` was read. */
export const openSession = (db, user, now) =>
  writeAsOwner(db, user.id, async (trx) => {
    const {id, password_hash} = user;
    if (!(await findUser(trx, {id, password_hash}))) {
      throw signInNeeded();
    }
    const secret = newSecret();
    const session = {
      hash: digest(secret),
      owner_id: id,
      signing_key: newSecret(),
      generation: 0,
      expires_at: now + IDLE_SESSION_MS,
    };
    await trx.insertInto('sessions').values(session).execute();
    return issueTokens(trx, {session, secret, generation: 0, now});
  });

/**
 * Why a token has no session, since a device erases, locks or keeps open its
 * library by the answer. Only an account's own devices are ever told its id.
 */
async function explainRefusal(db, ownerId) {
  if (await wasDeleted(db, ownerId)) {
    return accountDeleted();
  }
  if (!ACCOUNT_ID.test(ownerId) || (await findUser(db, {id: ownerId}))) {
    return signInNeeded();
  }
  return new AppError(
    'account_unknown',
    'The server no longer knows this account.',
    {status: 401},
  );
}

export async function renewSession(db, token, now) {
  const {ownerId, secret, generation, session} = await readRefreshToken(
    db,
    token,
  );
  if (!session) {
    throw await explainRefusal(db, ownerId);
  }
  return writeAsOwner(db, ownerId, async (trx) => {
    const {numUpdatedRows} = await trx
      .updateTable('sessions')
      .set({generation, expires_at: now + IDLE_SESSION_MS})
      .where('hash', '=', session.hash)
      .where('generation', '<=', generation)
      .where('expires_at', '>', now)
      .executeTakeFirst();
    if (!numUpdatedRows) {
      throw signInNeeded();
    }
    return issueTokens(trx, {session, secret, generation: generation + 1, now});
  }).catch(async (error) => {
    // A restore at this very moment also takes the user away, and deletes nobody.
    throw error.status === 401 ? await explainRefusal(db, ownerId) : error;
  });
}

export async function closeSession(db, token) {
  const {session} = await readRefreshToken(db, token);
  if (session) {
    await db.deleteFrom('sessions').where('hash', '=', session.hash).execute();
  }
}

/** The `{owner_id, session_hash}` of a live access token, or undefined. */
export const findTokenSession = (db, token, now) =>
  db
    .selectFrom('access_tokens')
    .innerJoin('sessions', 'sessions.hash', 'session_hash')
    .select(['owner_id', 'session_hash'])
    .where('access_tokens.hash', '=', digest(token))
    .where('access_tokens.expires_at', '>', now)
    .executeTakeFirst();
