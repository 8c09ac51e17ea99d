import {AppError} from '../../logic/contract/AppError.js';
import {writeAsOwner} from '../database/writeAsOwner.js';
import {storePassword} from './passwordChange.js';
import {digest, newSecret} from './secrets.js';
import {findUser} from './users.js';

const RESET_TOKEN_MS = 60 * 60 * 1000;

const linkExpired = () =>
  new AppError(
    'link_expired',
    'This link has expired or has been used. Ask for a new one in the app.',
    {status: 410},
  );

/** A new single-use token, or null if nobody has that e-mail address. */
export async function createResetToken(db, email, now) {
  const user = await findUser(db, {email});
  if (!user) {
    return null;
  }
  const token = newSecret();
  await db
    .insertInto('reset_tokens')
    .values({
      hash: digest(token),
      owner_id: user.id,
      expires_at: now + RESET_TOKEN_MS,
    })
    .execute();
  return token;
}

/** The id of the account that a live token is for. Throws for any other token. */
export async function checkResetToken(db, token, now) {
  const reset = await db
    .selectFrom('reset_tokens')
    .select('owner_id')
    .where('hash', '=', digest(token))
    .where('expires_at', '>', now)
    .executeTakeFirstOrThrow(linkExpired);
  return reset.owner_id;
}

/** Sets the password, uses up every reset link and signs every device out. */
export async function resetPassword({db, now, passwords}, {token, password}) {
  const ownerId = await checkResetToken(db, token, now());
  const passwordHash = await passwords.hash(password);
  await writeAsOwner(db, ownerId, async (trx) => {
    await checkResetToken(trx, token, now());
    await storePassword(trx, ownerId, passwordHash);
  });
}
