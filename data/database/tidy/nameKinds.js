// How each kind of name is listed, renamed and deleted. A listed name is
// `{name, town?, count, sermons?, engagements?}`.
import {themeId, themeLinkId} from '../../../logic/contract/ids.js';
import {facetKey} from '../../../logic/search/foldText.js';
import {asPlace} from '../../../logic/tidy/names.js';
import {findChurch, listChurchVisits, spelledAs} from '../churches.js';
import {joinPieces, listed, raw, sql} from '../sql.js';
import {countThemes} from '../themes.js';

const fromAToZ = (names) =>
  names
    .map((named) => [facetKey(named.name), named])
    .sort(([one], [other]) => (one < other ? -1 : 1))
    .map(([, named]) => named);

/** Links these sermons to a theme that exists. */
export const linkTheme = (editor, theme_id, sermonIds) =>
  editor.put(
    'sermon_themes',
    sermonIds.map((sermon_id) => ({
      id: themeLinkId(sermon_id, theme_id),
      sermon_id,
      theme_id,
    })),
  );

// Deleted sermons' links go too, or restoring one would bring the theme back.
async function removeTheme(editor, {name}) {
  const id = themeId(editor.tx.ownerId, name);
  await editor.remove('sermon_themes', sql`theme_id = ${id}`);
  await editor.remove('themes', sql`id = ${id}`);
}

const theme = {
  list: async (db) =>
    fromAToZ(
      (await countThemes(db)).map((row) => ({...row, count: row.sermons})),
    ),
  remove: removeTheme,
  async rename(editor, from, to) {
    const {tx} = editor;
    const [oldId, id] = [from, to].map(({name}) => themeId(tx.ownerId, name));
    await editor.put('themes', [{id}], {name: to.name});
    if (id !== oldId) {
      const links = await tx.all(
        sql`SELECT sermon_id FROM sermon_themes WHERE theme_id = ${oldId} AND deleted_at IS NULL`,
      );
      // A link that is there already is written again, to outlast an earlier merge the other way.
      await linkTheme(
        editor,
        id,
        links.map(({sermon_id}) => sermon_id),
      );
      await removeTheme(editor, from);
    }
  },
};

/** A name that is plain text in the `field` of these tables' rows. */
function textKind(field, tables) {
  const column = raw(field);
  const counts = tables.map(
    (table) =>
      sql`SELECT ${table} AS source, ${column} AS name, count(*) AS count FROM ${raw(table)}
       WHERE deleted_at IS NULL AND ${column} IS NOT NULL GROUP BY ${column}`,
  );
  const listSpellings = (db) =>
    db.all(sql`${joinPieces(counts, ' UNION ALL ')} ORDER BY count DESC, name`);

  async function replace(editor, from, name) {
    const spellings = (await listSpellings(editor.tx))
      .map((row) => row.name)
      .filter((one) => one !== name && facetKey(one) === facetKey(from.name));
    for (const table of tables) {
      await editor.set(
        table,
        sql`deleted_at IS NULL AND ${column} IN ${listed(spellings)}`,
        {[field]: name},
      );
    }
  }

  return {
    async list(db) {
      const names = new Map();
      for (const {source, name, count} of await listSpellings(db)) {
        const named = names.get(facetKey(name)) ?? {name, count: 0};
        named.count += count;
        named[source] = (named[source] ?? 0) + count;
        names.set(facetKey(name), named);
      }
      names.delete('');
      return fromAToZ([...names.values()]);
    },
    rename: (editor, from, to) => replace(editor, from, to.name),
    remove: (editor, named) => replace(editor, named, null),
  };
}

const isAtChurch = async (db, named) =>
  sql`deleted_at IS NULL AND ${spelledAs((await findChurch(db, asPlace(named)))?.spellings ?? [])}`;

/** The honoraria that deleting a church would take, as `{currency, total, unpaid}`. */
export const sumHonorariaAt = async (db, named) =>
  db.all(
    sql`SELECT currency, sum(honorarium_minor) AS total, sum(iif(paid, 0, honorarium_minor)) AS unpaid
     FROM engagements e WHERE ${await isAtChurch(db, named)} AND honorarium_minor > 0
     GROUP BY currency ORDER BY currency`,
  );

const church = {
  list: async (db) =>
    (await listChurchVisits(db)).map((place) => ({
      ...place,
      name: place.church,
      town: place.location,
      engagements: place.count,
    })),
  rename: async (editor, from, to) =>
    editor.set(
      'engagements',
      sql`${await isAtChurch(editor.tx, from)} AND NOT ${spelledAs([asPlace(to)])}`,
      asPlace(to),
    ),
  remove: async (editor, named) =>
    editor.remove('engagements', await isAtChurch(editor.tx, named)),
};

export const NAME_KINDS = {
  theme,
  series: textKind('series', ['sermons']),
  occasion: textKind('occasion', ['sermons', 'engagements']),
  church,
};
