import {useMutation} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {markCopies} from '../../data/database/imports/copies.js';
import {
  changeEntry,
  discardBatch,
  keepAnswers,
  listEntries,
  listFailures,
  summariseEntries,
  tickAll,
} from '../../data/database/imports/entries.js';
import {applyEncoding, sampleUndecoded} from '../../data/import/stageFiles.js';
import {
  useLibraryMutation,
  useLibraryPages,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';
import {correctedEntry, noAnswers} from '../../logic/import/batchEntries.js';

/** The review list of a batch that has been read, and the answers that it needs. */
export function useReview({waiting, result, add}) {
  const [samples, setSamples] = useState(null);
  const [showsFailures, setShowsFailures] = useState(false);
  const entries = useLibraryPages({
    key: ['importEntries', waiting.id],
    read: listEntries,
  });
  const failures = useLibraryPages({
    key: ['importFailures', waiting.id],
    read: listFailures,
    enabled: showsFailures,
  });
  const summary = useLibraryQuery({
    key: ['importSummary', waiting.id],
    read: summariseEntries,
  });

  const editing = useLibraryMutation((db, edit) => edit(db));
  const {mutate: edit} = editing;
  const form = useForm({defaultValues: {...noAnswers(), ...waiting}});
  useEffect(
    () =>
      form.watch((values) => edit((db) => keepAnswers(db, values))).unsubscribe,
    [form, edit],
  );
  const given = useWatch({control: form.control});
  const isOffered = summary.data?.ownChurches + summary.data?.repeats > 0;
  const answers = useMemo(
    () => ({...given, isRecorded: given.isRecorded ?? isOffered}),
    [given, isOffered],
  );

  const correcting = useLibraryMutation(async (db, {number, typed}) => {
    await changeEntry(db, number, (entry) => correctedEntry(entry, typed));
    // Another date or church can make a copy a repeat.
    await markCopies(db);
  });
  const decoding = useLibraryMutation(applyEncoding, {
    onSuccess: () => setSamples(null),
  });
  const adding = useMutation({
    mutationFn: () => add(answers, summary.data.ticked),
  });

  return {
    entries,
    summary,
    form,
    answers,
    failures: {...failures, isShown: showsFailures, show: setShowsFailures},
    addedCount: result?.sermons,
    problem: (
      editing.error ??
      correcting.error ??
      adding.error ??
      entries.error
    )?.message,
    tick: useCallback(
      ({number}, is_ticked) =>
        edit((db) => changeEntry(db, number, () => ({is_ticked}))),
      [edit],
    ),
    tickAll: (isTicked) => edit((db) => tickAll(db, isTicked)),
    correcting,
    discard: () => edit(discardBatch),
    confirm: () => adding.mutate(),
    askEncoding: () =>
      edit(async (db) => setSamples(await sampleUndecoded(db))),
    encoding: samples && {
      samples,
      choice: decoding,
      onClose: () => setSamples(null),
    },
  };
}
