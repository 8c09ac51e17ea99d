import {isLiveSermon} from './liveSermons.js';
import {
  byExportedList,
  FIELD_NAMES,
  LONG_FIELDS,
  traitsOf,
} from '../../logic/contract/tables.js';
import {LIST_ORDER} from '../../logic/sermons/mainPassage.js';
import {hasBegun} from './preached.js';
import {selectRows} from './rows.js';
import {listed, raw, sql} from './sql.js';

const BYTES_A_PAGE = 1_000_000;
const BYTES_BESIDE_TEXT = 2000;

// octet_length reads a row's header and none of its text.
const bytesOf = (fields) =>
  fields.map((field) => `octet_length(${field})`).join(' + ');

/** Each page's row numbers as a JSON list: a few bytes a row, and none of its text. */
async function planPages(db, {table, order, where = sql`TRUE`, sized}) {
  const pages = await db.all(
    sql`SELECT json_group_array(place) AS places FROM (
       SELECT rowid AS place, SUM(${raw(bytesOf(sized))} + ${BYTES_BESIDE_TEXT})
         OVER (ORDER BY ${raw(order)} ROWS UNBOUNDED PRECEDING) / ${raw(BYTES_A_PAGE)} AS page
       FROM ${raw(table)} WHERE deleted_at IS NULL AND ${where})
     GROUP BY page ORDER BY page`,
  );
  return pages.map(({places}) => places);
}

const inOrderOf = (order) => (one, other) => {
  const column = order.find((name) => one[name] !== other[name]);
  return one[column] < other[column] ? -1 : 1;
};

/** A part is left out with the row that it belongs to. */
function plainSource(table) {
  const [parent, field] = traitsOf(table).partOf ?? [];
  return {
    table,
    where:
      parent &&
      sql`${raw(field)} IN (SELECT id FROM ${raw(parent)} WHERE deleted_at IS NULL)`,
    sized: FIELD_NAMES[table].map((name) => `ifnull(${name}, '')`),
    order: ['id'],
  };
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

async function withSermonParts(db, sermons) {
  const ofThese = sql`deleted_at IS NULL AND sermon_id IN ${listed(sermons.map(({id}) => id))}`;
  const childrenIn = (table, order) =>
    selectRows(db, table, sql`WHERE ${ofThese} ORDER BY ${raw(order)}, id`);
  const parts = await Promise.all([
    childrenIn('scripture_refs', LIST_ORDER),
    childrenIn('attachments', 'created_at'),
    db.all(
      sql`SELECT sermon_id, name FROM sermon_themes link
       JOIN themes t ON t.id = theme_id AND t.deleted_at IS NULL
       WHERE link.${ofThese} ORDER BY name COLLATE NOCASE`,
    ),
    // The offset comes from the row that has the max.
    db.all(
      sql`SELECT sermon_id, count(*) AS times, max(starts_at) AS starts_at, utc_offset_minutes
       FROM engagements
       WHERE ${ofThese} AND ${hasBegun(db)} GROUP BY sermon_id`,
    ),
  ]);
  const [references, attachments, themes, preached] = parts.map(bySermon);
  return sermons.map((sermon) => {
    const [last = null] = preached(sermon.id);
    return Object.assign(sermon, {
      themes: themes(sermon.id).map(({name}) => name),
      references: references(sermon.id),
      attachments: attachments(sermon.id),
      timesPreached: last?.times ?? 0,
      lastPreached: last,
    });
  });
}

/** A link to a deleted sermon is left out with the sermon. */
async function withLiveSermon(db, engagements) {
  const sermons = await db.all(
    sql`SELECT id, title FROM sermons
     WHERE deleted_at IS NULL AND id IN ${listed(engagements.map(({sermon_id}) => sermon_id))}`,
  );
  const titles = new Map(sermons.map(({id, title}) => [id, title]));
  return engagements.map((engagement) =>
    Object.assign(engagement, {
      sermon_id: titles.has(engagement.sermon_id) ? engagement.sermon_id : null,
      sermon_title: titles.get(engagement.sermon_id) ?? null,
    }),
  );
}

const SOURCES = {
  sermons: {
    table: 'sermons',
    order: ['created_at', 'id'],
    sized: LONG_FIELDS,
    complete: withSermonParts,
  },
  engagements: {
    table: 'engagements',
    order: ['starts_at', 'id'],
    sized: ['notes'],
    complete: withLiveSermon,
  },
  themes: {table: 'themes', sized: ['name'], order: ['name', 'id']},
  earlier_versions: {
    table: 'sermon_versions',
    where: isLiveSermon('sermon_id'),
    sized: LONG_FIELDS,
    order: ['id'],
  },
  ...byExportedList(plainSource),
};

/**
 * Hands `onPage` every live row of `kind`, a list of the JSON export,
 * about a megabyte at a time. Each page is its own read, so the
 * app can save and sync while a long export runs.
 */
export async function eachExportPage(db, kind, onPage) {
  const source = SOURCES[kind];
  const {table, order, complete} = source;
  for (const places of await planPages(db, source)) {
    const rows = await db.read(async (reader) => {
      const page = await selectRows(
        reader,
        table,
        sql`NOT INDEXED WHERE deleted_at IS NULL AND rowid IN ${listed(JSON.parse(places))}`,
      );
      // SQLite would copy every manuscript to sort them.
      page.sort(inOrderOf(order));
      return complete ? complete(reader, page) : page;
    });
    if (rows.length) {
      await onPage(rows);
    }
  }
}

export async function readExportedProfile(db) {
  const rest = sql`WHERE deleted_at IS NULL ORDER BY updated_at DESC`;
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
        `SELECT ${longest(LONG_FIELDS)} FROM sermons
         WHERE deleted_at IS NULL`,
      )),
      ...(await reader.get(
        `SELECT MAX(bytes) AS scripture FROM (
           SELECT SUM(octet_length(label) + 2) AS bytes FROM scripture_refs
           WHERE deleted_at IS NULL GROUP BY sermon_id)`,
      )),
    },
    engagements: await reader.get(
      `SELECT ${longest(['notes'])} FROM engagements NOT INDEXED WHERE deleted_at IS NULL`,
    ),
  }));
