import {read, SSF} from '@e965/xlsx';
import {LIMITS} from '../../contract/limits.js';
import {readCurrency} from './cells.js';

const twoDigits = (number) => String(number).padStart(2, '0');

// From the stored number, since the shown form may drop the century or swap day and month.
function dateText({v, z}, date1904) {
  const minutes = Math.round(v * 1440);
  const {y, m, d} = SSF.parse_date_code(Math.floor(minutes / 1440), {date1904});
  const time = `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
  const date = `${y}-${twoDigits(m)}-${twoDigits(d)}`;
  if (v < 1 || !/[dy]/i.test(z.replace(/\[.*?\]|".*?"/g, ''))) {
    return time;
  }
  return minutes % 1440 ? `${date} ${time}` : date;
}

function numberText({v, z = '', w = ''}) {
  const shownPlaces = /0\.(0+)/.exec(z)?.[1].length;
  const number = String(
    Number(v.toFixed(shownPlaces ? Math.max(shownPlaces, 2) : 8)),
  );
  const sign = w.replace(/[\d.,'\s()-]/g, '');
  // "1.125" could be taken for a thousand.
  const clear = /\.\d{3}$/.test(number) ? `${number}0` : number;
  return readCurrency(sign) ? `${sign} ${clear}` : clear;
}

function textOf(cell, date1904) {
  if (cell?.t !== 'n') {
    return String((cell?.t === 'e' ? cell.w : cell?.v) ?? '');
  }
  return cell.v >= 0 && SSF.is_date(cell.z ?? '')
    ? dateText(cell, date1904)
    : numberText(cell);
}

/** Each sheet of an .xlsx, .xls or .ods file as `{name, cells}`, with every cell as text. */
export function readWorkbook(bytes) {
  const {SheetNames, Sheets, Workbook} = read(bytes, {
    dense: true,
    cellNF: true,
    cellFormula: false,
    cellHTML: false,
    // A web page or a text file named .xls keeps its dates as typed.
    raw: true,
    sheetRows: LIMITS.logRows + 1,
  });
  const date1904 = Workbook?.WBProps?.date1904;
  return SheetNames.map((name) => {
    const {'!data': data = [], '!merges': merges = []} = Sheets[name];
    const cells = Array.from(data, (row = []) =>
      Array.from(row, (cell) => textOf(cell, date1904)),
    );
    // One date merged down two services belongs to both.
    for (const {s: first, e: last} of merges) {
      for (const row of cells.slice(first.r + 1, last.r + 1)) {
        row[first.c] = cells[first.r][first.c];
      }
    }
    return {name, cells};
  });
}
