import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {keepOriginal} from '../../data/attachments/keepOriginal.js';
import {readBatch} from '../../data/database/imports/entries.js';
import {pickDocuments} from '../../data/device/documentPicker.js';
import {readPickedBytes, releasePicked} from '../../data/device/files.js';
import {importBatch} from '../../data/import/importBatch.js';
import {importExport} from '../../data/import/importExport.js';
import {
  importLog,
  readWaitingLog,
  stageLog,
} from '../../data/import/importLog.js';
import {stageFiles} from '../../data/import/stageFiles.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {newId} from '../../logic/contract/ids.js';
import {isZip} from '../../logic/import/fileKinds.js';
import {withFileName} from '../../logic/import/importError.js';
import {listFiles} from '../../logic/import/listFiles.js';
import {isLogText, readPastedSheets} from '../../logic/import/log/sheets.js';
import {openRecords} from '../../logic/import/openRecords.js';
import {t} from '../../logic/wording/index.js';
import {useLeaveGuard} from '../common/useLeaveGuard.js';
import {useSingleSermon} from './useSingleSermon.js';
import {useUndo} from './useUndo.js';

const PROGRESS_INTERVAL_MS = 100;

/** The long jobs: reading a batch's files, and importing a batch, a log or an export. */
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

  // Read once, and again after each job: every answer is a commit, and a log is long.
  const logQuery = useLibraryQuery({
    key: ['importLog'],
    read: readWaitingLog,
    once: true,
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
      await Promise.all([query.refetch(), logQuery.refetch()]);
      setProgress(null);
    }
  }

  const add = (job, importer, what, total) =>
    run(job, total, async (options) =>
      setResult({id: what.id, ...(await importer(db, what, options))}),
    );

  return {
    query,
    waiting: query.data,
    log: logQuery.data,
    logQuery,
    progress,
    result,
    read: (files) =>
      run('reading', files.length, (options) =>
        stageFiles(db, files, {
          ...options,
          keepOriginal: keepsOriginals ? keepOriginal : undefined,
        }),
      ),
    readLog: (sheets) => stageLog(db, sheets).then(() => logQuery.refetch()),
    add: (batch, total) => add('importing', importBatch, batch, total),
    addLog: (log) => add('importing', importLog, log, log.rows.length),
    addExport: (source) =>
      add('restoring', importExport, {id: newId(), source}, source.size),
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
  if (batch.log) {
    return 'log';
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

  async function open(sources, encoding) {
    const only = sources.length === 1 && sources[0];
    const files = await listFiles(sources);
    const records = await openRecords(files, encoding);
    if (records?.source) {
      await batch.addExport(records.source);
    } else if (records) {
      await batch.readLog(records.sheets);
    } else if (only && !isZip(only.name)) {
      await single.readFile(files[0], encoding);
    } else {
      await batch.read(files);
    }
  }

  // The files stay picked while the user is asked for their encoding.
  const [undecoded, setUndecoded] = useState(null);
  const release = (picked) => Promise.all(picked.map(releasePicked));
  const picking = useMutation({
    onMutate: () => undo.clearOutcome(),
    async mutationFn(choice) {
      const picked = await choice;
      try {
        await (picked.length && open(picked.map(asSource)));
      } catch (error) {
        if (error.code === 'encoding_unknown') {
          return setUndecoded({picked, sample: error.file});
        }
        await release(picked);
        const named = error.file ?? (picked.length === 1 && picked[0]);
        throw named ? withFileName(error, named.name) : error;
      }
      return release(picked);
    },
  });
  function stopDecoding() {
    release(undecoded.picked);
    setUndecoded(null);
  }
  const decoding = useMutation({
    mutationFn: (encoding) => open(undecoded.picked.map(asSource), encoding),
    onSuccess: stopDecoding,
  });
  const pasting = useMutation({
    mutationFn() {
      if (!pasted.trim()) {
        throw new Error(t('importing.start.nothingPasted'));
      }
      if (!isLogText(pasted)) {
        return single.readText(pasted);
      }
      return batch.readLog(readPastedSheets(pasted)).then(() => setPasted(''));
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
    encoding: undecoded && {
      samples: [undecoded.sample],
      choice: decoding,
      onClose() {
        decoding.reset();
        stopDecoding();
      },
    },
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
