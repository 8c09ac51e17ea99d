import {LIMITS} from '../contract/limits.js';
import {decodeText} from './decodeText.js';
import {tooManyBytes} from './importError.js';
import {isLogFile, isLogText, readSheets} from './log/sheets.js';
import {
  isJsonFile,
  openCsvExport,
  openJsonExport,
} from './exports/readExport.js';

const SAMPLED_BYTES = 20_000;

async function holdsLog({name, size, read}) {
  if (!/\.te?xt$/i.test(name)) {
    return isLogFile(name);
  }
  const start = await read({offset: 0, length: Math.min(size, SAMPLED_BYTES)});
  try {
    // Only its tabs, commas and dates matter here, so any encoding will do.
    return isLogText(decodeText(start, 'windows-1252'));
  } catch {
    return false;
  }
}

/**
 * For picked files that hold records and not sermons: the `source` of one of our exports,
 * or the `sheets` of a log. Otherwise null. An `encoding_unknown` error has its `file`.
 */
export async function openRecords(files, encoding) {
  if (files.length === 1 && isJsonFile(files[0].name)) {
    return {source: openJsonExport(files[0])};
  }
  for (const file of files) {
    if (!(await holdsLog(file))) {
      return null;
    }
  }
  const sheets = [];
  for (const {name, size, read} of files) {
    if (size > LIMITS.importUnpackedBytes) {
      throw tooManyBytes('fileTooLarge', LIMITS.importUnpackedBytes);
    }
    const bytes = await read();
    // Among several files, only those that need it take the chosen encoding.
    const own = await readSheets({name, bytes}).catch((error) => {
      if (error.code === 'encoding_unknown' && encoding) {
        return readSheets({name, bytes, encoding});
      }
      throw Object.assign(error, {file: {name, bytes}});
    });
    sheets.push(
      ...own.map((sheet) => ({
        ...sheet,
        name: files.length > 1 ? `${name} ${sheet.name}`.trim() : sheet.name,
      })),
    );
  }
  return sheets.every(({isOurExport}) => isOurExport)
    ? {source: openCsvExport(sheets)}
    : {sheets};
}
