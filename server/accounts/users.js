import {randomUUID} from 'node:crypto';
import {AppError} from '../../logic/contract/AppError.js';
import {digest} from './secrets.js';

export const foldEmail = (email) => email.trim().normalize('NFC').toLowerCase();

export const findUser = (db, match) =>
  db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.and(match))
    .executeTakeFirst();

export async function createUser(
  db,
  {id = randomUUID(), email, displayName, passwordHash, now},
) {
  const user = await db
    .insertInto('users')
    .values({
      id,
      email: foldEmail(email),
      display_name: displayName.trim(),
      password_hash: passwordHash,
      created_at: new Date(now).toISOString(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) {
    throw new AppError(
      'email_taken',
      'There is already an account with that e-mail.',
      {status: 409},
    );
  }
  return user;
}

export const wasDeleted = async (db, ownerId) =>
  Boolean(
    await db
      .selectFrom('deleted_accounts')
      .select('hash')
      .where('hash', '=', digest(ownerId))
      .executeTakeFirst(),
  );
