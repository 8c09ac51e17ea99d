import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {
  addEngagement,
  deleteEngagement,
  listOccasions,
  updateEngagement,
} from '../../data/database/engagements.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';
import {useSnackbar} from '../../data/store/useSnackbar.js';
import {useKeptTyping} from '../shared/useKeptTyping.js';
import {useLeaveGuard} from '../shared/useLeaveGuard.js';
import {
  changedFields,
  toEngagement,
} from '../../logic/engagements/engagementForm.js';
import {t} from '../../logic/wording/index.js';

async function store(db, {saved, values: opened, decimalSeparator}, values) {
  const options = {decimalSeparator, saved};
  const fields = toEngagement(values, options);
  if (!saved) {
    await addEngagement(db, fields);
    return;
  }
  // A booking opened from a sermon shows that sermon before it is linked.
  const before = {...toEngagement(opened, options), sermon_id: saved.sermon_id};
  const changes = changedFields(before, fields);
  if (Object.keys(changes).length) {
    await updateEngagement(db, saved.id, changes, saved);
  }
}

export default function useOpenForm(start) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const form = useForm({defaultValues: start.values});
  const {control, handleSubmit, getValues, setValue, formState} = form;
  useKeptTyping(form);
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);

  // Kept until it fails, so that a double tap saves once.
  const write = useRef(null);
  const saving = useLibraryMutation(
    (db, values) => (write.current ??= store(db, start, values)),
    {
      onSuccess: () => showSnackbar(t('engagements.form.saved')),
      onError: () => (write.current = null),
    },
  );
  const deleting = useLibraryMutation(
    (db) => deleteEngagement(db, start.saved.id),
    {onSuccess: () => showSnackbar(t('engagements.form.deleted'))},
  );
  const isFinished = saving.isSuccess || deleting.isSuccess;
  const discardQuestion = useLeaveGuard(formState.isDirty && !isFinished);
  useEffect(() => {
    if (isFinished && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const occasions = useLibraryQuery({
    key: ['occasions'],
    read: listOccasions,
  });
  const hasErrors = Object.keys(formState.errors).length > 0;

  return {
    control,
    getValues,
    setValue,
    openBooking: ({id}) =>
      navigation.replace('EngagementForm', {
        engagementId: id,
        sermonId: start.values.sermon_id,
      }),
    ownOccasions: occasions.data,
    save: handleSubmit((values) => saving.mutate(values)),
    isSaving: saving.isPending || isFinished,
    problem: hasErrors
      ? t('engagements.form.hasErrors')
      : saving.error?.message,
    askToDelete: () => setIsAskingToDelete(true),
    deleteQuestion: {
      visible: isAskingToDelete && !isFinished,
      busy: deleting.isPending,
      error: deleting.error?.message,
      onConfirm: deleting.mutate,
      onClose: () => setIsAskingToDelete(false),
    },
    discardQuestion,
  };
}
