import {withoutFormulaGuard} from '../../export/csvTable.js';

const DITTO = /^(?:["”“〃]|''|ditto|do\.|same(?: as above)?)$/i;
const TOTAL =
  /^(?:\d{4} |grand |sub-? ?)?(?:totals?|sum|summe|gesamt)(?: (?:for |of )?(?:\d{4}|fees|paid|honoraria|sermons|amount))?\b[^\p{L}]*$/iu;
const YEAR = /(?:^|\D)((?:19|20)\d\d)(?!\d)/;
const SEPARATORS = {passage: '; ', themes: ', ', notes: '\n'};

/** Whether a sheet has a column that makes it a log, unlike a sheet of totals or addresses. */
export const isLog = ({fields}) =>
  fields.includes('title') ||
  fields.includes('passage') ||
  (fields.includes('date') && fields.includes('church'));

const oneLine = (text, field) =>
  SEPARATORS[field] ? text : text.replace(/\s+/g, ' ');

function recordOf(row, {fields, headings, isOurExport}, above) {
  const record = {others: []};
  fields.forEach((field, column) => {
    const text = row[column];
    if (!text || field === 'ignored') {
      return;
    }
    if (isOurExport) {
      // A long text continues in the next column.
      record[field] = (record[field] ?? '') + withoutFormulaGuard(text);
    } else if (field === 'other') {
      record.others.push(
        headings[column] ? `${headings[column]}: ${text}` : text,
      );
    } else {
      const meant = DITTO.test(text) ? above?.[field] : oneLine(text, field);
      record[field] = [record[field], meant]
        .filter(Boolean)
        .join(SEPARATORS[field] ?? ' ');
    }
  });
  return record;
}

function whyLeftOut(row, record, {headings, fields}) {
  const filled = row.filter(Boolean);
  if (
    filled.length > 1 &&
    row.every((text, column) => !text || text === headings[column])
  ) {
    return 'heading';
  }
  if (
    filled.some((text) => TOTAL.test(text)) &&
    !(record.date && record.church)
  ) {
    return 'total';
  }
  // A lone cell that starts a row of a dated log heads a year or a month.
  if (filled.length === 1 && row[0] && fields.includes('date')) {
    return 'heading';
  }
  return record.title ||
    record.passage ||
    record.church ||
    (record.date && record.amount)
    ? null
    : 'unnamed';
}

/**
 * A sheet's `records`, each the text of one row by field, and the rows `leftOut` with
 * the reason. A record's `year` is for a date written without one.
 */
export function listRecords(sheet) {
  const records = [];
  const leftOut = [];
  let year = YEAR.exec(sheet.name)?.[1];
  sheet.cells.forEach((row, index) => {
    const place = {sheet: sheet.name, line: index + 1};
    if (index === sheet.headerRow || !row.some(Boolean)) {
      return;
    }
    const record = recordOf(row, sheet, records.at(-1));
    const reason =
      index < sheet.headerRow ? 'heading' : whyLeftOut(row, record, sheet);
    if (!reason) {
      records.push(Object.assign(record, place, {year: record.year ?? year}));
      return;
    }
    const text = row.filter(Boolean).join(', ');
    leftOut.push({...place, reason, text});
    year = (reason === 'heading' && YEAR.exec(text)?.[1]) || year;
  });
  return {records, leftOut};
}
