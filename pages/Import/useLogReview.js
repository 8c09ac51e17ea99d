import {useMutation} from '@tanstack/react-query';
import {useCallback, useDeferredValue, useEffect, useMemo} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {readLastCurrency} from '../../data/database/engagements.js';
import {readKnown} from '../../data/database/imports/known.js';
import {nowText} from '../../data/database/preached.js';
import {readLocale} from '../../data/device/locale.js';
import {discardLog, keepLogAnswers} from '../../data/import/importLog.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';
import {
  isTicked,
  noLogAnswers,
  planLog,
} from '../../logic/import/log/planLog.js';
import {readLog} from '../../logic/import/log/readLog.js';

/** What a log's review needs of the library. The import itself looks again. */
export function useLogLibrary() {
  return useLibraryQuery({
    key: ['logLibrary'],
    once: true,
    read: async (db) => ({
      known: await readKnown(db),
      currency: (await readLastCurrency(db)) ?? readLocale().currency,
      now: nowText(db),
    }),
  });
}

// Rows that need a look come first, and copies last.
const placeOf = ({problem, row, copy}) =>
  problem || row.unread.length ? 0 : 1 + Boolean(copy);

/** The same object while its content is the same. The form copies its values at each tick, and a long log takes a moment to read again. */
function useSteady(value) {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json), [json]);
}

/** A waiting log under the user's answers so far. `batch` is useImport's. */
export function useLogReview({log, addLog, logQuery, result}, library) {
  const {known, currency, now} = library;
  const form = useForm({
    defaultValues: {
      ...noLogAnswers(currency),
      fields: log.sheets.map(({fields}) => fields),
      ...log.answers,
    },
  });
  const {control, getValues, setValue} = form;
  const keeping = useLibraryMutation(keepLogAnswers);
  const {mutate: keep} = keeping;
  useEffect(
    () => form.watch((values) => keep(values)).unsubscribe,
    [form, keep],
  );
  const answers = useDeferredValue(useWatch({control}));

  const {
    ticks,
    fields,
    dateOrders,
    currency: ownCurrency,
    ...placing
  } = answers;
  const columns = useSteady(fields);
  const {sheets, ...read} = useMemo(() => {
    const chosen = log.sheets.map((sheet, index) => ({
      ...sheet,
      fields: columns[index],
    }));
    const options = {dateOrder: dateOrders.log, currency: ownCurrency};
    return {sheets: chosen, ...readLog(chosen, options)};
  }, [log.sheets, columns, dateOrders.log, ownCurrency]);
  const {rows} = read;
  const planned = useSteady(placing);
  const items = useMemo(
    () =>
      planLog(rows, known, planned, now).sort(
        (one, other) => placeOf(one) - placeOf(other),
      ),
    [rows, known, planned, now],
  );

  const setByRow = useCallback(
    (name, values) => setValue(name, {...getValues(name), ...values}),
    [getValues, setValue],
  );
  const correcting = useMutation({
    mutationFn: async ({number, typed}) =>
      setByRow('corrections', {[number]: typed}),
  });
  const adding = useMutation({
    mutationFn: (values) => addLog({id: log.id, rows, answers: values}),
  });
  const discarding = useLibraryMutation(discardLog, {
    onSuccess: () => logQuery.refetch(),
  });

  return {
    ...read,
    items,
    ticked: new Set(items.filter((item) => isTicked(item, ticks))),
    sheets,
    form,
    wasStopped: Boolean(result),
    problem: (keeping.error ?? adding.error ?? discarding.error)?.message,
    tick: useCallback(
      ({key}, isOn) => setByRow('ticks', {[key]: isOn}),
      [setByRow],
    ),
    tickAll: (isOn) =>
      setValue(
        'ticks',
        isOn ? {} : Object.fromEntries(items.map(({key}) => [key, false])),
      ),
    correcting,
    confirm: (values) => adding.mutate(values),
    discard: () => discarding.mutate(),
  };
}
