import {saveRows} from './edits.js';
import {sql} from './sql.js';

/** The sermons that have a version to review, latest first. A deleted one hides work that its delete never saw. */
export const listUnreviewedSermons = (db) =>
  db.all(
    `SELECT sermons.id, sermons.title, sermons.deleted_at IS NOT NULL AS is_deleted
     FROM sermon_versions AS version CROSS JOIN sermons ON sermons.id = version.sermon_id
     WHERE NOT version.is_reviewed AND version.deleted_at IS NULL
     GROUP BY version.sermon_id ORDER BY max(version.updated_at) DESC`,
  );

export const markAllReviewed = (db, sermonId) =>
  db.write(async (tx) => {
    const versions = await tx.all(
      sql`SELECT id FROM sermon_versions WHERE sermon_id = ${sermonId} AND NOT is_reviewed`,
    );
    await saveRows(
      tx,
      'sermon_versions',
      versions.map(({id}) => ({id, is_reviewed: true})),
    );
  });
