import {useMemo, useState} from 'react';
import {
  deleteName,
  listNames,
  renameName,
} from '../../data/database/tidy/index.js';
import {sumHonorariaAt} from '../../data/database/tidy/nameKinds.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {useSnackbar} from '../../data/store/useSnackbar.js';
import {usesOf} from '../../logic/tidy/describe.js';
import {findNamesake, nameLabel} from '../../logic/tidy/names.js';
import {findTwins} from '../../logic/tidy/twins.js';
import {t} from '../../logic/wording/index.js';
import {useUndoableChange} from './useUndoableChange.js';

const NO_NAMES = [];

/** A list of one kind of name, and what NamePopup needs to rename, merge or delete one of them. */
export function useNameTidying(kind) {
  const showSnackbar = useSnackbar();
  const [opened, setOpened] = useState(null);
  const list = useLibraryQuery({
    key: ['names', kind],
    read: (db) => listNames(db, kind),
  });
  const names = list.data ?? NO_NAMES;
  const twins = useMemo(() => findTwins(kind, names), [kind, names]);
  // Its counts follow the list, so that a confirmation never states stale ones.
  const named =
    opened?.named &&
    names.find((one) => nameLabel(one) === nameLabel(opened.named));
  const step = opened?.named && !named ? null : opened?.step;
  const honoraria = useLibraryQuery({
    key: ['honorariaAt', named && nameLabel(named)],
    read: (db) => sumHonorariaAt(db, named),
    enabled: kind === 'church' && step === 'delete',
  });
  const changing = useUndoableChange({
    // The twins stay open, for the next pair.
    onSuccess: () => setOpened((now) => (now?.named ? null : now)),
    onError: ({message}) => showSnackbar(message),
  });

  return {
    kind,
    list,
    names,
    twins,
    named,
    step,
    honoraria,
    isBusy: changing.isPending,
    open: (nextStep, one = named) => setOpened({step: nextStep, named: one}),
    openTwins: () => setOpened({step: 'twins'}),
    close: () => setOpened(null),
    rename(from, to) {
      const isMerge = findNamesake(kind, names, to, from);
      changing.mutate({
        write: renameName,
        change: {kind, from, to},
        describe: () =>
          t(isMerge ? 'tidy.merged' : 'tidy.renamed', {
            from: nameLabel(from),
            to: nameLabel(to),
          }),
      });
    },
    remove: () =>
      changing.mutate({
        write: deleteName,
        change: {kind, named},
        describe: () =>
          t(kind === 'church' ? 'tidy.churchDeleted' : 'tidy.deleted', {
            name: nameLabel(named),
            uses: usesOf(named),
          }),
      }),
  };
}
