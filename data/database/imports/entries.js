import {readLocalValue, writeLocalValue} from '../localValues.js';
import {toSqlValue} from '../rows.js';
import {assignments, listed, raw, sql} from '../sql.js';

const BATCH = 'import_batch';
const PAGE_SIZE = 100;
const SHOWN = `number, file_name, is_ticked, problem_code, note, copy_of, title, date,
  unclear_date, passage, church, location`;
const COLUMNS = `${SHOWN}, fingerprint, details`.split(/,\s+/);
const JSON_COLUMNS = ['unclear_date', 'details'];

const toColumn = (name, value = null) =>
  value && JSON_COLUMNS.includes(name)
    ? JSON.stringify(value)
    : toSqlValue(value);

function fromRow(row) {
  for (const name of JSON_COLUMNS) {
    row[name] &&= JSON.parse(row[name]);
  }
  row.is_ticked = Boolean(row.is_ticked);
  return row;
}

/** The batch under review, `{id, dateOrder, church, location}`. Null until all of it is read. */
export const readBatch = (db) => readLocalValue(db, BATCH);

export const keepBatch = (tx, batch) => writeLocalValue(tx, BATCH, batch);

export const discardBatch = (db) =>
  db.write(async (tx) => {
    await keepBatch(tx, null);
    await tx.run('DELETE FROM import_entries');
    await tx.run('DELETE FROM import_texts');
  });

/** Adds or replaces entries, each with its `text` if it has one. */
export const stageEntries = (db, entries) =>
  db.write(async (tx) => {
    await tx.runForRows(
      (tuples) =>
        sql`INSERT OR REPLACE INTO import_entries (${raw(COLUMNS)}) VALUES ${tuples}`,
      entries.map((entry) =>
        COLUMNS.map((name) => toColumn(name, entry[name])),
      ),
    );
    await tx.runForRows(
      (tuples) => sql`INSERT OR REPLACE INTO import_texts VALUES ${tuples}`,
      entries.map(({number, text = ''}) => [number, text]),
    );
  });

export async function removeEntries(tx, numbers) {
  for (const table of ['import_entries', 'import_texts']) {
    await tx.run(
      sql`DELETE FROM ${raw(table)} WHERE number IN ${listed(numbers)}`,
    );
  }
}

/** One page `{rows, next}` of the review list: failures first and copies last. */
export async function listEntries(db, after) {
  const offset = after ?? 0;
  const rows = await db.all(
    sql`SELECT ${raw(SHOWN)} FROM import_entries
     ORDER BY problem_code IS NULL, copy_of IS NOT NULL, number LIMIT ${PAGE_SIZE} OFFSET ${offset}`,
  );
  return {
    rows: rows.map(fromRow),
    next: rows.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

/** The batch's counts, with one date of uncertain order to ask about. */
export async function summariseEntries(db) {
  const summary = await db.get(
    `SELECT COUNT(*) AS total, COUNT(problem_code) AS failed, COUNT(copy_of) AS copies,
       COUNT(*) FILTER (WHERE is_ticked) AS ticked,
       COUNT(*) FILTER (WHERE problem_code = 'encoding_unknown') AS undecoded,
       COUNT(*) FILTER (WHERE is_ticked AND COALESCE(date, unclear_date) IS NOT NULL) AS dated,
       COUNT(unclear_date) FILTER (WHERE is_ticked) AS unclear,
       (SELECT unclear_date FROM import_entries WHERE is_ticked AND unclear_date IS NOT NULL
        ORDER BY length(unclear_date ->> 'readings') DESC, number LIMIT 1) AS unclearDate
     FROM import_entries`,
  );
  return {...summary, unclearDate: JSON.parse(summary.unclearDate)};
}

const WANTED = {
  ticked: 'is_ticked',
  undecoded: "problem_code = 'encoding_unknown'",
};

/**
 * The next whole entries that are 'ticked' or 'undecoded', with their `text`: as
 * many as fit in `most` (`{count, length}`), and at least one.
 */
export async function nextEntries(db, kind, {after = -1, most}) {
  const rows = await db.all(
    sql`SELECT e.*, x.text FROM import_entries e JOIN import_texts x USING (number)
     WHERE number IN (
       SELECT number FROM (
         SELECT number, SUM(size) OVER (ORDER BY number) - size AS earlier FROM (
           SELECT number, octet_length(text) AS size
           FROM import_entries JOIN import_texts USING (number)
           WHERE number > ${after} AND ${raw(WANTED[kind])} ORDER BY number LIMIT ${most.count}))
       WHERE earlier < ${most.length})
     ORDER BY number`,
  );
  return rows.map(fromRow);
}

/** Changes one entry. `changesFor` is given the entry as it is stored. */
export const changeEntry = (db, number, changesFor) =>
  db.write(async (tx) => {
    const changes = changesFor(
      fromRow(
        await tx.get(
          sql`SELECT * FROM import_entries WHERE number = ${number}`,
        ),
      ),
    );
    const names = COLUMNS.filter((name) => name in changes);
    await tx.run(
      sql`UPDATE import_entries SET ${assignments(names, (name) => toColumn(name, changes[name]))} WHERE number = ${number}`,
    );
  });

/** Ticks every sermon that is not a copy, or unticks them all. */
export const tickAll = (db, isTicked) =>
  db.write((tx) =>
    tx.run(
      sql`UPDATE import_entries
       SET is_ticked = ${toSqlValue(isTicked)} AND problem_code IS NULL AND copy_of IS NULL`,
    ),
  );
