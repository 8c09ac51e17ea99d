import {restoreSermon} from '../../data/database/recentlyDeleted.js';
import {useLibraryMutation} from '../../data/store/libraryQueries.js';
import {useSnackbar} from '../../data/store/useSnackbar.js';
import {t} from '../../logic/wording/index.js';

/** Gives `restore({id, title})`, which brings a deleted sermon back and says who can see it. */
export function useRestoreSermon() {
  const showSnackbar = useSnackbar();
  return useLibraryMutation((db, {id}) => restoreSermon(db, id), {
    onSuccess: (audience, {title}) =>
      showSnackbar(t(`versions.deleted.restored.${audience}`, {title})),
    onError: ({message}) => showSnackbar(message),
  }).mutate;
}
