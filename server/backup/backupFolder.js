// A backup is laid out like DATA_DIR, with a manifest that is written last.
import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import * as fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {AppError} from '../../logic/contract/AppError.js';
import {migrate} from '../database/migrate.js';
import {sqliteFile} from '../database/openDatabase.js';
import {openSqlite} from '../database/sqlite.js';
import {createDiskBlobs, flush} from '../files/diskBlobs.js';
import {blobFolder} from '../files/openBlobs.js';
import {version} from '../version.js';
import {copyBack, copyOut, countAccounts} from './copyStorage.js';

const FORMAT = 1;

const manifestFile = (folder) => join(folder, 'backup.json');
const refusal = (message) => new AppError('backup_refused', message);

async function checksumOf(file) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}

async function withBackup({databaseFile, folder}, work) {
  const db = openSqlite(databaseFile);
  try {
    await migrate(db);
    return await work({db, blobs: createDiskBlobs(blobFolder(folder))});
  } finally {
    await db.destroy();
  }
}

/** Gives the counts of `accounts`, of `files`, and of files that were `gone`. */
export async function writeBackup(live, folder) {
  await fs.mkdir(folder, {recursive: true, mode: 0o700});
  if ((await fs.readdir(folder)).length > 0) {
    throw refusal(`${folder} is not empty. Name a new folder for the backup.`);
  }
  const databaseFile = sqliteFile(folder);
  const counts = await withBackup({databaseFile, folder}, (backup) =>
    copyOut(live, backup),
  );
  const manifest = {
    format: FORMAT,
    version,
    created_at: new Date().toISOString(),
    database_sha256: await checksumOf(databaseFile),
    accounts: counts.accounts,
    files: counts.files,
  };
  const text = `${JSON.stringify(manifest, null, 2)}\n`;
  await fs.writeFile(manifestFile(folder), text);
  await flush(manifestFile(folder));
  await flush(folder, {isFolder: true});
  return counts;
}

async function readManifest(folder) {
  const manifest = await fs
    .readFile(manifestFile(folder), 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  if (!manifest?.format) {
    throw refusal(
      `${folder} is not a finished backup: its backup.json cannot be read.`,
    );
  }
  if (manifest.format > FORMAT) {
    throw refusal(
      `${folder} was made by a newer version (${manifest.version}). Upgrade to restore it.`,
    );
  }
  if (manifest.database_sha256 !== (await checksumOf(sqliteFile(folder)))) {
    throw refusal(`${sqliteFile(folder)} has changed since the backup.`);
  }
  return manifest;
}

/** Gives the backup's manifest. */
export async function restoreBackup(live, folder, {force} = {}) {
  const manifest = await readManifest(folder);
  if (!force && (await countAccounts(live.db)) > 0) {
    throw refusal(
      'This server already has accounts. Add --force to replace all its data with the backup.',
    );
  }
  // An older backup needs migrating, which must not touch the original.
  const scratch = await fs.mkdtemp(join(tmpdir(), 'sermon-library-'));
  try {
    const databaseFile = sqliteFile(scratch);
    await fs.copyFile(sqliteFile(folder), databaseFile);
    await fs.chmod(databaseFile, 0o600);
    await withBackup({databaseFile, folder}, (backup) =>
      copyBack(backup, live, Date.now()),
    );
  } finally {
    await fs.rm(scratch, {recursive: true});
  }
  return manifest;
}
