import drafts from './001/drafts.js';
import files from './001/files.js';
import imports from './001/imports.js';
import records from './001/records.js';
import scripture from './001/scripture.js';
import search from './001/search.js';
import sync from './001/sync.js';
import archive from './002/archive.js';
import counting from './002/counting.js';
import shortFieldIndex from './002/search.js';

/** Entry n holds the statements that take `PRAGMA user_version` from n to n + 1. */
export const MIGRATIONS = [
  [
    ...records,
    ...sync,
    ...scripture,
    ...search,
    ...drafts,
    ...files,
    ...imports,
  ],
  [...shortFieldIndex, ...counting, ...archive],
];
