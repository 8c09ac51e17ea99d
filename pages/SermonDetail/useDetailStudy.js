import {amendSermon} from '../../data/database/sermons.js';
import {useLibraryMutation} from '../../data/store/libraryQueries.js';
import {useStudySheet} from '../../data/study/useStudySheet.js';

/** Study help over a saved sermon, where each change is saved at once. */
export function useDetailStudy(sermon, onOpenSermon) {
  const amending = useLibraryMutation((db, changes) =>
    amendSermon(db, sermon, changes),
  );
  return useStudySheet({
    readSermon: () => sermon,
    onChange: amending.mutate,
    onOpenSermon,
    problem: amending.error?.message,
  });
}
