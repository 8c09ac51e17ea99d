import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useAttachments} from '../../data/attachments/useAttachments.js';
import {readSermon, readSermonStamp} from '../../data/database/sermons.js';
import {
  clearStashedDrafts,
  stashDraft,
  watchLeaving,
} from '../../data/device/draftRescue.js';
import {createDraftKeeper} from '../../data/drafts/createDraftKeeper.js';
import {useDrafts} from '../../data/drafts/useDrafts.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {hasOtherText} from '../../logic/sermons/sermonForm.js';

/** Whether the saved sermon is no longer the one that the form's `base` came from. */
function useChangeElsewhere({id, origin, base, updatedAt, isStale, saves}) {
  const {data: stamp} = useLibraryQuery({
    key: ['sermonStamp', id, saves],
    enabled: origin === 'saved',
    read: (db) => readSermonStamp(db, id),
  });
  // The stamp also moves with this Editor's own saves, so the text decides.
  const {data: hasChanged} = useLibraryQuery({
    key: ['sermonChange', id, saves, stamp?.updated_at],
    enabled: Boolean(stamp) && stamp.updated_at !== updatedAt,
    once: true,
    read: async (db) => hasOtherText(await readSermon(db, id), base),
  });
  if (stamp === undefined) {
    return null;
  }
  if (!stamp || stamp.deleted_at) {
    return 'deletedElsewhere';
  }
  return isStale || hasChanged ? 'changedElsewhere' : null;
}

/** The sermon's files as the draft has them. Attaching and removing take effect on Save. */
function useDraftFiles(form, id) {
  const removedIds = useWatch({control: form.control, name: 'removed_files'});
  const attachments = useAttachments(id, {removedIds});
  const hasNewFiles = attachments.items.some((item) => item.sermon_id !== id);
  useEffect(() => {
    if (hasNewFiles && !form.getValues('has_files')) {
      form.setValue('has_files', true);
    }
  }, [form, hasNewFiles]);
  return {
    ...attachments,
    remove: (item) => form.setValue('removed_files', [...removedIds, item.id]),
  };
}

/** Keeps a draft of `form` through Back, backgrounding, a reload and a screen that throws. */
export function useDraft(form, opening) {
  const {id} = opening;
  const {db} = useLibrary();
  const navigation = useNavigation();
  const [start, setStart] = useState({...opening, saves: 0});
  const [hasDraft, setHasDraft] = useState(opening.isRestored);
  const [source, setSource] = useState(opening.source);
  const [problem, setProblem] = useState(null);
  const clearStash = () => clearStashedDrafts(db.ownerId, id);
  const [keeper] = useState(() =>
    createDraftKeeper({
      ...opening,
      db,
      onSettled(error, isDraft) {
        setProblem(error?.message ?? null);
        setHasDraft(isDraft);
        if (!error) {
          setSource(null);
          clearStash();
        }
      },
    }),
  );

  useEffect(() => {
    function beforeLeaving() {
      const draft = keeper.unwrittenDraft();
      keeper.flush();
      return !draft || stashDraft(db.ownerId, draft);
    }
    if (opening.keepsAtOnce) {
      keeper.note(form.getValues());
    }
    const stops = [
      form.subscribe({
        formState: {values: true},
        callback: ({values}) => keeper.note(values),
      }),
      watchLeaving(beforeLeaving),
      navigation.addListener('beforeRemove', keeper.flush),
      keeper.flush,
    ];
    return () => stops.forEach((stop) => stop());
  }, [db, form, keeper, navigation, opening]);

  // If this screen throws, "Try again" must reopen this draft and not start another.
  useEffect(
    () => navigation.setParams({draftId: id, copyId: undefined}),
    [navigation, id],
  );

  const isInForm = ({copy_id, written_at}) =>
    source
      ? copy_id === source.id && written_at === source.written_at
      : !copy_id;

  return {
    isNew: start.origin !== 'saved',
    hasSaved: start.saves > 0,
    hasDraft,
    problem,
    changeElsewhere: useChangeElsewhere(start),
    others: useDrafts().filter((one) => one.id === id && !isInForm(one)),
    attachments: useDraftFiles(form, id),
    flush: keeper.flush,
    finish: (work) => keeper.finish(work).then(clearStash),
    /** Goes on after a save of `values`, which are what the next draft is measured against. */
    startFrom(values) {
      const base = {...values, has_files: false, removed_files: []};
      form.setValue('has_files', false);
      form.setValue('removed_files', []);
      setStart({id, origin: 'saved', base, saves: start.saves + 1});
      setHasDraft(false);
      setSource(null);
      keeper.startFrom(base);
    },
  };
}
