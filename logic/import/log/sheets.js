import Papa from 'papaparse';
import {AppError} from '../../contract/AppError.js';
import {LIMITS} from '../../contract/limits.js';
import {formatCount, t} from '../../wording/index.js';
import {decodeText} from '../decodeText.js';
import {tooManyBytes} from '../importError.js';
import {listZip, totalOf} from '../zip/listZip.js';
import {guessColumns} from './columns.js';

const SEPARATORS = ['\t', ';', ',', '|'];
const TRIED_ROWS = 40;

const logError = (code, cause, values) =>
  new AppError(code, t(`importLog.problems.${cause}`, values));

const isWorkbook = (name) => /\.(xls[xm]?|ods)$/i.test(name);
export const isLogFile = (name) =>
  isWorkbook(name) || /\.(csv|tsv|tab)$/i.test(name);

const countKnown = ({fields}) =>
  fields.filter((field) => field !== 'other').length;

const tidyCell = (text = '') =>
  text
    .normalize('NFC')
    .replace(/\0/g, '')
    .trim()
    .replace(/^(?:[-–—?]+|n\/a)$/i, '');

function withColumns({name, cells}) {
  if (cells.length > LIMITS.logRows) {
    throw logError('too_large', 'tooManyRows', {
      limit: formatCount(LIMITS.logRows),
    });
  }
  const tidy = cells.map((row) => Array.from(row, tidyCell));
  const columns = guessColumns(tidy);
  // Our own export's texts keep their every space.
  return {name, cells: columns.isOurExport ? cells : tidy, ...columns};
}

function splitRows(typed, options) {
  const text = typed.replace(/\r\n?/g, '\n');
  const parsed = Papa.parse(text, options);
  // A spreadsheet does not quote what it copies, so a quotation mark there is only text.
  return parsed.errors.length && options.delimiter === '\t'
    ? Papa.parse(text, {...options, fastMode: true})
    : parsed;
}

// Papa's own guess is misled by a title above the header, and by decimal commas.
function bestSplit(text) {
  const used = SEPARATORS.filter(
    (mark) => mark === '\t' || text.includes(mark),
  );
  const [best] = used
    .map((delimiter) => {
      const {data} = splitRows(text, {delimiter, preview: TRIED_ROWS});
      const sheet = withColumns({cells: data});
      return {
        delimiter,
        sheet,
        score: countKnown(sheet) + (sheet.headerRow < 0 ? 0 : 1.5),
      };
    })
    .sort((one, other) => other.score - one.score);
  return best;
}

/** Whether pasted text, or a .txt file, is rows of a log and not a sermon. */
export function isLogText(text) {
  const {delimiter, sheet} = bestSplit(text);
  const rows = sheet.cells
    .slice(sheet.headerRow + 1)
    .filter((row) => row.some(Boolean));
  const full = rows.filter((row) => row.length >= countKnown(sheet));
  const isNamed =
    sheet.headerRow >= 0 &&
    sheet.headings.every((heading) => heading.length < 30);
  return (
    countKnown(sheet) >= 2 &&
    full.length > rows.length * 0.8 &&
    (isNamed || (delimiter === '\t' && sheet.fields.includes('date')))
  );
}

function keepLogs(sheets) {
  const logs = sheets
    .map(withColumns)
    .filter(({cells}) => cells.some((row) => /[\p{L}\d]/u.test(row.join())));
  if (!logs.length) {
    throw logError('empty', 'empty');
  }
  return logs;
}

/** As `readSheets`, for pasted rows. */
export function readPastedSheets(text) {
  const {data, errors} = splitRows(text, {
    delimiter: bestSplit(text).delimiter,
    preview: LIMITS.logRows + 1,
  });
  if (errors.length) {
    throw logError('unreadable', 'openQuote', {row: errors[0].row + 1});
  }
  return keepLogs([{name: '', cells: data}]);
}

async function openWorkbook(bytes) {
  if (bytes[0] === 0x50 && bytes[1] === 0x4b) {
    const entries = await listZip({
      size: bytes.length,
      read: ({offset, length}) => bytes.subarray(offset, offset + length),
    }).catch(() => {
      throw logError('unreadable', 'damaged');
    });
    if (totalOf(entries, 'size') > LIMITS.importUnpackedBytes) {
      throw tooManyBytes('unpackedTooLarge', LIMITS.importUnpackedBytes);
    }
  }
  const {readWorkbook} = await import('./workbook.js');
  try {
    return readWorkbook(bytes);
  } catch ({message}) {
    throw logError(
      'unreadable',
      /password|encrypt/i.test(message) ? 'locked' : 'damaged',
    );
  }
}

/** A log's sheets that hold anything: `{name, cells}`, with what `guessColumns` gives. */
export async function readSheets({name, bytes, encoding}) {
  // Our own CSV holds every manuscript, and is not packed as a workbook is.
  const limit = isWorkbook(name)
    ? LIMITS.importFileBytes
    : LIMITS.importUnpackedBytes;
  if (bytes.length > limit) {
    throw tooManyBytes('fileTooLarge', limit);
  }
  return isWorkbook(name)
    ? keepLogs(await openWorkbook(bytes))
    : readPastedSheets(decodeText(bytes, encoding));
}
