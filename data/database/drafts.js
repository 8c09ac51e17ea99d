import {listed, sql} from './sql.js';

// A draft is {id, origin, title, typed, base}. `typed` holds the fields that the
// user changed, and `base` what each of them was when the user started.
// `origin` is 'blank', 'prefilled' or 'saved'.
const SIDES = ['typed', 'base'];

export async function dropDraft(tx, id) {
  await tx.run(sql`DELETE FROM drafts WHERE id = ${id}`);
  await tx.run(sql`DELETE FROM draft_values WHERE draft_id = ${id}`);
}

export const discardDraft = (db, id) => db.write((tx) => dropDraft(tx, id));

/** Stores `draft`. Given the draft as last stored, it writes only what differs. */
export const writeDraft = (db, draft, stored = null) =>
  db.write(async (tx) => {
    const {id, origin, title} = draft;
    const fields = Object.keys(draft.typed);
    await tx.run(
      sql`INSERT OR REPLACE INTO drafts (id, origin, title, written_at) VALUES (${id}, ${origin}, ${title}, ${new Date(tx.now()).toISOString()})`,
    );
    await tx.run(
      sql`DELETE FROM draft_values WHERE draft_id = ${id} AND field NOT IN ${listed(fields)}`,
    );
    await tx.runForRows(
      (tuples) =>
        sql`INSERT OR REPLACE INTO draft_values (draft_id, side, field, value) VALUES ${tuples}`,
      SIDES.flatMap((side) =>
        fields
          .filter((field) => draft[side][field] !== stored?.[side][field])
          .map((field) => [
            id,
            side,
            field,
            JSON.stringify(draft[side][field]),
          ]),
      ),
    );
  });

async function readDraftWhere(db, rest) {
  const draft = await db.get(sql`SELECT id, origin, title FROM drafts ${rest}`);
  if (!draft) {
    return null;
  }
  const rows = await db.all(
    sql`SELECT side, field, value FROM draft_values WHERE draft_id = ${draft.id}`,
  );
  const sides = {typed: {}, base: {}};
  for (const {side, field, value} of rows) {
    sides[side][field] = JSON.parse(value);
  }
  return {...draft, ...sides};
}

export const readDraft = (db, id) => readDraftWhere(db, sql`WHERE id = ${id}`);

/** The newest draft that began as an empty form. */
export const readBlankDraft = (db) =>
  readDraftWhere(
    db,
    sql`WHERE origin = 'blank' ORDER BY written_at DESC LIMIT 1`,
  );

/** Every draft's `{id, origin, title, written_at}`, newest first. */
export const listDrafts = (db) =>
  db.all(
    'SELECT id, origin, title, written_at FROM drafts ORDER BY written_at DESC',
  );

export const countDrafts = async (db) =>
  (await db.get('SELECT count(*) AS count FROM drafts')).count;
