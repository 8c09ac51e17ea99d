import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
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
import {useKeptTyping} from '../common/useKeptTyping.js';
import {useLeaveGuard} from '../common/useLeaveGuard.js';
import {begunBy} from '../../logic/engagements/bookings.js';
import {
  changedFields,
  toEngagement,
} from '../../logic/engagements/engagementForm.js';
import {t} from '../../logic/wording/index.js';

// The form may fill these in by itself, so a changed value need not be the user's.
const OFFERED_FIELDS = ['currency', 'date', 'time', 'offset'];

async function store(db, start, values) {
  const {saved, stored, isLogging, decimalSeparator} = start;
  const typed = toEngagement(values, decimalSeparator);
  const fields = isLogging ? begunBy(db.now(), typed) : typed;
  if (!saved) {
    await addEngagement(db, fields);
    return;
  }
  const changes = changedFields(toEngagement(stored, decimalSeparator), fields);
  if (Object.keys(changes).length) {
    await updateEngagement(db, saved.id, changes, saved);
  }
}

export function useOpenForm(start, onOpenBooking) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const form = useForm({defaultValues: start.values});
  const {control, handleSubmit, getValues, setValue, formState} = form;
  useKeptTyping(form);
  const {getFieldState} = form;
  const isChosen = useCallback(
    (name) => getFieldState(name).isTouched,
    [getFieldState],
  );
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
  const hasUnsaved = formState.isDirty || start.values !== start.stored;
  const discardQuestion = useLeaveGuard(hasUnsaved && !isFinished);
  useEffect(() => {
    if (isFinished && navigation.isFocused()) {
      // Once it is logged, the sermon is over, so the pulpit beneath closes too.
      const {routes, index} = navigation.getState();
      navigation.pop(routes[index - 1].name === 'Pulpit' ? 2 : 1);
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
    isChosen,
    openBooking({id}) {
      const values = getValues();
      const typed = Object.entries(values).filter(([name, value]) =>
        OFFERED_FIELDS.includes(name)
          ? isChosen(name)
          : value !== start.values[name],
      );
      // Or useKeptTyping would put the bare typing over the booking's form.
      form.reset(values);
      onOpenBooking({id, values, typed: Object.fromEntries(typed)});
    },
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
