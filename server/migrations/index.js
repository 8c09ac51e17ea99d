import * as accounts from './001-accounts.js';

/** Applied in the order of their names, which the database records. */
export const MIGRATIONS = {
  '001-accounts': accounts,
};
