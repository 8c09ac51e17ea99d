import {useState} from 'react';
import {countExported} from '../../data/database/export.js';
import {
  clearExportFiles,
  createExportFile,
} from '../../data/device/exportFiles.js';
import {shareFiles} from '../../data/device/share.js';
import {exportLibrary} from '../../data/export/exportLibrary.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';

export function useExport() {
  const {account} = useLibrary();
  const [sermonsWritten, setSermonsWritten] = useState(0);
  const counts = useLibraryQuery({
    key: ['exportCounts'],
    read: countExported,
  });

  const exporting = useLibraryMutation(
    async (db, format) => {
      setSermonsWritten(0);
      // The last export is kept until now, since another app may still be reading it.
      await clearExportFiles();
      const files = await exportLibrary({
        db,
        format,
        account,
        createFile: createExportFile,
        onProgress: setSermonsWritten,
      }).catch(async (error) => {
        await clearExportFiles();
        throw error;
      });
      await shareFiles(files);
      return files;
    },
    // In turn, so that one export never clears the files of another.
    {scope: {id: 'export'}},
  );

  const resending = useLibraryMutation((db, file) => shareFiles([file]));

  return {
    counts,
    start(format) {
      resending.reset();
      exporting.mutate(format);
    },
    runningFormat: exporting.isPending ? exporting.variables : null,
    sermonsWritten,
    files: exporting.data,
    saveAgain: resending.mutate,
    problem: (exporting.error ?? resending.error)?.message,
  };
}
