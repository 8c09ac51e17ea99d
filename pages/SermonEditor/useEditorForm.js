import {useRoute} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useAttachments} from '../../data/attachments/useAttachments.js';
import {discardAttachments} from '../../data/database/attachments.js';
import {discardDraft} from '../../data/database/drafts.js';
import {readSermonStamp, saveSermon} from '../../data/database/sermons.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';
import {useSnackbar} from '../../data/store/useSnackbar.js';
import {textRules} from '../../logic/contract/textRules.js';
import {settleValues} from '../../logic/sermons/settleValues.js';
import {t} from '../../logic/wording/index.js';
import {useDraftKeeper} from './useDraftKeeper.js';
import {useEditorChoices} from './useEditorChoices.js';
import {useEditorExit} from './useEditorExit.js';
import {useEditorStudy} from './useEditorStudy.js';

function useChangeElsewhere({id, origin, updatedAt, isStale}) {
  const {data: stamp} = useLibraryQuery({
    key: ['sermonStamp', id],
    enabled: origin === 'saved',
    read: (db) => readSermonStamp(db, id),
  });
  if (stamp === undefined) {
    return null;
  }
  if (!stamp || stamp.deleted_at) {
    return 'deletedElsewhere';
  }
  return isStale || stamp.updated_at !== updatedAt ? 'changedElsewhere' : null;
}

export function useEditorForm(opening) {
  const {id, origin, base} = opening;
  const form = useForm({defaultValues: opening.values});
  const [isWriting, setIsWriting] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const draft = useDraftKeeper(form, opening);
  const changeElsewhere = useChangeElsewhere(opening);
  const exit = useEditorExit({
    isWriting,
    stopWriting: () => setIsWriting(false),
    isAtRisk: Boolean(draft.problem),
  });

  // The manuscript's input keeps its own text, so it is registered without one.
  form.register('manuscript', textRules('sermons', 'manuscript'));
  const {errors, submitCount} = form.formState;
  const error = errors.manuscript?.message;
  const manuscript = useMemo(
    () => ({
      isOpen: isWriting,
      error,
      open: () => setIsWriting(true),
      read: () => form.getValues('manuscript'),
      write: (text) =>
        form.setValue('manuscript', text, {shouldValidate: Boolean(error)}),
    }),
    [error, form, isWriting],
  );

  const {saysSaved} = useRoute().params ?? {};
  const showSnackbar = useSnackbar();
  const saving = useLibraryMutation(
    (db, values) =>
      draft.finish(() =>
        saveSermon(db, id, {base, values: settleValues(values)}),
      ),
    // Going back would show a revision's original, or a list with an old import far down it.
    {
      onSuccess(_, {title}) {
        if (saysSaved) {
          showSnackbar(t('library.saved', {title: title.trim()}));
        }
        return origin === 'prefilled' ? exit.leaveFor(id) : exit.leave();
      },
    },
  );
  const discarding = useLibraryMutation(
    (db) =>
      draft.finish(async () => {
        await discardAttachments(db, id);
        await discardDraft(db, id);
      }),
    {
      onSuccess() {
        setIsDiscarding(false);
        exit.leave();
      },
    },
  );

  const attachments = useAttachments(id);
  const hasUnsavedFiles = origin !== 'saved' && attachments.items.length > 0;
  useEffect(() => {
    if (hasUnsavedFiles) {
      form.setValue('has_files', true);
    }
  }, [form, hasUnsavedFiles]);

  // A field cannot take the focus until the form is back on screen.
  useEffect(() => {
    const [firstFault] = Object.keys(form.formState.errors);
    if (firstFault) {
      form.setFocus(firstFault);
    }
  }, [form, submitCount]);

  const isSaving = saving.isPending || saving.isSuccess;
  return {
    control: form.control,
    choices: useEditorChoices(),
    study: useEditorStudy(form, id, exit.openSermon),
    attachments,
    faultyFields: Object.keys(errors),
    changeElsewhere: isSaving ? null : changeElsewhere,
    draft,
    exit,
    manuscript,
    save: form.handleSubmit(
      (values) => saving.mutate(values),
      (faults) =>
        Object.keys(faults).some((name) => name !== 'manuscript') &&
        setIsWriting(false),
    ),
    isSaving,
    saveProblem: saving.error?.message,
    discard: {
      isAsking: isDiscarding,
      ask: () => setIsDiscarding(true),
      cancel: () => setIsDiscarding(false),
      confirm: () => discarding.mutate(),
      isBusy: discarding.isPending,
      problem: discarding.error?.message,
    },
  };
}
