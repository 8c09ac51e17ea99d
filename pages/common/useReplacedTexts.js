import {useWatch} from 'react-hook-form';
import {
  listReplacedTexts,
  markVersionReviewed,
} from '../../data/database/versions.js';
import {readLocale} from '../../data/device/locale.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';
import {versionsFor} from '../../logic/contract/tables.js';

export function useReplacedTexts({table, id, control, setValue}) {
  const [name] = versionsFor(table).texts;
  const typed = useWatch({control, name});
  const waiting = useLibraryQuery({
    key: ['replacedTexts', id],
    read: (db) => listReplacedTexts(db, table, id),
  });
  const dismissing = useLibraryMutation((db, version) =>
    markVersionReviewed(db, table, version.id),
  );
  return {
    name,
    uses24HourClock: readLocale().uses24HourClock,
    versions: (waiting.data ?? []).filter(({text}) => !typed.includes(text)),
    // Added below what is there, so that neither text is lost.
    putBack: ({text}) =>
      setValue(name, [typed, text].filter(Boolean).join('\n\n'), {
        shouldDirty: true,
      }),
    dismiss: dismissing.mutate,
    error: dismissing.error?.message,
  };
}
