import {AppError} from '../../logic/contract/AppError.js';
import {writeAsOwner} from '../database/writeAsOwner.js';
import {limitGuesses} from './rateLimits.js';
import {findUser} from './users.js';

// Not a 401, which would tell the app that its token has expired.
const wrongPassword = () =>
  new AppError('wrong_password', 'That is not your current password.', {
    status: 403,
  });

/** Sets the password, uses up every reset link and signs out every device but `keptSession`'s. */
export async function storePassword(trx, ownerId, passwordHash, keptSession) {
  await trx
    .updateTable('users')
    .set({password_hash: passwordHash})
    .where('id', '=', ownerId)
    .execute();
  await trx
    .deleteFrom('reset_tokens')
    .where('owner_id', '=', ownerId)
    .execute();
  await trx
    .deleteFrom('sessions')
    .where('owner_id', '=', ownerId)
    .where('hash', '<>', keptSession ?? '')
    .execute();
}

export async function changePassword(app, {ownerId, sessionHash, ip, body}) {
  const {db, passwords} = app;
  const password_hash = (await findUser(db, {id: ownerId}))?.password_hash;
  const isRight = await limitGuesses(app, {target: password_hash, ip}, () =>
    passwords.matches(body.current_password, password_hash),
  );
  if (!isRight) {
    throw wrongPassword();
  }
  const newHash = await passwords.hash(body.password);
  await writeAsOwner(db, ownerId, async (trx) => {
    // A reset may have come in while the hashes were worked out.
    if (!(await findUser(trx, {id: ownerId, password_hash}))) {
      throw wrongPassword();
    }
    await storePassword(trx, ownerId, newHash, sessionHash);
  });
}
