import {useCallback, useState} from 'react';
import {listMatchingIds} from '../../data/database/search/findSermons.js';
import {countThemes} from '../../data/database/themes.js';
import {
  addTheme,
  deleteSermons,
  listNames,
  removeTheme,
  setOccasion,
  setSeries,
  setStatus,
} from '../../data/database/tidy/index.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';
import {useSnackbar} from '../../data/store/useSnackbar.js';
import {countOf} from '../../logic/tidy/describe.js';
import {t} from '../../logic/wording/index.js';
import {useUndoableChange} from '../common/useUndoableChange.js';

/** What can be done to the selected sermons, and how to read the names that each offers. */
const ACTIONS = {
  addTheme: {write: addTheme, read: (db) => countThemes(db)},
  removeTheme: {write: removeTheme, read: countThemes},
  setSeries: {write: setSeries, read: (db) => listNames(db, 'series')},
  setOccasion: {write: setOccasion, read: (db) => listNames(db, 'occasion')},
  setStatus: {write: setStatus},
  archive: {write: (db, {ids}) => setStatus(db, {ids, status: 'archived'})},
  delete: {write: deleteSermons},
};

/** The Library's selected sermons: `ids` is a Set, or null when not selecting. `step` names the open popup. */
export function useSelection(asked) {
  const showSnackbar = useSnackbar();
  const [ids, setIds] = useState(null);
  const [step, setStep] = useState(null);
  const stop = useCallback(() => {
    setIds(null);
    setStep(null);
  }, []);
  const onError = ({message}) => showSnackbar(message);
  const changing = useUndoableChange({onSuccess: stop, onError});
  const finding = useLibraryMutation(listMatchingIds, {
    onSuccess: (all) => setIds((current) => current && new Set(all)),
    onError,
  });
  const read = ACTIONS[step]?.read;
  const names = useLibraryQuery({
    key: ['namesForSelection', step],
    read: (db) => read(db, [...ids]),
    enabled: Boolean(read),
    gcTime: 0,
  });

  return {
    ids,
    step,
    names,
    isBusy: changing.isPending,
    isFinding: finding.isPending,
    open: setStep,
    close: () => setStep(null),
    start: () => setIds(new Set()),
    stop,
    selectAll: () => finding.mutate(asked),
    toggle: useCallback(
      ({id}) =>
        setIds((current) => {
          const next = new Set(current);
          return next.delete(id) ? next : next.add(id);
        }),
      [],
    ),
    /** `name` is the theme, series, occasion or status as the preacher reads it, and '' for none. */
    apply: (action, {name, status} = {}) =>
      changing.mutate({
        write: ACTIONS[action].write,
        change: {ids: [...ids], name, status},
        describe: (count) =>
          t(`tidy.done.${action}${name === '' ? 'ToNone' : ''}`, {
            name,
            sermons: countOf('sermons', count),
          }),
      }),
  };
}
