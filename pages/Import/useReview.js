import {useMutation} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {useForm} from 'react-hook-form';
import {
  changeEntry,
  discardBatch,
  listEntries,
  summariseEntries,
  tickAll,
} from '../../data/database/imports/entries.js';
import {applyEncoding, sampleUndecoded} from '../../data/import/stageFiles.js';
import {
  useLibraryMutation,
  useLibraryPages,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';
import {correctedEntry} from '../../logic/import/batchEntries.js';

/** The review list of a batch that has been read, and the answers that it needs. */
export default function useReview({waiting, progress, result, add}) {
  const [samples, setSamples] = useState(null);
  const options = {
    enabled: Boolean(waiting) && !progress,
  };
  const entries = useLibraryPages({
    ...options,
    key: ['importEntries', waiting?.id],
    read: listEntries,
  });
  const summary = useLibraryQuery({
    ...options,
    key: ['importSummary', waiting?.id],
    read: summariseEntries,
  });
  const form = useForm({
    values: {
      id: waiting?.id,
      dateOrder: waiting?.dateOrder ?? '',
      isRecorded: Boolean(waiting?.church),
      church: waiting?.church ?? '',
      location: waiting?.location ?? '',
    },
  });

  const editing = useLibraryMutation((db, edit) => edit(db));
  const {mutate: edit} = editing;
  const correcting = useLibraryMutation((db, {number, typed}) =>
    changeEntry(db, number, (entry) => correctedEntry(entry, typed)),
  );
  const decoding = useLibraryMutation(applyEncoding, {
    onSuccess: () => setSamples(null),
  });
  const adding = useMutation({
    mutationFn: ({isRecorded, church, ...answers}) =>
      add({...answers, church: isRecorded ? church : ''}, summary.data.ticked),
  });

  return {
    entries,
    summary,
    form,
    addedCount: result?.sermons,
    problem: (editing.error ?? adding.error)?.message,
    tick: useCallback(
      ({number}, is_ticked) =>
        edit((db) => changeEntry(db, number, () => ({is_ticked}))),
      [edit],
    ),
    tickAll: (isTicked) => edit((db) => tickAll(db, isTicked)),
    correcting,
    discard: () => edit(discardBatch),
    confirm: adding.mutate,
    askEncoding: () =>
      edit(async (db) => setSamples(await sampleUndecoded(db))),
    encoding: samples && {
      samples,
      choice: decoding,
      onClose: () => setSamples(null),
    },
  };
}
