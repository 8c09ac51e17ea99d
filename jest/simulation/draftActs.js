import {
  discardDraft,
  listDrafts,
  readDraft,
  writeDraft,
} from '../../data/database/drafts.js';
import {readSermon, saveSermon} from '../../data/database/sermons.js';
import {
  baseToKeep,
  resumeDraft,
  toFormValues,
} from '../../logic/sermons/sermonForm.js';
import {FIELDS_AT} from './ages.js';

/** Opens one of the waiting drafts, or else a sermon, saved or new. */
async function openEditor(device, {target, choice}, nextId) {
  const drafts = await listDrafts(device.db);
  const sermons = await device.rows('sermons');
  const {id = nextId(), copy_id} =
    (choice % 4 && drafts[target % drafts.length]) ||
    (sermons[target % (sermons.length + 1)] ?? {});
  const draft = await readDraft(device.db, id, copy_id);
  const current = toFormValues((await readSermon(device.db, id)) ?? {});
  return {id, source: draft?.source, ...resumeDraft(current, draft)};
}

/** An act in the Editor, which may have lain open through syncs. It gives the Editor if that stays open. */
const inEditor = (act) => async (world, device, step) => {
  if (FIELDS_AT[device.age].sermon_drafts) {
    const open = step.choice % 3 && device.editor;
    device.editor = null;
    const editor = open || (await openEditor(device, step, world.nextId));
    device.editor = await act(world, device, editor, step);
  }
};

export const DRAFT_ACTS = {
  openDraft: inEditor((world, device, editor) => editor),

  type: inEditor(async ({oracle}, device, editor, {target}) => {
    const {id, source, base, values, stored} = editor;
    const word = oracle.newText();
    const manuscript =
      target % 2
        ? `${values.manuscript} and ${word}`
        : `${word} and ${values.manuscript}`;
    const draft = {
      id,
      source,
      origin: 'saved',
      title: values.title,
      typed: {manuscript},
      base: {manuscript: baseToKeep(base).manuscript},
    };
    await writeDraft(device.db, draft, stored);
    oracle.typed(word);
    return {id, base, values: {...values, manuscript}, stored: draft};
  }),

  saveDraft: inEditor(async (world, device, editor) => {
    const {id, values} = editor;
    const sermon = await device.row('sermons', id);
    // Bringing a sermon back is toggleDeleted's, which tells the oracle what that makes public.
    if (!sermon?.deleted_at) {
      await saveSermon(device.db, id, {
        ...editor,
        values: {...values, title: values.title || 'New'},
      });
    }
  }),

  discardDraft: inEditor(async ({oracle}, device, {id, source, values}) => {
    await discardDraft(device.db, id, source);
    oracle.discarded(values.manuscript);
  }),
};
