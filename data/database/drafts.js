import {newId} from '../../logic/contract/ids.js';
import {LIMITS} from '../../logic/contract/limits.js';
import {isoTime, START_OF_TIME, timeAfter} from '../../logic/contract/times.js';
import {packDraft, unpackDraft} from '../../logic/sermons/draftText.js';
import {discardDraftFiles} from './attachments.js';
import {deleteRows, saveRows} from './edits.js';
import {listed, sql} from './sql.js';
import {readSyncState, serverNow} from './sync/syncState.js';

/*
 * A draft is {id, origin, title, typed, base}, where `id` is its sermon's. `typed`
 * holds the fields that the user changed, and `base` what each of them was when
 * the user started. `origin` is 'blank', 'prefilled' or 'saved'.
 *
 * Typing goes to `drafts`, which stays on the device. Each sync first brings the
 * draft's copy in `sermon_drafts` up to date, and only this device writes that copy.
 * A draft that was opened from another's copy names it as its `source`.
 */
const SIDES = ['typed', 'base'];
// Such a draft stays on this device, and must not hold up the rest of a sync.
const CANNOT_COPY = ['invalid_field', 'storage_full'];

async function readSides(db, id) {
  const rows = await db.all(
    sql`SELECT side, field, value FROM draft_values WHERE draft_id = ${id} ORDER BY side, field`,
  );
  const sides = {typed: {}, base: {}};
  for (const {side, field, value} of rows) {
    sides[side][field] = JSON.parse(value);
  }
  return sides;
}

/** The row to write a draft's copy in: its own, or one that this device has finished with. */
async function findCopy(tx, {id, copy_id}, device) {
  const columns = sql`SELECT id, deleted_at, title, written_at, snapshot FROM sermon_drafts`;
  return (
    (await tx.get(sql`${columns} WHERE id = ${copy_id}`)) ??
    tx.get(
      sql`${columns} WHERE deleted_at IS NOT NULL AND sermon_id = ${id} AND device_id = ${device.id}`,
    )
  );
}

async function copyDraft(tx, id, device) {
  const draft = await tx.get(
    sql`SELECT * FROM drafts WHERE id = ${id} AND NOT is_copied`,
  );
  if (!draft) {
    return;
  }
  const copy = await findCopy(tx, draft, device);
  const title = [...draft.title].slice(0, LIMITS.title).join('');
  const at = Date.parse(draft.written_at) + (await serverNow(tx)) - tx.now();
  const isLive = copy && !copy.deleted_at;
  const row = {
    id: copy?.id ?? newId(),
    written_at: timeAfter(copy?.written_at ?? START_OF_TIME, at),
    ...packDraft(
      JSON.stringify(await readSides(tx, id)),
      isLive && copy.snapshot,
    ),
    ...(title !== copy?.title && {title}),
    ...(!isLive && {
      deleted_at: null,
      sermon_id: id,
      origin: draft.origin,
      device_id: device.id,
      device_name: device.name,
    }),
  };
  await saveRows(tx, 'sermon_drafts', [row]);
  await tx.run(
    sql`UPDATE drafts SET copy_id = ${row.id}, is_copied = 1 WHERE id = ${id}`,
  );
}

/** Brings every draft's copy up to date, for the sync that is about to send them. */
export async function copyDrafts(db, device) {
  for (const {id} of await db.all(
    'SELECT id FROM drafts WHERE NOT is_copied',
  )) {
    await db
      .write(async (tx) => {
        await copyDraft(tx, id, device);
        tx.hasEdits = false;
      })
      .catch((error) => {
        if (!CANNOT_COPY.includes(error.code)) {
          throw error;
        }
      });
  }
}

/** Ends another's copy, unless more has been typed in it since it was opened. */
async function endSource(tx, {id, written_at}) {
  const isAsOpened = await tx.get(
    sql`SELECT 1 FROM sermon_drafts WHERE id = ${id} AND written_at = ${written_at} AND deleted_at IS NULL`,
  );
  await deleteRows(tx, 'sermon_drafts', isAsOpened ? [id] : []);
}

/** Ends the draft that the Editor holds: its `source` if it has not been typed in, or else this device's. */
export async function dropDraft(tx, id, source) {
  if (source) {
    return endSource(tx, source);
  }
  const copies = await tx.all(
    sql`SELECT id FROM sermon_drafts WHERE id = (SELECT copy_id FROM drafts WHERE id = ${id})`,
  );
  await tx.run(sql`DELETE FROM drafts WHERE id = ${id}`);
  await deleteRows(
    tx,
    'sermon_drafts',
    copies.map((copy) => copy.id),
  );
}

/** Ends every draft of a sermon that this device knows of. */
export async function dropAllDrafts(tx, id) {
  await dropDraft(tx, id);
  const copies = await tx.all(
    sql`SELECT copy_id FROM waiting_drafts WHERE id = ${id}`,
  );
  await deleteRows(
    tx,
    'sermon_drafts',
    copies.map(({copy_id}) => copy_id),
  );
  await discardDraftFiles(tx, id);
}

/** The same as dropDraft, with the files that were attached, unless another draft shares them. */
export const discardDraft = (db, id, source) =>
  db.write(async (tx) => {
    await dropDraft(tx, id, source);
    if (!(await hasDraft(tx, id))) {
      await discardDraftFiles(tx, id);
    }
  });

async function storeDraft(tx, draft, stored) {
  const {id, origin, title} = draft;
  const fields = Object.keys(draft.typed);
  const before = await tx.get(
    sql`SELECT title, is_copied FROM drafts WHERE id = ${id}`,
  );
  await tx.run(
    sql`INSERT INTO drafts (id, origin, title, written_at) VALUES (${id}, ${origin}, ${title}, ${isoTime(tx.now())})
     ON CONFLICT DO UPDATE SET title = excluded.title, written_at = excluded.written_at, is_copied = 0`,
  );
  await tx.run(
    sql`DELETE FROM draft_values WHERE draft_id = ${id} AND field NOT IN ${listed(fields)}`,
  );
  const known = before && stored;
  await tx.runForRows(
    (tuples) =>
      sql`INSERT OR REPLACE INTO draft_values (draft_id, side, field, value) VALUES ${tuples}`,
    SIDES.flatMap((side) =>
      fields
        .filter((field) => draft[side][field] !== known?.[side][field])
        .map((field) => [id, side, field, JSON.stringify(draft[side][field])]),
    ),
  );
  tx.hasTyping = true;
  // Most keystrokes change nothing that a screen shows or that sync has yet to learn.
  tx.isQuiet = before?.title === title && !before.is_copied;
}

/** Makes another's draft this device's. The one that was here goes on waiting, as its copy. */
async function takeOver(tx, draft) {
  const {device} = await readSyncState(tx);
  await copyDraft(tx, draft.id, device);
  await tx.run(sql`DELETE FROM drafts WHERE id = ${draft.id}`);
  await storeDraft(tx, draft);
  await copyDraft(tx, draft.id, device);
  await endSource(tx, draft.source);
}

/** Stores `draft`, or ends it if it changes nothing. Given the draft as last stored, it writes only what differs. */
export const writeDraft = (db, draft, stored = null) =>
  db.write((tx) => {
    if (!Object.keys(draft.typed).length) {
      return dropDraft(tx, draft.id, draft.source);
    }
    return draft.source ? takeOver(tx, draft) : storeDraft(tx, draft, stored);
  });

/** A sermon's draft, or null: the copy `copyId`, or else this device's, or else the newest. */
export const readDraft = (db, id, copyId = null) =>
  db.read(async (reader) => {
    const found = await reader.get(
      sql`SELECT * FROM waiting_drafts WHERE id = ${id}
       ORDER BY copy_id IS NOT ${copyId}, copy_id IS NOT NULL, written_at DESC`,
    );
    if (!found) {
      return null;
    }
    const {origin, title, copy_id, written_at, device_name} = found;
    if (!copy_id) {
      return {id, origin, title, ...(await readSides(reader, id))};
    }
    const copy = await reader.get(
      sql`SELECT snapshot, patch FROM sermon_drafts WHERE id = ${copy_id}`,
    );
    const {typed, base} = JSON.parse(unpackDraft(copy));
    const source = {id: copy_id, written_at, device_name};
    return {id, origin, title, typed, base, source};
  });

/** The id of this device's newest draft that began as an empty form. */
export async function findBlankDraft(db) {
  const found = await db.get(
    "SELECT id FROM drafts WHERE origin = 'blank' ORDER BY written_at DESC",
  );
  return found?.id;
}

/** Every draft's `{id, copy_id, origin, title, written_at, device_name}`, newest first. */
export const listDrafts = (db) =>
  db.all('SELECT * FROM waiting_drafts ORDER BY written_at DESC');

export const hasDraft = async (db, id) =>
  Boolean(await db.get(sql`SELECT 1 FROM waiting_drafts WHERE id = ${id}`));

/** The drafts that only this device has in full. */
export async function countUnsentDrafts(db) {
  const {count} =
    await db.get(`SELECT count(*) AS count FROM drafts WHERE NOT is_copied
    OR copy_id IN (SELECT row_id FROM outbox WHERE table_name = 'sermon_drafts')`);
  return count;
}
