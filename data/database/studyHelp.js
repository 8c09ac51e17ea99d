import {themeId} from '../../logic/contract/ids.js';
import {bookByCode} from '../../logic/scripture/index.js';
import {referenceTo} from '../../logic/scripture/reference.js';
import {spanInBook} from '../../logic/search/describeSermon.js';
import {mainParts} from '../../logic/sermons/mainPassage.js';
import {freshenSpans} from './scriptureIndex.js';
import {listed, sql} from './sql.js';

function toWanted(references) {
  const main = new Set(mainParts(references));
  return references.flatMap((reference) => {
    const span = spanInBook(reference);
    return span
      ? [[span.book, span.first, span.last, Number(main.has(reference))]]
      : [];
  });
}

const labelsOf = (spans, isMain) =>
  spans
    .filter((span) => Boolean(span[3]) === isMain)
    .map(
      ([book, first, last]) => referenceTo(bookByCode(book), first, last).label,
    );

/**
 * A page of the other sermons that share verses or themes with one. First come those
 * on its main passage, then those on another of its passages, then those that share the
 * most passages, the most themes, and the newest. Each row has what of its own it
 * shares: the passages that it is `on`, the other `passages`, and `themes`.
 */
export async function findRelatedSermons(
  db,
  {sermonId, references, themes, after, limit},
) {
  const offset = after ?? 0;
  await freshenSpans(db);
  const rows = await db.all(
    sql`WITH wanted (wanted_book, from_verse, to_verse, is_main) AS MATERIALIZED
       (SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3
        FROM json_each(${JSON.stringify(toWanted(references))})),
     shared AS (
       SELECT number, max(is_heading * (1 + is_main)) AS nearness, NULL AS theme,
         json_array(book, first_verse, last_verse, is_heading) AS span
       FROM wanted CROSS JOIN sermon_spans
       WHERE book = wanted_book AND first_verse <= to_verse AND last_verse >= from_verse AND is_linked
       GROUP BY number, book, first_verse, last_verse, is_heading
       UNION ALL
       SELECT s.number, 0, name, NULL FROM themes CROSS JOIN sermon_themes link
         CROSS JOIN sermons s ON s.id = link.sermon_id
       WHERE themes.id IN ${listed(themes.map((name) => themeId(db.ownerId, name)))}
         AND link.theme_id = themes.id AND link.deleted_at IS NULL AND themes.deleted_at IS NULL),
     page AS MATERIALIZED (
       SELECT number, group_concat(span) AS spans,
         json_group_array(theme) FILTER (WHERE theme IS NOT NULL) AS theme_names,
         row_number() OVER (ORDER BY max(nearness) DESC, count(span) DESC, count(theme) DESC,
           created_at DESC, number) AS place
       FROM shared CROSS JOIN sermon_list USING (number)
       WHERE number IS NOT (SELECT number FROM sermons WHERE id = ${sermonId ?? null})
       GROUP BY number ORDER BY place LIMIT ${limit + 1} OFFSET ${offset})
     SELECT id, title, spans, theme_names FROM page CROSS JOIN sermons AS on_page USING (number)
     ORDER BY place`,
  );
  return {
    rows: rows.slice(0, limit).map(({id, title, spans, theme_names}) => {
      const shared = JSON.parse(`[${spans ?? ''}]`);
      return {
        id,
        title,
        on: labelsOf(shared, true),
        passages: labelsOf(shared, false),
        themes: JSON.parse(theme_names).sort(),
      };
    }),
    next: rows.length > limit ? offset + limit : null,
  };
}
