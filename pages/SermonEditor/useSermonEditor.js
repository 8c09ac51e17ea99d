import {
  useFocusEffect,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {listChurches} from '../../data/database/churches.js';
import {discardDraft} from '../../data/database/drafts.js';
import {listOccasions} from '../../data/database/engagements.js';
import {listUsedValues, saveSermon} from '../../data/database/sermons.js';
import {listThemeNames} from '../../data/database/themes.js';
import {readLocale} from '../../data/device/locale.js';
import {watchSaveKey} from '../../data/device/saveKey.js';
import {openDraft} from '../../data/drafts/openDraft.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';
import {useSnackbar} from '../../data/store/useSnackbar.js';
import {useStudySheet} from '../../data/study/useStudySheet.js';
import {newId} from '../../logic/contract/ids.js';
import {textRules} from '../../logic/contract/textRules.js';
import {settleValues} from '../../logic/sermons/settleValues.js';
import {t} from '../../logic/wording/index.js';
import {useDraft} from './useDraft.js';

const NO_CHOICES = {themes: [], series: [], locations: [], occasions: []};

/** Reads the sermon and its draft once. Nothing that a pull brings may replace the form. */
export function useOpening(params) {
  const [visit, setVisit] = useState(() => ({id: newId(), request: params}));
  return {
    visitId: visit.id,
    opening: useLibraryQuery({
      key: ['editorOpening', visit.id],
      once: true,
      read: (db) => openDraft(db, visit.request ?? {}),
    }),
    reopen: (request) => setVisit({id: newId(), request}),
  };
}

/** What the library already uses, for the form's suggestions. */
async function readChoices(db) {
  const locations = [
    ...(await listUsedValues(db, 'default_location')),
    ...(await listChurches(db)).map(({location}) => location),
  ];
  return {
    themes: await listThemeNames(db),
    series: await listUsedValues(db, 'series'),
    locations: [...new Set(locations)].filter(Boolean),
    occasions: await listOccasions(db),
  };
}

/** Back calls `stepBack` if there is one, and asks first about typing that could not be kept. */
function useExit({stepBack, isAtRisk}) {
  const navigation = useNavigation();
  const isDone = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(Boolean(stepBack) || isAtRisk, ({data: {action}}) => {
    if (isDone.current) {
      navigation.dispatch(action);
    } else if (stepBack) {
      stepBack();
    } else {
      setHeldAction(action);
    }
  });

  function finish(go) {
    isDone.current = true;
    if (navigation.isFocused()) {
      go();
    }
  }

  function showSermon(sermonId) {
    const detail = {screen: 'SermonDetail', params: {sermonId}, initial: false};
    // Going down to the tabs would close an Editor that lies between.
    const {routes} = navigation.getState();
    return routes.filter(({name}) => name === 'SermonEditor').length > 1
      ? navigation.replace(detail.screen, detail.params)
      : navigation.popTo('Tabs', {screen: 'LibraryTab', params: detail});
  }

  return {
    leave: () => finish(navigation.goBack),
    leaveFor: (sermonId) => finish(() => showSermon(sermonId)),
    isAsking: Boolean(heldAction),
    stay: () => setHeldAction(null),
    leaveAnyway() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
  };
}

/** Study help over the form's values, saved or not. A related sermon opens over the Editor. */
function useStudy(form, id) {
  const navigation = useNavigation();
  const sheet = useStudySheet({
    readSermon() {
      const {scripture, themes, manuscript, outline} = settleValues(
        form.getValues(),
      );
      const {references} = scripture;
      return {id, references, themes: themes.names, manuscript, outline};
    },
    onChange: ({outline, references}) =>
      references
        ? form.setValue('scripture', {references, text: ''})
        : form.setValue('outline', outline),
    onOpenSermon: (sermonId) => navigation.push('SermonDetail', {sermonId}),
  });
  // While the sheet is open it follows its own changes to the form.
  useWatch({
    control: form.control,
    name: ['scripture', 'outline'],
    disabled: !sheet.popup.visible,
  });
  return {
    ...sheet,
    open() {
      Keyboard.dismiss();
      sheet.open();
    },
  };
}

/** What the manuscript screen needs of the form. `view` is 'form', 'manuscript' or 'outline'. */
function useManuscript(form, view, setView) {
  // The manuscript's input keeps its own text, so it is registered without one.
  form.register('manuscript', textRules('sermons', 'manuscript'));
  const error = form.formState.errors.manuscript?.message;
  return useMemo(() => {
    const show = (next) => () => {
      // What lies hidden would go on taking the keys.
      Keyboard.dismiss();
      setView(next);
    };
    return {
      isOpen: view !== 'form',
      showsOutline: view === 'outline',
      error,
      open: show('manuscript'),
      openOutline: show('outline'),
      read: () => form.getValues('manuscript'),
      write: (text) =>
        form.setValue('manuscript', text, {shouldValidate: Boolean(error)}),
      writeOutline: (text) => form.setValue('outline', text),
    };
  }, [error, form, setView, view]);
}

function useSaving({form, opening, draft, exit, view, showForm}) {
  const {id, origin} = opening;
  const {saysSaved} = useRoute().params ?? {};
  const showSnackbar = useSnackbar();
  const saving = useLibraryMutation(
    (db, {values}) =>
      draft.finish((start) => saveSermon(db, id, {...start, values})),
    {
      onSuccess(_, {values, stays}) {
        if (stays ? view === 'form' : saysSaved) {
          showSnackbar(t('library.saved', {title: values.title.trim()}));
        }
        if (stays) {
          return draft.startFrom(values);
        }
        // Going back would show a revision's original, or a list with an old import far down it.
        return origin === 'prefilled' ? exit.leaveFor(id) : exit.leave();
      },
    },
  );
  const isSaving =
    saving.isPending || (saving.isSuccess && !saving.variables.stays);

  const save = (stays) =>
    form.handleSubmit(
      (typed) => {
        const values = settleValues(typed);
        form.setValue('themes', values.themes);
        form.setValue('scripture', values.scripture);
        saving.mutate({values, stays});
      },
      (faults) =>
        Object.keys(faults).some((name) => name !== 'manuscript') && showForm(),
    )();

  const onSaveKey = useRef(null);
  useEffect(() => {
    onSaveKey.current = () => isSaving || save(true);
  });
  useFocusEffect(
    useCallback(() => watchSaveKey(() => onSaveKey.current()), []),
  );

  // A field cannot take the focus until the form is back on screen.
  const {submitCount} = form.formState;
  useEffect(() => {
    const [firstFault] = Object.keys(form.formState.errors);
    if (firstFault) {
      form.setFocus(firstFault);
    }
  }, [form, submitCount]);

  return {
    save: () => save(view !== 'form'),
    isSaving,
    saveProblem: saving.error?.message,
  };
}

export function useSermonEditor(opening, reopen) {
  const {id} = opening;
  const form = useForm({defaultValues: opening.values});
  const [view, setView] = useState('form');
  const [isDiscarding, setIsDiscarding] = useState(false);
  const draft = useDraft(form, opening);
  const showForm = () => setView('form');
  const exit = useExit({
    stepBack: {manuscript: showForm, outline: () => setView('manuscript')}[
      view
    ],
    isAtRisk: Boolean(draft.problem),
  });
  const discarding = useLibraryMutation(
    (db) => draft.finish(({source}) => discardDraft(db, id, source)),
    {
      onSuccess() {
        setIsDiscarding(false);
        exit.leave();
      },
    },
  );
  const choices = useLibraryQuery({
    key: ['editorChoices'],
    once: true,
    read: (db) => db.read(readChoices),
  });

  return {
    ...useSaving({form, opening, draft, exit, view, showForm}),
    control: form.control,
    choices: choices.data ?? NO_CHOICES,
    study: useStudy(form, id),
    manuscript: useManuscript(form, view, setView),
    faultyFields: Object.keys(form.formState.errors),
    uses24HourClock: readLocale().uses24HourClock,
    draft,
    exit,
    startAnother: () => reopen({startsOver: true}),
    openOther: ({copy_id}) =>
      draft.flush().then(() => reopen({sermonId: id, copyId: copy_id})),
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
