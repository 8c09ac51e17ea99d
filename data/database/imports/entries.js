import {holdFiles} from '../localFiles.js';
import {readLocalValue, writeLocalValue} from '../localValues.js';
import {toSqlValue} from '../rows.js';
import {assignments, listed, raw, sql} from '../sql.js';

// An entry (see logic/import/batchEntries.js) is a row of import_entries, and its
// long `text` and `details` are a row of import_texts.
const COLUMNS =
  `number file_name is_ticked problem_code note needs_look is_aside copy_of
  is_repeat fingerprint preaching title date unclear_date passage church location themes
  series occasion folder alternatives original`.split(/\s+/);
const JSON_COLUMNS = [
  'unclear_date',
  'themes',
  'alternatives',
  'original',
  'details',
];
const DEFAULTS = {
  needs_look: false,
  is_aside: false,
  is_repeat: false,
  preaching: '',
};

const BATCH = 'import_batch';
const PAGE_SIZE = 100;
const IS_NEW = raw(
  'problem_code IS NULL AND NOT is_aside AND (copy_of IS NULL OR is_repeat)',
);

const toColumn = (name, value = DEFAULTS[name] ?? null) =>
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

/** The batch under review: its `id` and the answers so far. Null until all of it is read. */
export const readBatch = (db) => readLocalValue(db, BATCH);

export const keepBatch = (tx, batch) => writeLocalValue(tx, BATCH, batch);

/** Stores the answers of batch `id`, unless it has been imported or discarded. */
export const keepAnswers = (db, batch) =>
  db.write(async (tx) => {
    if ((await readBatch(tx))?.id === batch.id) {
      await keepBatch(tx, batch);
    }
  });

export const discardBatch = (db) =>
  db.write(async (tx) => {
    const originals = await tx.all(
      "SELECT original ->> 'storage_key' AS key FROM import_entries WHERE original IS NOT NULL",
    );
    await holdFiles(
      tx,
      originals.map(({key}) => key),
      0,
    );
    await keepBatch(tx, null);
    await tx.run('DELETE FROM import_entries');
    await tx.run('DELETE FROM import_texts');
  });

/** Adds or replaces entries. Their originals are kept for as long as they wait. */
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
      (tuples) =>
        sql`INSERT OR REPLACE INTO import_texts (number, text, details) VALUES ${tuples}`,
      entries.map(({number, text = '', details}) => [
        number,
        text,
        toColumn('details', details),
      ]),
    );
    await holdFiles(
      tx,
      entries.flatMap(({original}) => original?.storage_key ?? []),
      Number.MAX_SAFE_INTEGER,
    );
  });

export async function removeEntries(tx, numbers) {
  for (const table of ['import_entries', 'import_texts']) {
    await tx.run(
      sql`DELETE FROM ${raw(table)} WHERE number IN ${listed(numbers)}`,
    );
  }
}

async function readPage(db, after, rest) {
  const offset = after ?? 0;
  const rows = await db.all(
    sql`SELECT * FROM import_entries ${rest} LIMIT ${PAGE_SIZE} OFFSET ${offset}`,
  );
  return {
    rows: rows.map(fromRow),
    next: rows.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

/** One page `{rows, next}` of the sermons: those that need a look first, and copies last. */
export const listEntries = (db, after) =>
  readPage(
    db,
    after,
    sql`WHERE problem_code IS NULL ORDER BY NOT (${IS_NEW}), NOT needs_look, number`,
  );

/** The same for the files that could not be read. */
export const listFailures = (db, after) =>
  readPage(db, after, sql`WHERE problem_code IS NOT NULL ORDER BY number`);

/** What sortOutRepeats needs of every entry that has a text. */
export async function listTexts(db) {
  const rows = await db.all(
    `SELECT number, file_name, fingerprint, preaching, date, unclear_date, church, location
     FROM import_entries WHERE fingerprint IS NOT NULL ORDER BY is_aside, number`,
  );
  return rows.map(fromRow);
}

/** Stores sortOutRepeats's answer. Where it is news, a copy is unticked and anything else is ticked. */
export const saveRepeats = (tx, marks) =>
  tx.run(
    sql`UPDATE import_entries SET copy_of = mark.copy_of, is_repeat = mark.is_repeat,
       is_ticked = CASE WHEN (mark.copy_of IS NULL OR mark.is_repeat) = (import_entries.copy_of IS NULL OR import_entries.is_repeat)
         THEN is_ticked ELSE NOT is_aside AND (mark.copy_of IS NULL OR mark.is_repeat) END
     FROM (SELECT value ->> 'number' AS number, value ->> 'copy_of' AS copy_of,
         value ->> 'is_repeat' AS is_repeat FROM json_each(${JSON.stringify(marks)})) mark
     WHERE import_entries.number = mark.number
       AND (import_entries.copy_of IS NOT mark.copy_of OR import_entries.is_repeat <> mark.is_repeat)`,
  );

/** The batch's counts, its `dateQuestions` (one for each way of writing a date) and its `folders`. */
export async function summariseEntries(db) {
  const isDated = raw('is_ticked AND COALESCE(date, unclear_date) IS NOT NULL');
  const counts = await db.get(
    sql`SELECT COUNT(*) AS total, COUNT(problem_code) AS failed,
       COUNT(copy_of) FILTER (WHERE NOT is_repeat) AS copies,
       COUNT(*) FILTER (WHERE is_aside AND copy_of IS NULL) AS asides,
       COUNT(*) FILTER (WHERE needs_look AND ${IS_NEW}) AS needLook,
       COUNT(*) FILTER (WHERE ${IS_NEW} AND NOT is_ticked) AS untickedNew,
       COUNT(*) FILTER (WHERE is_ticked) AS ticked,
       COUNT(*) FILTER (WHERE is_ticked AND is_repeat) AS repeats,
       COUNT(*) FILTER (WHERE is_ticked AND is_repeat AND church IS NULL) AS repeatsWithNoChurch,
       COUNT(*) FILTER (WHERE is_ticked AND NOT is_repeat)
         + COUNT(DISTINCT fingerprint) FILTER (WHERE is_ticked AND is_repeat AND copy_of <> ''
           AND fingerprint NOT IN (SELECT fingerprint FROM import_entries WHERE is_ticked AND NOT is_repeat))
         AS sermons,
       COUNT(*) FILTER (WHERE problem_code = 'encoding_unknown') AS undecoded,
       COUNT(*) FILTER (WHERE ${isDated}) AS dated,
       COUNT(church) FILTER (WHERE ${isDated}) AS ownChurches
     FROM import_entries`,
  );
  const questions = await db.all(
    `SELECT unclear_date, MAX(length(unclear_date ->> 'readings') * 10000 - number), COUNT(*) AS count
     FROM import_entries WHERE is_ticked AND unclear_date IS NOT NULL
     GROUP BY unclear_date ->> 'pattern'`,
  );
  return {
    ...counts,
    dateQuestions: questions.map(({unclear_date, count}) => ({
      ...JSON.parse(unclear_date),
      count,
    })),
    folders: await db.all(
      `SELECT folder AS name, COUNT(*) AS count FROM import_entries
       WHERE is_ticked AND NOT is_repeat AND folder IS NOT NULL AND series IS NULL
       GROUP BY folder ORDER BY MIN(number)`,
    ),
  };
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
    sql`SELECT * FROM import_entries JOIN import_texts USING (number)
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

/** Changes one entry. `changesFor` is given the entry as it is stored, without its text. */
export const changeEntry = (db, number, changesFor) =>
  db.write(async (tx) => {
    const where = sql`WHERE number = ${number}`;
    const entry = await tx.get(
      sql`SELECT e.*, details FROM import_entries e JOIN import_texts USING (number) ${where}`,
    );
    const changes = changesFor(fromRow(entry));
    const set = (names) =>
      assignments(names, (name) => toColumn(name, changes[name]));
    await tx.run(
      sql`UPDATE import_entries SET ${set(COLUMNS.filter((name) => name in changes))} ${where}`,
    );
    if (changes.details) {
      await tx.run(sql`UPDATE import_texts SET ${set(['details'])} ${where}`);
    }
  });

/** Ticks every new sermon and repeat, or unticks them all. */
export const tickAll = (db, isTicked) =>
  db.write((tx) =>
    tx.run(
      sql`UPDATE import_entries SET is_ticked = ${toSqlValue(isTicked)} AND ${IS_NEW}`,
    ),
  );
