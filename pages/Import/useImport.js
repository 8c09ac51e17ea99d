import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {keepOriginal} from '../../data/attachments/keepOriginal.js';
import {readBatch} from '../../data/database/imports/entries.js';
import {pickDocuments} from '../../data/device/documentPicker.js';
import {readPickedBytes, releasePicked} from '../../data/device/files.js';
import {importBatch} from '../../data/import/importBatch.js';
import {stageFiles} from '../../data/import/stageFiles.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {isZip} from '../../logic/import/fileKinds.js';
import {withFileName} from '../../logic/import/importError.js';
import {listFiles} from '../../logic/import/listFiles.js';
import {t} from '../../logic/wording/index.js';
import {useLeaveGuard} from '../shared/useLeaveGuard.js';
import {useSingleSermon} from './useSingleSermon.js';
import {useUndo} from './useUndo.js';

const PROGRESS_INTERVAL_MS = 100;

/** The two long jobs of a batch: reading its files, and importing them. */
function useBatch(keepsOriginals) {
  const {db} = useLibrary();
  const [progress, setProgress] = useState(null);
  const [result, setResult] = useState(null);
  const running = useRef(null);
  const query = useLibraryQuery({
    key: ['importBatch'],
    read: readBatch,
    enabled: !progress,
  });

  useEffect(() => () => running.current?.abort(), []);

  async function run(job, total, work) {
    running.current = new AbortController();
    setResult(null);
    setProgress({job, done: 0, total});
    let shownAt = Date.now();
    function onProgress(counts) {
      const isLast = counts.done === counts.total;
      if (isLast || Date.now() - shownAt >= PROGRESS_INTERVAL_MS) {
        shownAt = Date.now();
        setProgress({job, ...counts});
      }
    }
    try {
      await work({signal: running.current.signal, onProgress});
    } finally {
      await query.refetch();
      setProgress(null);
    }
  }

  return {
    query,
    waiting: query.data,
    progress,
    result,
    read: (files) =>
      run('reading', files.length, (options) =>
        stageFiles(db, files, {
          ...options,
          keepOriginal: keepsOriginals ? keepOriginal : undefined,
        }),
      ),
    add: (batch, total) =>
      run('importing', total, async (options) =>
        setResult({id: batch.id, ...(await importBatch(db, batch, options))}),
      ),
    stop: () => running.current.abort(),
    clearResult: () => setResult(null),
  };
}

const asSource = (picked) => ({
  name: picked.name,
  size: picked.size,
  read: (range) => readPickedBytes(picked, range),
});

function currentStep(batch, single) {
  if (batch.progress) {
    return 'progress';
  }
  if (batch.result?.isWhole) {
    return 'finished';
  }
  if (batch.waiting) {
    return 'review';
  }
  return single.proposal ? 'proposal' : 'start';
}

export function useImport() {
  const navigation = useNavigation();
  const [pasted, setPasted] = useState('');
  const [keepsOriginals, setKeepsOriginals] = useState(false);
  const batch = useBatch(keepsOriginals);
  const single = useSingleSermon({keepsOriginals, onRepeat: batch.read});
  const step = currentStep(batch, single);
  const undo = useUndo({
    enabled: step === 'start',
    onUndone: batch.clearResult,
  });

  const picking = useMutation({
    onMutate: () => undo.clearOutcome(),
    async mutationFn(choice) {
      const picked = await choice;
      const only = picked.length === 1 && picked[0];
      try {
        const files = picked.length && (await listFiles(picked.map(asSource)));
        if (only && !isZip(only.name)) {
          await single.readFile(files[0]);
        } else if (files) {
          await batch.read(files);
        }
      } catch (error) {
        throw only ? withFileName(error, only.name) : error;
      } finally {
        await Promise.all(picked.map(releasePicked));
      }
    },
  });
  const pasting = useMutation({
    mutationFn() {
      if (!pasted.trim()) {
        throw new Error(t('importing.start.nothingPasted'));
      }
      return single.readText(pasted);
    },
  });

  // Back steps out of what is under way; only from the start does it leave.
  const goBack = {progress: batch.stop, proposal: single.goBack}[step];
  usePreventRemove(Boolean(goBack), ({data: {action}}) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : goBack(),
  );
  const leaving = useLeaveGuard(!goBack && pasted.trim() !== '');

  return {
    step,
    single,
    batch,
    undo,
    close: navigation.goBack,
    leaving,
    start: {
      query: batch.query,
      // A browser opens its picker only straight from the tap.
      pick: () => picking.mutate(pickDocuments({purpose: 'import'})),
      keepsOriginals,
      setKeepsOriginals,
      isPicking: picking.isPending,
      pickProblem: picking.error?.message,
      pasted,
      paste(text) {
        pasting.reset();
        setPasted(text);
      },
      readPasted: pasting.mutate,
      pasteProblem: pasting.error?.message,
    },
  };
}
