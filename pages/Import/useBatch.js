import {useEffect, useRef, useState} from 'react';
import {readBatch} from '../../data/database/imports/entries.js';
import {importBatch} from '../../data/import/importBatch.js';
import {stageFiles} from '../../data/import/stageFiles.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';

const PROGRESS_INTERVAL_MS = 100;

/** The two long jobs of a batch: reading its files, and importing them. */
export default function useBatch() {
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
      run('reading', files.length, (options) => stageFiles(db, files, options)),
    add: (batch, total) =>
      run('importing', total, async (options) =>
        setResult({id: batch.id, ...(await importBatch(db, batch, options))}),
      ),
    stop: () => running.current.abort(),
    clearResult: () => setResult(null),
  };
}
