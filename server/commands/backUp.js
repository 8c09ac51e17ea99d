import {resolve} from 'node:path';
import {restoreBackup, writeBackup} from '../backup/backupFolder.js';
import {withStorage} from './withStorage.js';

const datedName = () =>
  `sermon-library-backup-${new Date().toISOString().slice(0, 19).replaceAll(':', '')}`;

const contents = ({accounts, files}) =>
  `accounts: ${accounts}, files: ${files}`;

export async function backUp(settings, {folder = datedName()}) {
  const path = resolve(folder);
  // A mistyped setting must not give a backup that is complete and empty.
  const counts = await withStorage(
    settings,
    (live) => writeBackup(live, path),
    {mustExist: true},
  );
  console.log(`Backed up to ${path} (${contents(counts)}).`);
  if (counts.gone > 0) {
    console.error(
      `Files left out because the store no longer has them: ${counts.gone}.`,
    );
  }
}

export async function restore(settings, {folder, force}) {
  const manifest = await withStorage(settings, (live) =>
    restoreBackup(live, resolve(folder), {force}),
  );
  console.log(
    `Restored the backup of ${manifest.created_at} (${contents(manifest)}). Devices will send what it lacks.`,
  );
}
