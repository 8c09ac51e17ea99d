import {AppError} from '../contract/AppError.js';
import {LIMITS} from '../contract/limits.js';
import {isSystemFile, isZip} from './fileKinds.js';
import {importError, tooManyBytes} from './importError.js';
import {checkFile} from './readers/formats.js';
import {listZip, tooManyFiles} from './zip/listZip.js';
import {unpackEntry} from './zip/unpackEntry.js';

// On a Mac, a Pages document can be a folder of parts.
const INSIDE_PAGES = /(\.pages)\/.*$/i;

/** Whatever goes wrong in reading from the device becomes a problem of that file. */
const withClearErrors = (source) => ({
  ...source,
  async read(range) {
    try {
      return await source.read(range);
    } catch {
      throw importError('unreadable', 'notOpened');
    }
  },
});

async function filesInZip(archive) {
  if (archive.size > LIMITS.importZipBytes) {
    throw tooManyBytes('zipTooLarge', LIMITS.importZipBytes);
  }
  const files = (await listZip(archive))
    .filter(({name}) => !isSystemFile(name))
    .map((entry) => ({
      name: entry.name.replace(INSIDE_PAGES, '$1'),
      size: entry.size,
      read: () => unpackEntry(archive, entry),
    }));
  return files.filter(
    ({name}, index) =>
      !/\.pages$/i.test(name) || name !== files[index - 1]?.name,
  );
}

// "Part 2" comes before "Part 10", as in a computer's own list of files.
const sortKey = ({name}) =>
  name
    .toLowerCase()
    .replace(/\.\w+$/, '')
    .replace(/\d+/g, (digits) => digits.padStart(12, '0'));

const inNameOrder = (files) =>
  files
    .map((file) => ({file, key: sortKey(file)}))
    .sort((one, other) => (one.key > other.key) - (one.key < other.key))
    .map(({file}) => file);

/**
 * The files to import from what was picked (`[{name, size, read(range?)}]`), in
 * order of name, with each ZIP opened out and nothing unpacked yet. A bad ZIP among
 * other files is listed with its `error`.
 */
export async function listFiles(sources) {
  let files = [];
  for (const source of sources.filter(({name}) => !isSystemFile(name))) {
    const file = withClearErrors(source);
    try {
      files = files.concat(isZip(file.name) ? await filesInZip(file) : file);
    } catch (error) {
      if (sources.length === 1 || !(error instanceof AppError)) {
        throw error;
      }
      files.push({...file, error});
    }
    if (files.length > LIMITS.importFiles) {
      throw tooManyFiles();
    }
  }
  if (!files.length) {
    throw importError('empty', 'noFiles');
  }
  return inNameOrder(files);
}

/** The bytes of one listed file. One of the wrong type or size is refused unread. */
export async function readListedFile(file) {
  if (file.error) {
    throw file.error;
  }
  checkFile(file);
  return file.read();
}
