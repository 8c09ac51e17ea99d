import Papa from 'papaparse';
import {AppError} from '../contract/AppError.js';
import {t} from '../wording/index.js';

// Excel holds 32,767 UTF-16 units in a cell, and spills the rest into new rows.
const CELL_LENGTH = 32_000;
const SPARE_LENGTH = 700;
// Papa's own pattern misses a formula behind a space or in full-width signs.
// A typed apostrophe before one is guarded too, so that reading the file back can tell.
const NEEDS_GUARD = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
const OPTIONS = {
  escapeFormulae: NEEDS_GUARD,
  // Where lists use semicolons, Excel splits an unquoted cell at them.
  quotes: (value) => value.includes(';') || value.includes('\t'),
};

/** A cell of our own export as it was written, before Papa guarded it. */
export const withoutFormulaGuard = (cell) =>
  cell[0] === "'" && NEEDS_GUARD.test(cell.slice(1)) ? cell.slice(1) : cell;

const splitsPair = (text, at) => text.codePointAt(at - 1) > 0xffff;

/** The place at or soon after `at` where a cut splits no character and starts no cell that needs a guard. */
function placeToCut(text, at) {
  const isSafe = (place) =>
    !splitsPair(text, place) &&
    !NEEDS_GUARD.test(text.slice(place, place + SPARE_LENGTH));
  for (let place = at; place < at + SPARE_LENGTH; place += 1) {
    if (isSafe(place)) {
      return place;
    }
  }
  return splitsPair(text, at) ? at + 1 : at;
}

function cutIntoCells(text, count) {
  if (text.length > count * CELL_LENGTH) {
    throw new AppError('library_changed', t('exporting.changedMeanwhile'));
  }
  if (count === 1) {
    return [text];
  }
  const edge = (index) => index && placeToCut(text, index * CELL_LENGTH);
  return Array.from({length: count}, (_, index) =>
    text.slice(edge(index), edge(index + 1)),
  );
}

const lines = (rows) => `${Papa.unparse(rows, OPTIONS)}\r\n`;

/**
 * CSV text in pieces: `header`, then `rows(items)` for each page. A column whose
 * `lengths` entry outgrows a cell continues in `name_2`, `name_3` and so on.
 */
export function csvTable(columns, lengths) {
  const layout = Object.entries(columns).map(([name, valueOf]) => ({
    name,
    valueOf,
    cells: Math.ceil((lengths[name] || 1) / CELL_LENGTH),
  }));
  const names = layout.flatMap(({name, cells}) =>
    Array.from({length: cells}, (_, index) =>
      index ? `${name}_${index + 1}` : name,
    ),
  );
  function cellsOf(item) {
    const row = [];
    for (const {valueOf, cells} of layout) {
      row.push(...cutIntoCells(String(valueOf(item) ?? ''), cells));
    }
    return row;
  }
  return {
    header: Papa.BYTE_ORDER_MARK + lines([names]),
    rows: (items) => lines(items.map(cellsOf)),
  };
}
