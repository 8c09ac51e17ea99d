import {AppError} from '../../logic/contract/AppError.js';
import {newId} from '../../logic/contract/ids.js';
import {
  changedFields,
  resumeDraft,
  revisionOf,
  toFormValues,
} from '../../logic/sermons/sermonForm.js';
import {t} from '../../logic/wording/index.js';
import {listAttachments} from '../database/attachments.js';
import {findBlankDraft, readDraft, writeDraft} from '../database/drafts.js';
import {readSermon} from '../database/sermons.js';
import {clearStashedDrafts, readStashedDrafts} from '../device/draftRescue.js';

const rescues = new WeakMap();

async function moveStashedDrafts(db) {
  for (const draft of readStashedDrafts(db.ownerId)) {
    await writeDraft(db, draft);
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

const startNew = (origin, sermon, id = newId()) => ({
  id,
  origin,
  base: toFormValues(),
  values: toFormValues(sermon),
  isRestored: false,
});

async function resume(db, id, copyId) {
  const [sermon, draft] = await Promise.all([
    readSermon(db, id),
    readDraft(db, id, copyId),
  ]);
  if (!sermon && !draft) {
    return null;
  }
  const current = toFormValues(sermon ?? {title: draft.title});
  const {base, values} = resumeDraft(current, draft);
  return {
    id,
    origin: sermon ? 'saved' : draft.origin,
    base,
    values,
    isRestored: Boolean(draft),
    source: draft?.source,
    updatedAt: sermon?.updated_at,
    isStale: changedFields(current, base).length > 0,
  };
}

function refuseMissing(found) {
  if (!found) {
    throw new AppError('sermon_missing', t('sermonEditor.missing'));
  }
  return found;
}

/**
 * What the Editor opens with: `{id, origin, base, values, isRestored, source}`. Each
 * import or duplicate gets a draft of its own, so it never replaces one that is waiting.
 */
export async function openDraft(db, request) {
  const {sermonId, copyId, prefill, prefillId, copyOf, draftId} = request;
  await rescueDrafts(db);
  const begun = draftId && (await resume(db, draftId));
  if (begun) {
    return begun;
  }
  if (prefill) {
    // Pasted text may exist nowhere else, so it is a draft before the first keystroke.
    return {...startNew('prefilled', prefill, prefillId), keepsAtOnce: true};
  }
  if (copyOf) {
    const original = refuseMissing(await readSermon(db, copyOf));
    return {
      ...startNew('prefilled', revisionOf(original)),
      leavesOutFiles: (await listAttachments(db, copyOf)).length > 0,
    };
  }
  if (sermonId) {
    return refuseMissing(await resume(db, sermonId, copyId));
  }
  const waitingId = !request.startsOver && (await findBlankDraft(db));
  const waiting = waitingId && (await resume(db, waitingId));
  return waiting ? {...waiting, isUnasked: true} : startNew('blank');
}
