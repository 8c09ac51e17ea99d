import * as accounts from './001-accounts.js';
import * as records from './002-records.js';
import * as published from './003-published.js';
import * as fields from './004-fields.js';
import * as quota from './005-quota.js';

/** Applied in the order of their names, which the database records. */
export const MIGRATIONS = {
  '001-accounts': accounts,
  '002-records': records,
  '003-published': published,
  '004-fields': fields,
  '005-quota': quota,
};
