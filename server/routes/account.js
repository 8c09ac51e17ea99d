import {ACCOUNT_FIELDS} from '../../logic/contract/accounts.js';
import {closeAccount, eraseAccount} from '../accounts/eraseAccounts.js';
import {changePassword} from '../accounts/passwordChange.js';
import {forgetDeletedRows} from '../database/sqlite.js';
import {sweepBlobs} from '../files/looseBlobs.js';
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
      await closeAccount(app.db, ownerId);
      // The account is gone either way, and housekeeping finishes what fails here.
      await eraseAccount(app.db, ownerId)
        .then(() => sweepBlobs(app, app.now()))
        .then(() => forgetDeletedRows(app.db))
        .catch((err) => log.error({err}, 'erasing is not finished'));
      return {};
    },
  );
}
