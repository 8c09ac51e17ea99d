import {eraseUser} from '../accounts/users.js';
import {forgetDeletedRows} from '../database/sqlite.js';
import {writeAsOwner} from '../database/writeAsOwner.js';
import {dropFiles, sweepBlobs} from '../files/looseBlobs.js';

export default async function accountRoutes(app) {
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
