import local from './002/local.js';
import records from './002/records.js';
import search from './002/search.js';
import drafts from './003/drafts.js';
import engagements from './003/engagements.js';
import scripture from './003/scripture.js';
import imports from './003/imports.js';
import merges from './003/merges.js';
import rankedSearch from './003/search.js';
import sync from './003/sync.js';

/** Entry n holds the statements that take `PRAGMA user_version` from n to n + 1. */
export const MIGRATIONS = [
  // The first version that was released is 2.
  [],
  [...records, ...search, ...local],
  [
    ...sync,
    ...rankedSearch,
    ...scripture,
    ...imports,
    ...merges,
    ...engagements,
    ...drafts,
  ],
];
