import {SLUG} from '../../logic/contract/tables.js';
import {isoTime} from '../../logic/contract/times.js';
import {mainPassage} from '../../logic/sermons/mainPassage.js';
import {inBatches, recordsOf} from './ledger.js';
import {findSlugOwner} from './slugs.js';

const SLUG_PATTERN = new RegExp(SLUG.pattern);
const SERMONS_PER_READ = 50;

const readChanges = async (query) =>
  (await query.select('change_json').execute()).map(({change_json}) =>
    JSON.parse(change_json),
  );

const localDate = ({starts_at, utc_offset_minutes}) =>
  isoTime(Date.parse(starts_at) + utc_offset_minutes * 60_000).slice(0, 10);

async function readSermons(records, ids, now) {
  const sermons = await readChanges(
    records
      .where('row_id', 'in', ids)
      .where('table_name', '=', 'sermons')
      .where('is_public', 'is not', null),
  );
  const parts = await readChanges(
    records
      .where('sermon_id', 'in', ids)
      .where('table_name', 'in', ['scripture_refs', 'engagements']),
  );
  return sermons.map(({row: {id, title, summary}}) => {
    const liveRows = (name) =>
      parts
        .filter(
          ({table, row}) =>
            table === name && row.sermon_id === id && !row.deleted_at,
        )
        .map(({row}) => row);
    const references = liveRows('scripture_refs').sort(
      (a, b) => a.position - b.position,
    );
    const dates = liveRows('engagements')
      .filter(({starts_at}) => Date.parse(starts_at) <= now)
      .map(localDate);
    return {
      title,
      summary,
      passage: mainPassage(references)?.label ?? null,
      last_preached: dates.sort().at(-1) ?? null,
    };
  });
}

const latestFirst = (a, b) =>
  (b.last_preached ?? '').localeCompare(a.last_preached ?? '') ||
  a.title.localeCompare(b.title);

/** All that a visitor may see of the profile at `slug`, or null if it is off or missing. */
export async function readPublishedProfile(db, slug, now) {
  const ownerId = SLUG_PATTERN.test(slug) && (await findSlugOwner(db, slug));
  if (!ownerId) {
    return null;
  }
  const records = recordsOf(db, ownerId);
  const published = records.where('is_public', 'is not', null);
  const [profile] = await readChanges(
    published
      .where('row_id', '=', ownerId)
      .where('table_name', '=', 'public_profiles'),
  );
  if (profile?.row.slug !== slug) {
    return null;
  }
  const listed = await published
    .select('row_id')
    .where('table_name', '=', 'sermons')
    .execute();
  const sermons = [];
  for (const ids of inBatches(
    listed.map(({row_id}) => row_id),
    SERMONS_PER_READ,
  )) {
    sermons.push(...(await readSermons(records, ids, now)));
  }
  const {display_name, bio, role, photo_key} = profile.row;
  return {
    owner_id: ownerId,
    display_name,
    bio,
    role,
    photo_key,
    sermons: sermons.sort(latestFirst),
  };
}
