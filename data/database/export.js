import {SERMON_TEXT_FIELDS} from '../../logic/contract/tables.js';
import {selectEngagements} from './engagements.js';
import {LISTED, selectRows} from './rows.js';
import {isLiveSermon} from './scriptureIndex.js';

const MOST_ROWS_A_PAGE = 200;
const MOST_BYTES_A_PAGE = 1_000_000;

/** The sermon fields that can outgrow a spreadsheet's cell. */
const LONG_FIELDS = ['outline', 'notes', 'manuscript'];

// octet_length reads a row's header and none of its text.
const bytesOf = (fields) =>
  fields.map((field) => `coalesce(octet_length(${field}), 0)`).join(' + ');

function fitPage(sizes) {
  let bytes = 0;
  const overflow = sizes.findIndex(
    (row) => (bytes += row.bytes) > MOST_BYTES_A_PAGE,
  );
  return overflow < 0 ? sizes : sizes.slice(0, overflow + 1);
}

/**
 * Hands `onPage` every live row, about a megabyte at a time. Each page is its own
 * read, so the app can save and sync while a long export runs.
 */
async function eachPage(db, source, onPage) {
  const {table, order = 'id', where = 'TRUE', sized, read} = source;
  let after = {place: '', id: ''};
  for (;;) {
    const rows = await db.read(async (reader) => {
      const page = fitPage(
        await reader.all(
          `SELECT id, ${order} AS place, ${bytesOf(sized)} AS bytes FROM ${table}
           WHERE deleted_at IS NULL AND ${where} AND (${order}, id) > (?, ?)
           ORDER BY ${order}, id LIMIT ${MOST_ROWS_A_PAGE}`,
          [after.place, after.id],
        ),
      );
      after = page[page.length - 1];
      const ids = JSON.stringify(page.map(({id}) => id));
      const rest = `WHERE id IN ${LISTED} ORDER BY ${order}, id`;
      return (
        after && read(reader, await selectRows(reader, table, rest, [ids]), ids)
      );
    });
    if (!rows) {
      return;
    }
    await onPage(rows);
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

const asRead = (_db, rows) => rows;

const SOURCES = {
  sermons: {
    table: 'sermons',
    order: 'created_at',
    sized: LONG_FIELDS,
    read: withSermonParts,
  },
  engagements: {
    table: 'engagements',
    order: 'starts_at',
    sized: ['notes'],
    read: withLiveSermon,
  },
  themes: {table: 'themes', sized: ['name'], read: asRead},
  earlier_versions: {
    table: 'sermon_versions',
    where: isLiveSermon('sermon_id'),
    sized: Object.keys(SERMON_TEXT_FIELDS),
    read: asRead,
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
