import {SLUG} from '../../logic/contract/tables.js';
import {recordsOf} from './ledger.js';
import {findSlugOwner} from './slugs.js';

const SLUG_PATTERN = new RegExp(SLUG.pattern);

/** The row of the profile at `slug`, or null if it is off or missing. Its id is its owner's. */
export async function readPublishedProfile(db, slug) {
  const ownerId = SLUG_PATTERN.test(slug) && (await findSlugOwner(db, slug));
  const record =
    ownerId &&
    (await recordsOf(db, ownerId)
      .select('change_json')
      .where('row_id', '=', ownerId)
      .where('table_name', '=', 'public_profiles')
      .executeTakeFirst());
  const row = record && JSON.parse(record.change_json).row;
  return row?.slug === slug && row.enabled && !row.deleted_at ? row : null;
}
