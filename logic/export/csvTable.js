import Papa from 'papaparse';
import {AppError} from '../contract/AppError.js';
import {t} from '../wording/index.js';

// Excel holds 32,767 UTF-16 units in a cell, and spills the rest into new rows.
const CELL_LENGTH = 32_000;
const OPTIONS = {
  // Papa's own pattern misses a formula behind a space or in full-width signs.
  escapeFormulae: /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/,
  // Where lists use semicolons, Excel splits an unquoted cell at them.
  quotes: (value) => value.includes(';') || value.includes('\t'),
};

const splitsPair = (text, at) => text.codePointAt(at - 1) > 0xffff;

/** Cuts text into `count` cells, never inside a character. */
function cutIntoCells(text, count) {
  if (text.length > count * CELL_LENGTH) {
    throw new AppError('library_changed', t('exporting.changedMeanwhile'));
  }
  if (count === 1) {
    return [text];
  }
  const edge = (index) => {
    const at = index * CELL_LENGTH;
    return splitsPair(text, at) ? at - 1 : at;
  };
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
