import memoize from 'lodash.memoize';
import {minorDigits} from '../../engagements/money.js';
import {readAmount} from '../../engagements/readAmount.js';
import {addReferences, parseReadings} from '../../scripture/index.js';
import {THEME_SEPARATOR, withThemes} from '../../sermons/themeList.js';
import {t} from '../../wording/index.js';
import {
  isSharedSign,
  readCurrency,
  readDate,
  readMoney,
  readOffset,
  readPaid,
  readTime,
} from './cells.js';
import {isLog, listRecords} from './records.js';
import {readSheets} from './sheets.js';

// Counts in hundredths, as any code that ISO 4217 lacks does.
const NO_CURRENCY = '?';
// Only our own export has these.
const EXPORTED =
  'id sermon_id is_public created_at status summary outline manuscript'.split(
    ' ',
  );

/** The value that all of `values` agree on, leaving out those that say nothing. */
function agreed(values) {
  const given = new Set(values.filter(Boolean));
  return given.size === 1 ? [...given][0] : null;
}

/** What a whole sheet settles for the cells that are unclear by themselves. */
function habitsOf({fields, headings}, records, ownCurrency) {
  const amountHeading = headings[fields.indexOf('amount')] ?? '';
  const signs = [
    ...amountHeading.split(/[\s()[\]_]+/),
    ...records.map(({money, currency}) => currency ?? money?.sign ?? ''),
  ];
  const currency = agreed(
    [...new Set(signs)].map((sign) => readCurrency(sign, ownCurrency)),
  );
  const marks = records.map(({paid}) => paid && readPaid(paid));
  return {
    dateOrder: agreed(records.map(({day}) => day?.order)),
    decimalMark: agreed(
      records.map(({money}) => /([.,])\d\d?$/.exec(money?.number)?.[1]),
    ),
    currency,
    hasCurrency: Boolean(currency) && !signs.some(isSharedSign),
    // A repeated sermon repeats its passage.
    referencesOf: memoize(referencesOf, (...texts) => texts.join('\n')),
    // Where paid fees are ticked and nothing says "no", a blank says it.
    paidIfBlank: marks.includes(true) && !marks.includes(false) ? false : null,
  };
}

function feeOf({amount, money, currency: written}, habits, ownCurrency) {
  if (!amount) {
    return {minor: null, currency: null};
  }
  const sign = written || money?.sign;
  const currency = sign
    ? readCurrency(sign, ownCurrency)
    : (habits.currency ?? ownCurrency);
  const {minor = null, problem} =
    money && (currency || !sign)
      ? readAmount(money.number, {
          currency: currency ?? NO_CURRENCY,
          // Three figures after a mark are thousands, unless the money has thousandths.
          decimalSeparator:
            habits.decimalMark ?? (minorDigits(currency) === 3 && '.'),
        })
      : {problem: true};
  return {minor, currency: problem ? null : (currency ?? null), problem};
}

const leavesCurrencyOpen = ({money, currency}, habits) =>
  money &&
  (currency || money.sign
    ? isSharedSign(currency || money.sign)
    : !habits.hasCurrency);

function referencesOf(passage, scripture = '') {
  const main = addReferences([], parseReadings(passage));
  const primary = main.find(({book_code}) => book_code);
  if (primary) {
    primary.is_primary = true;
  }
  return scripture ? addReferences(main, parseReadings(scripture)) : main;
}

function toRow(record, habits, {dateOrder, currency}) {
  const {day} = record;
  const date =
    day?.date ?? day?.readings[habits.dateOrder ?? dateOrder] ?? null;
  const timeBesideDate =
    /\d:\d\d|\d ?[ap]m\b/i.test(record.date) && readTime(record.date);
  const time = (record.time && readTime(record.time)) || timeBesideDate || null;
  const fee = feeOf(record, habits, currency);
  const paid = record.paid ? readPaid(record.paid) : habits.paidIfBlank;
  const unread = Object.entries({
    date: !day,
    time: !time,
    amount: fee.problem,
    currency: fee.problem,
    paid: paid === null,
  })
    .filter(([field, isUnread]) => isUnread && record[field])
    .map(([field]) => field);
  const row = {
    sheet: record.sheet,
    line: record.line,
    date,
    time,
    utc_offset_minutes: readOffset(record.time_zone ?? ''),
    church: record.church ?? null,
    location: record.location ?? null,
    occasion: record.occasion ?? null,
    title: record.title ?? null,
    series: record.series ?? null,
    themes: withThemes(
      [],
      (record.themes ?? '').split(record.id ? '; ' : THEME_SEPARATOR),
    ),
    references: habits.referencesOf(record.passage ?? '', record.scripture),
    honorarium_minor: fee.minor,
    currency: fee.currency,
    paid,
    notes: [
      record.notes,
      ...record.others,
      ...unread.map(
        (field) => `${t(`importLog.fields.${field}`)}: ${record[field]}`,
      ),
    ]
      .filter(Boolean)
      .join('\n'),
    unread,
  };
  EXPORTED.filter((name) => name in record).forEach((name) => {
    row[name] = record[name];
  });
  return row;
}

/**
 * The `rows` of these sheets under their `fields`, and the lines `leftOut`. A cell that
 * cannot be read goes to its row's notes, and its field is listed in `unread`. `paid` is
 * null where the log does not say.
 *
 * `answers` are the user's `{dateOrder, currency}`. Until they are given, `unclearDate` is
 * a date whose day and month the log does not settle, and `needsCurrency` says that a fee
 * does not name its own.
 */
export function readLog(sheets, answers = {}) {
  const logs = sheets.filter(isLog).map((sheet) => {
    const {records, leftOut} = listRecords(sheet);
    for (const record of records) {
      record.day = record.date && readDate(record.date, record.year);
      record.money = record.amount && readMoney(record.amount);
    }
    return {
      records,
      leftOut,
      habits: habitsOf(sheet, records, answers.currency),
    };
  });
  // One year's sheet can settle another's.
  const usualOrder = agreed(
    logs.flatMap(({records}) => records.map(({day}) => day?.order)),
  );
  const dateOrder = usualOrder ?? answers.dateOrder;
  const unsettled = usualOrder
    ? []
    : logs.filter(({habits}) => !habits.dateOrder);
  return {
    rows: logs.flatMap(({records, habits}) =>
      records.map((record) => toRow(record, habits, {...answers, dateOrder})),
    ),
    leftOut: logs.flatMap(({leftOut}) => leftOut),
    needsCurrency: logs.some(({records, habits}) =>
      records.some((record) => leavesCurrencyOpen(record, habits)),
    ),
    unclearDate:
      unsettled.flatMap(({records}) => records).find(({day}) => day?.readings)
        ?.day ?? null,
  };
}

/** A log file's `sheets`, with what `readLog` gives under the guessed columns. */
export async function readPreachingLog({name, bytes, encoding, ...answers}) {
  const sheets = await readSheets({name, bytes, encoding});
  return {sheets, ...readLog(sheets, answers)};
}
