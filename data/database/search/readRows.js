import {explainMatch, explainText} from '../../../logic/search/explainMatch.js';
import {inListOrder, mainPassage} from '../../../logic/sermons/mainPassage.js';
import {hasBegunBy, shownStatus} from '../../../logic/sermons/status.js';
import {nowText} from '../preached.js';
import {listed, sql} from '../sql.js';

/** Sermons without their long text, each with its `themes`, `references` and `engagements`. */
export async function readBriefs(db, numbers) {
  const rows = await db.all(
    sql`SELECT number, s.id, status, created_at, title, summary, series, occasion, default_location,
      (SELECT json_group_array(DISTINCT name) FROM sermon_themes link
        JOIN themes theme ON theme.id = link.theme_id AND theme.deleted_at IS NULL
        WHERE link.sermon_id = s.id AND link.deleted_at IS NULL) AS themes,
      (SELECT json_group_array(json_object('id', id, 'updated_at', updated_at,
          'book_code', book_code, 'chapter', chapter, 'verse_start', verse_start,
          'verse_end', verse_end, 'chapter_end', chapter_end, 'label', label,
          'is_primary', is_primary, 'position', position))
        FROM scripture_refs WHERE sermon_id = s.id AND deleted_at IS NULL) AS "references",
      (SELECT json_group_array(json_object('starts_at', starts_at,
          'utc_offset_minutes', utc_offset_minutes, 'church', church,
          'location', location, 'occasion', occasion) ORDER BY starts_at)
        FROM engagements WHERE sermon_id = s.id AND deleted_at IS NULL) AS engagements
     FROM json_each(${JSON.stringify(numbers)}) CROSS JOIN sermons s ON number = value`,
  );
  return rows.map((row) => ({
    ...row,
    themes: JSON.parse(row.themes).sort(),
    references: JSON.parse(row.references).sort(inListOrder),
    engagements: JSON.parse(row.engagements),
  }));
}

// In rising order, or FTS5 would write a new segment for each.
export const readTexts = (db, numbers) =>
  db.all(
    sql`SELECT number, manuscript, outline, notes FROM sermons
     WHERE number IN ${listed(numbers)} ORDER BY number`,
  );

function toRow(sermon, terms, now) {
  const past = sermon.engagements.filter((each) => hasBegunBy(now, each));
  return {
    id: sermon.id,
    title: sermon.title,
    status: shownStatus(sermon.status, past.length),
    passage: mainPassage(sermon.references)?.label ?? null,
    themes: sermon.themes,
    series: sermon.series,
    occasion: sermon.occasion,
    created_at: sermon.created_at,
    timesPreached: past.length,
    lastPreached: past[past.length - 1] ?? null,
    nextBooking: sermon.engagements[past.length] ?? null,
    match: terms.length ? explainMatch(sermon, terms, past.length > 0) : null,
  };
}

/** The rows that a list shows for these sermons, each saying why it matched. */
export async function readRows(db, numbers, terms) {
  const now = nowText(db);
  const rows = new Map(
    (await readBriefs(db, numbers)).map((sermon) => [
      sermon.number,
      toRow(sermon, terms, now),
    ]),
  );
  const inText = numbers.filter((each) => rows.get(each).match?.inText.length);
  for (const texts of inText.length ? await readTexts(db, inText) : []) {
    const {match} = rows.get(texts.number);
    const reason = explainText(texts, match.inText[0], terms);
    if (reason) {
      match.reasons.push(reason);
    }
  }
  return [...rows.values()];
}
