import {selectEngagements} from './engagements.js';
import {LISTED, selectRows} from './rows.js';
import {isLiveSermon} from './scriptureIndex.js';

const BYTES_A_PAGE = 1_000_000;
const BYTES_BESIDE_TEXT = 2000;

/** The sermon fields that can outgrow a spreadsheet's cell. */
const LONG_FIELDS = ['outline', 'notes', 'manuscript'];

// octet_length reads a row's header and none of its text.
const bytesOf = (fields) =>
  fields.map((field) => `octet_length(${field})`).join(' + ');

/** Each page's row numbers as a JSON list: a few bytes a row, and none of its text. */
const planPages = (db, {table, order, where = 'TRUE', sized}) =>
  db.all(
    `SELECT json_group_array(place) AS places FROM (
       SELECT rowid AS place, SUM(${bytesOf(sized)} + ${BYTES_BESIDE_TEXT})
         OVER (ORDER BY ${order} ROWS UNBOUNDED PRECEDING) / ${BYTES_A_PAGE} AS page
       FROM ${table} NOT INDEXED WHERE deleted_at IS NULL AND ${where})
     GROUP BY page ORDER BY page`,
  );

/**
 * Hands `onPage` every live row, about a megabyte at a time. Each page is its own
 * read, so the app can save and sync while a long export runs.
 */
async function eachPage(db, source, onPage) {
  const {table, order, complete} = source;
  const rest = `NOT INDEXED WHERE deleted_at IS NULL AND rowid IN ${LISTED} ORDER BY ${order}`;
  for (const {places} of await planPages(db, source)) {
    const rows = await db.read(async (reader) => {
      const page = await selectRows(reader, table, rest, [places]);
      const ids = JSON.stringify(page.map(({id}) => id));
      return complete ? complete(reader, page, ids) : page;
    });
    if (rows.length) {
      await onPage(rows);
    }
  }
}

function bySermon(rows) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row.sermon_id)) {
      groups.set(row.sermon_id, []);
    }
    groups.get(row.sermon_id).push(row);
  }
  return (sermonId) => groups.get(sermonId) ?? [];
}

async function withSermonParts(db, sermons, ids) {
  const childrenIn = async (table, order) =>
    bySermon(
      await selectRows(
        db,
        table,
        `WHERE deleted_at IS NULL AND sermon_id IN ${LISTED} ORDER BY ${order}, id`,
        [ids],
      ),
    );
  const references = await childrenIn('scripture_refs', 'position');
  const attachments = await childrenIn('attachments', 'created_at');
  const themes = bySermon(
    await db.all(
      `SELECT link.sermon_id, t.name FROM sermon_themes link
       JOIN themes t ON t.id = link.theme_id AND t.deleted_at IS NULL
       WHERE link.deleted_at IS NULL AND link.sermon_id IN ${LISTED}
       ORDER BY t.name COLLATE NOCASE`,
      [ids],
    ),
  );
  const engagements = bySermon(
    await selectEngagements(
      db,
      `e.sermon_id IN ${LISTED} ORDER BY e.starts_at DESC`,
      [ids],
    ),
  );
  return sermons.map((sermon) => ({
    ...sermon,
    themes: themes(sermon.id).map(({name}) => name),
    references: references(sermon.id),
    attachments: attachments(sermon.id),
    preachings: engagements(sermon.id).filter(({is_past}) => is_past),
  }));
}

/** A link to a deleted sermon is left out with the sermon. */
async function withLiveSermon(db, engagements, ids) {
  const listed = await selectEngagements(db, `e.id IN ${LISTED}`, [ids]);
  const links = new Map(listed.map((row) => [row.id, row]));
  return engagements.map((engagement) => {
    const {sermon_id, sermon_title} = links.get(engagement.id);
    return {...engagement, sermon_id, sermon_title};
  });
}

const SOURCES = {
  sermons: {
    table: 'sermons',
    order: 'created_at, id',
    sized: LONG_FIELDS,
    complete: withSermonParts,
  },
  engagements: {
    table: 'engagements',
    order: 'starts_at, id',
    sized: ['notes'],
    complete: withLiveSermon,
  },
  themes: {table: 'themes', sized: ['name'], order: 'id'},
  earlier_versions: {
    table: 'sermon_versions',
    where: isLiveSermon('sermon_id'),
    sized: LONG_FIELDS,
    order: 'id',
  },
};

/** `kind` is sermons, engagements, themes or earlier_versions. */
export const eachExportPage = (db, kind, onPage) =>
  eachPage(db, SOURCES[kind], onPage);

export async function readExportedProfile(db) {
  const rest = 'WHERE deleted_at IS NULL ORDER BY updated_at DESC';
  return (await selectRows(db, 'public_profiles', rest))[0] ?? null;
}

export const countExported = (db) =>
  db.get(
    `SELECT (SELECT COUNT(*) FROM sermons WHERE deleted_at IS NULL) AS sermons,
       (SELECT COUNT(*) FROM engagements WHERE deleted_at IS NULL) AS engagements`,
  );

const longest = (fields) =>
  fields.map((field) => `MAX(octet_length(${field})) AS ${field}`);

/** For each column that can grow long, a length that none of its texts exceeds. */
export const measureLongColumns = (db) =>
  db.read(async (reader) => ({
    sermons: {
      ...(await reader.get(
        `SELECT ${longest(LONG_FIELDS)} FROM sermons WHERE deleted_at IS NULL`,
      )),
      ...(await reader.get(
        `SELECT MAX(bytes) AS scripture FROM (
           SELECT SUM(octet_length(label) + 2) AS bytes FROM scripture_refs
           WHERE deleted_at IS NULL GROUP BY sermon_id)`,
      )),
    },
    engagements: await reader.get(
      `SELECT ${longest(['notes'])} FROM engagements WHERE deleted_at IS NULL`,
    ),
  }));
