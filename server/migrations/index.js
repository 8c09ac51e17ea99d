import * as accounts from './001-accounts.js';
import * as records from './002-records.js';

/** Applied in the order of their names, which the database records. */
export const MIGRATIONS = {
  '001-accounts': accounts,
  '002-records': records,
};
