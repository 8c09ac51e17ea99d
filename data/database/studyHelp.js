import {themeId} from '../../logic/contract/ids.js';
import {referenceSpan} from '../../logic/scripture/index.js';
import {withLabel} from '../../logic/scripture/reference.js';
import {touchingWanted} from './scriptureIndex.js';
import {listed, raw, sql} from './sql.js';

// Within a book, a verse is chapter * 1000 + verse.
const FIRST_VERSE = 'chapter * 1000 + coalesce(verse_start, 1)';
const LAST_VERSE = `coalesce(chapter_end, chapter) * 1000 +
  coalesce(verse_end, iif(coalesce(chapter_end, chapter) = chapter, verse_start, NULL), 999)`;

function toWanted(reference) {
  const span = referenceSpan(reference);
  return span ? [[reference.book_code, span.first % 1e6, span.last % 1e6]] : [];
}

const toPassage = ([book_code, chapter, verse_start, verse_end, chapter_end]) =>
  withLabel({book_code, chapter, verse_start, verse_end, chapter_end}).label;

/**
 * A page of the other sermons that share verses or themes with one: those that
 * share the most passages come first, then the most themes, then the newest.
 * Each row has the `passages` and `themes` of its own that it shares.
 */
export async function findRelatedSermons(
  db,
  {sermonId, references, themes, after, limit},
) {
  const offset = after ?? 0;
  const rows = await db.all(
    sql`WITH wanted (book, first_verse, last_verse, first_chapter, last_chapter) AS MATERIALIZED
       (SELECT value ->> 0, value ->> 1, value ->> 2, (value ->> 1) / 1000, (value ->> 2) / 1000
        FROM json_each(${JSON.stringify(references.flatMap(toWanted))})),
     shared AS (
       SELECT DISTINCT sermon_id, NULL AS theme,
         json_array(book_code, chapter, verse_start, verse_end, chapter_end) AS passage
       FROM (${touchingWanted('sermon_id, book_code, chapter, verse_start, verse_end, chapter_end, first_verse, last_verse')})
       WHERE ${raw(FIRST_VERSE)} <= last_verse AND ${raw(LAST_VERSE)} >= first_verse
       UNION ALL
       SELECT sermon_id, name, NULL FROM themes CROSS JOIN sermon_themes link
       WHERE themes.id IN ${listed(themes.map((name) => themeId(db.ownerId, name)))} AND link.theme_id = themes.id AND link.deleted_at IS NULL
         AND themes.deleted_at IS NULL)
     SELECT s.id, s.title, passages, theme_names FROM
       (SELECT sermon_id, count(passage) AS passage_count, count(theme) AS theme_count,
          group_concat(passage) AS passages,
          json_group_array(theme) FILTER (WHERE theme IS NOT NULL) AS theme_names
        FROM shared GROUP BY sermon_id)
       CROSS JOIN sermons s
     WHERE s.id = sermon_id AND s.deleted_at IS NULL AND s.id IS NOT ${sermonId ?? null}
     ORDER BY passage_count DESC, theme_count DESC, s.created_at DESC, s.id
     LIMIT ${limit + 1} OFFSET ${offset}`,
  );
  return {
    rows: rows.slice(0, limit).map(({id, title, passages, theme_names}) => ({
      id,
      title,
      passages: JSON.parse(`[${passages ?? ''}]`).map(toPassage),
      themes: JSON.parse(theme_names).sort(),
    })),
    next: rows.length > limit ? offset + limit : null,
  };
}
