import {useLibraryMutation} from '../../data/store/libraryQueries.js';
import {useSnackbar} from '../../data/store/useSnackbar.js';
import {countOf} from '../../logic/tidy/describe.js';
import {t} from '../../logic/wording/index.js';

/**
 * A mutation for the changes in data/database/tidy/. It takes `{write, change,
 * describe}`, and then shows `describe(count)` with Undo.
 */
export function useUndoableChange(options) {
  const showSnackbar = useSnackbar();
  return useLibraryMutation(async (db, {write, change, describe}) => {
    const {count, undo} = await write(db, change);
    async function onUndo() {
      const left = await undo();
      showSnackbar(left ? countOf('undoneInPart', left) : t('tidy.undone'));
    }
    if (count === 0) {
      showSnackbar(t('tidy.done.nothing'));
    } else {
      showSnackbar(describe(count), {onUndo});
    }
  }, options);
}
