import {listed, raw, sql} from '../sql.js';

const LIVE_REFERENCES =
  'FROM scripture_refs WHERE sermon_id = s.id AND deleted_at IS NULL';
const COULD_BE_MAIN = `AND (is_primary OR position = (SELECT min(position) ${LIVE_REFERENCES}))`;

const byPosition = (one, other) =>
  one.position - other.position || (one.id < other.id ? -1 : 1);

/**
 * Sermons without their long text, each with its `themes`, `references` and
 * `engagements`, by number. `onlyMainPassage` leaves most other references out.
 */
export async function readBriefs(db, numbers, {onlyMainPassage} = {}) {
  const rows = await db.all(
    sql`SELECT number, id, status, created_at, title, summary, series, occasion, default_location,
      (SELECT json_group_array(DISTINCT name) FROM sermon_themes link
        JOIN themes theme ON theme.id = link.theme_id AND theme.deleted_at IS NULL
        WHERE link.sermon_id = s.id AND link.deleted_at IS NULL) AS themes,
      (SELECT json_group_array(json_object('id', id, 'updated_at', updated_at,
          'book_code', book_code, 'chapter', chapter, 'verse_start', verse_start,
          'verse_end', verse_end, 'chapter_end', chapter_end, 'label', label,
          'is_primary', is_primary, 'position', position))
        ${raw(LIVE_REFERENCES)} ${raw(onlyMainPassage ? COULD_BE_MAIN : '')}) AS "references",
      (SELECT json_group_array(json_object('starts_at', starts_at,
          'utc_offset_minutes', utc_offset_minutes, 'church', church,
          'location', location, 'occasion', occasion))
        FROM engagements WHERE sermon_id = s.id AND deleted_at IS NULL) AS engagements
     FROM sermons s WHERE number IN ${listed(numbers)}`,
  );
  for (const row of rows) {
    row.themes = JSON.parse(row.themes).sort();
    row.references = JSON.parse(row.references).sort(byPosition);
    row.engagements = JSON.parse(row.engagements);
  }
  return new Map(rows.map((row) => [row.number, row]));
}
