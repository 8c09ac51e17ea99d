import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {
  clearStashedDrafts,
  stashDraft,
  watchLeaving,
} from '../../data/device/draftRescue.js';
import {createDraftKeeper} from '../../data/drafts/createDraftKeeper.js';
import {useLibrary} from '../../data/store/LibraryContext.js';

/** Keeps a draft of `form` through Back, backgrounding, a reload and a screen that throws. */
export function useDraftKeeper(form, opening) {
  const {db} = useLibrary();
  const navigation = useNavigation();
  const [hasDraft, setHasDraft] = useState(Boolean(opening.stored));
  const [problem, setProblem] = useState(null);
  const clearStash = () => clearStashedDrafts(db.ownerId, opening.id);
  const [keeper] = useState(() =>
    createDraftKeeper({
      ...opening,
      db,
      onSettled(error, isDraft) {
        setProblem(error?.message ?? null);
        setHasDraft(isDraft);
        if (!error) {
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
    () => navigation.setParams({draftId: opening.id}),
    [navigation, opening.id],
  );

  return {
    hasDraft,
    problem,
    finish: (work) => keeper.finish(work).then(clearStash),
  };
}
