import {needsFolding, textForm} from '../../../logic/search/searchForms.js';
import {listed, raw, sql} from '../sql.js';
import {sermonOfText, sermonOfTextSql, textSql} from './longTexts.js';

const MOST_TEXTS = 1000;

// The LIMIT keeps SQLite from merging this subquery, and so reading a text twice.
const listedTexts = (
  ids,
) => sql`SELECT value AS text_id, ${raw(textSql('value'))} AS body
  FROM json_each(${JSON.stringify(ids)}) CROSS JOIN sermons ON number = ${raw(sermonOfTextSql('value'))} LIMIT -1`;

/** The last edited texts, to about `mostBytes` but never part of a sermon's. */
async function takeStaleTexts(tx, mostBytes) {
  const stale = await tx.all(
    `SELECT text_id, size FROM stale_texts
     ORDER BY updated_at DESC, text_id DESC LIMIT ${MOST_TEXTS}`,
  );
  const ids = [];
  let bytes = 0;
  let sermon;
  for (const {text_id, size} of stale) {
    if (bytes >= mostBytes && sermonOfText(text_id) !== sermon) {
      break;
    }
    ids.push(text_id);
    bytes += size;
    sermon = sermonOfText(text_id);
  }
  // FTS5 writes a new segment whenever the ids stop rising.
  return ids.sort((one, other) => one - other);
}

/** Indexes about `mostBytes` of stale text. Most of it never leaves SQLite. */
export async function indexTexts(tx, mostBytes) {
  const ids = await takeStaleTexts(tx, mostBytes);
  if (!ids.length) {
    return;
  }
  await tx.run(sql`DELETE FROM sermon_text WHERE rowid IN ${listed(ids)}`);
  const beyondAscii = await tx.all(
    sql`SELECT text_id, body FROM (${listedTexts(ids)}) WHERE length(body) < octet_length(body)`,
  );
  const folded = new Map(
    beyondAscii
      .filter(({body}) => needsFolding(body))
      .map(({text_id, body}) => [text_id, textForm(body)]),
  );
  await tx.run(
    sql`INSERT INTO sermon_text (rowid, body)
     SELECT text_id, body FROM (${listedTexts(ids.filter((id) => !folded.has(id)))}) WHERE octet_length(body) > 0`,
  );
  await tx.runForRows(
    (tuples) => sql`INSERT INTO sermon_text (rowid, body) VALUES ${tuples}`,
    [...folded],
  );
  await tx.run(sql`DELETE FROM stale_texts WHERE text_id IN ${listed(ids)}`);
}
