import {ACCOUNT_FIELDS} from '../../logic/contract/accounts.js';
import {changePassword} from '../accounts/passwordChange.js';
import {eraseUser} from '../accounts/users.js';
import {forgetDeletedRows} from '../database/sqlite.js';
import {writeAsOwner} from '../database/writeAsOwner.js';
import {dropFiles, sweepBlobs} from '../files/looseBlobs.js';
import {objectWith, withoutNul} from '../http/validation.js';

export default async function accountRoutes(app) {
  app.patch(
    '/account',
    {
      schema: {
        summary: 'Change the display name',
        body: objectWith({
          display_name: withoutNul(ACCOUNT_FIELDS.display_name),
        }),
      },
    },
    async ({ownerId, body}) => {
      const change = {display_name: body.display_name.trim()};
      await app.db
        .updateTable('users')
        .set(change)
        .where('id', '=', ownerId)
        .execute();
      return change;
    },
  );

  app.post(
    '/account/password',
    {
      schema: {
        summary: 'Change the password and sign the other devices out',
        body: objectWith({
          current_password: ACCOUNT_FIELDS.current_password,
          password: ACCOUNT_FIELDS.password,
        }),
      },
    },
    async (request) => {
      await changePassword(app, request);
      return {};
    },
  );

  app.delete(
    '/account',
    {schema: {summary: 'Delete the account with all its rows and files'}},
    async ({ownerId, log}) => {
      await writeAsOwner(app.db, ownerId, async (trx) => {
        await dropFiles(trx, (eb) => eb('owner_id', '=', ownerId));
        await eraseUser(trx, ownerId);
      });
      // The account is gone either way, and housekeeping finishes what fails here.
      await sweepBlobs(app, app.now())
        .then(() => forgetDeletedRows(app.db))
        .catch((err) => log.error({err}, 'erasing is not finished'));
      return {};
    },
  );
}
