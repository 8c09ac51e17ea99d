import {AppError} from '../../logic/contract/AppError.js';
import {newId} from '../../logic/contract/ids.js';
import {
  changedFields,
  revisionOf,
  toFormValues,
} from '../../logic/sermons/sermonForm.js';
import {t} from '../../logic/wording/index.js';
import {readBlankDraft, readDraft} from '../database/drafts.js';
import {readSermon} from '../database/sermons.js';
import {rescueDrafts} from './rescueDrafts.js';

const startNew = (origin, sermon, id = newId()) => ({
  id,
  origin,
  base: toFormValues(),
  values: toFormValues(sermon),
  stored: null,
});

async function resume(db, id, known) {
  const [sermon, draft] = await Promise.all([
    readSermon(db, id),
    known ?? readDraft(db, id),
  ]);
  if (!sermon && !draft) {
    throw new AppError('sermon_missing', t('sermonEditor.missing'));
  }
  const current = toFormValues(sermon ?? {title: draft.title});
  const base = {...current, ...draft?.base};
  return {
    id,
    origin: sermon ? 'saved' : draft.origin,
    base,
    values: {...current, ...draft?.typed},
    stored: draft,
    updatedAt: sermon?.updated_at,
    isStale: changedFields(current, base).length > 0,
  };
}

/**
 * What the Editor opens with: `{id, origin, base, values, stored}`, where `stored`
 * is the draft that came back. Each import or copy gets a draft of its own, so
 * it never replaces one that is waiting.
 */
export async function openDraft(db, request) {
  const {sermonId, prefill, prefillId, copyOf, draftId, startsOver} = request;
  await rescueDrafts(db);
  const begun = draftId && (await readDraft(db, draftId));
  if (begun) {
    return resume(db, draftId, begun);
  }
  if (prefill) {
    // Pasted text may exist nowhere else, so it is a draft before the first keystroke.
    return {...startNew('prefilled', prefill, prefillId), keepsAtOnce: true};
  }
  if (copyOf) {
    return startNew('prefilled', revisionOf(await readSermon(db, copyOf)));
  }
  if (sermonId) {
    return resume(db, sermonId);
  }
  const waiting = startsOver ? null : await readBlankDraft(db);
  return waiting ? resume(db, waiting.id, waiting) : startNew('blank');
}
