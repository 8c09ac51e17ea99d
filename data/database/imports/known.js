import {titleKey} from '../../../logic/import/twins.js';
import {LIST_ORDER} from '../../../logic/sermons/mainPassage.js';
import {selectRows} from '../rows.js';
import {listed, raw, sql} from '../sql.js';

// What an import must know of the library, to add nothing twice.

export const listLiveEngagements = (db) =>
  selectRows(db, 'engagements', sql`WHERE deleted_at IS NULL`);

/** What `planLog` takes as its `library`. Of two sermons with one title, the newer is last. */
export const readKnown = (db) =>
  db.read(async (reader) => {
    const [sermons, engagements, gone] = await Promise.all([
      reader.all(
        'SELECT id, title, series FROM sermons WHERE +deleted_at IS NULL ORDER BY +created_at',
      ),
      listLiveEngagements(reader),
      reader.all(
        `SELECT id FROM sermons WHERE +deleted_at IS NOT NULL
         UNION ALL SELECT id FROM engagements WHERE deleted_at IS NOT NULL
         UNION ALL SELECT id FROM purged_rows WHERE table_name IN ('sermons', 'engagements')`,
      ),
    ]);
    return {
      sermons,
      sermonsById: new Map(sermons.map((sermon) => [sermon.id, sermon])),
      engagements,
      liveIds: new Set(engagements.map(({id}) => id)),
      goneIds: gone.map(({id}) => id),
    };
  });

/** A Map from each of these sermons' ids to its `{references, themes}`, with only their labels and names. */
export async function readLabels(db, ids) {
  const rows = await db.all(
    sql`SELECT value AS id,
       (SELECT json_group_array(json_object('label', label)) FROM scripture_refs
        WHERE sermon_id = wanted.value AND deleted_at IS NULL) AS refs,
       (SELECT json_group_array(name) FROM themes WHERE id IN (SELECT theme_id FROM sermon_themes
        WHERE sermon_id = wanted.value AND deleted_at IS NULL)) AS themes
     FROM ${listed(ids)} wanted`,
  );
  return new Map(
    rows.map(({id, refs, themes}) => [
      id,
      {references: JSON.parse(refs), themes: JSON.parse(themes)},
    ]),
  );
}

/**
 * Makes `claim(sermon)`, which gives the id of a sermon with the same title that waits for
 * its manuscript, as a log leaves one. One on a book that `sermon` never cites is another sermon.
 */
export async function sermonsAwaitingText(db) {
  const rows = await db.all(
    sql`SELECT id, title, (SELECT book_code FROM scripture_refs WHERE sermon_id = s.id
         AND deleted_at IS NULL ORDER BY is_primary DESC, ${raw(LIST_ORDER)}) AS book
       FROM sermons s WHERE deleted_at IS NULL AND id IN
         (SELECT id FROM sermons WHERE created_at > '' AND octet_length(manuscript) = 0)`,
  );
  const waiting = new Map();
  for (const row of rows) {
    const key = titleKey(row.title);
    waiting.set(key, [...(waiting.get(key) ?? []), row]);
  }
  return function claim({title, manuscript, references}) {
    const named = (manuscript && waiting.get(titleKey(title))) || [];
    const index = named.findIndex(
      ({book}) =>
        !book ||
        !references.length ||
        references.some(({book_code}) => book_code === book),
    );
    return index < 0 ? undefined : named.splice(index, 1)[0].id;
  };
}
