import {raw, sql} from './sql.js';

// Deleting a sermon leaves its references, themes and engagements as they are, and a
// pull can bring them before it. So whatever counts them checks the sermon.

/** A condition that the sermon with this id has arrived and is not deleted. */
export const isLiveSermon = (id) =>
  sql`EXISTS (SELECT 1 FROM sermons
    WHERE id = ${raw(id)} AND deleted_at IS NULL)`;

export const LIVE_SERMON_IDS = sql`SELECT id FROM sermons WHERE deleted_at IS NULL`;

/**
 * Selects the ids in `some` that are not in `others`. When both are read in the order
 * of an index, SQLite merges them in one pass; the LIMIT stops it dropping that order.
 */
export const idsExcept = (some, others) =>
  sql`${some} EXCEPT ${others} ORDER BY 1 LIMIT -1`;

/**
 * Selects the few sermons that `table` links to but that are not live. For a whole
 * table, NOT IN these is quicker than isLiveSermon for each row.
 */
export const goneSermonsOf = (table) =>
  idsExcept(
    sql`SELECT sermon_id FROM ${raw(table)} WHERE sermon_id IS NOT NULL`,
    LIVE_SERMON_IDS,
  );
