import {discardDraft, writeDraft} from '../database/drafts.js';
import {clearStashedDrafts, readStashedDrafts} from '../device/draftRescue.js';

const rescues = new WeakMap();

async function moveStashedDrafts(db) {
  for (const draft of readStashedDrafts(db.ownerId)) {
    await (Object.keys(draft.typed).length
      ? writeDraft(db, draft)
      : discardDraft(db, draft.id));
    clearStashedDrafts(db.ownerId, draft.id);
  }
}

/** Moves into SQLite what the last page stashed as it closed. Call it before reading drafts. */
export function rescueDrafts(db) {
  if (!rescues.has(db)) {
    rescues.set(
      db,
      moveStashedDrafts(db).catch((error) => {
        rescues.delete(db);
        throw error;
      }),
    );
  }
  return rescues.get(db);
}
