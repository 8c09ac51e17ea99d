import {currencyChoices} from '../../engagements/money.js';
import {findDate} from '../dates.js';

// What one cell of a log says. Each reader gives null for text that is not of its kind.

const DAY_MS = 24 * 60 * 60 * 1000;
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
// 1954 to 2064: a date that lost its format on the way out of a spreadsheet.
const DAY_NUMBER = /^[2-5]\d{4}(?:[.,]\d+)?$/;
const DAY_OR_MONTH_FIRST = /^\D*(\d\d?)[-/._ ]+(\d\d?)[-/._ ]+\d/;

/**
 * As `findDate`, with the `order` that the numbers prove, if any. A date such as
 * "21 April" takes `year`.
 */
export function readDate(text, year) {
  if (DAY_NUMBER.test(text)) {
    const day = new Date(SPREADSHEET_DAY_ZERO + parseInt(text, 10) * DAY_MS);
    return {written: text, date: day.toISOString().slice(0, 10)};
  }
  const gap = /^\d+([-/.])\d+\.?$/.exec(text)?.[1] ?? ' ';
  const whole = year ? `${text.replace(/\.$/, '')}${gap}${year}` : text;
  const found = findDate(text) ?? findDate(whole);
  const [, first, second] = DAY_OR_MONTH_FIRST.exec(found?.written) ?? [];
  const order = (first > 12 && 'dayFirst') || (second > 12 && 'monthFirst');
  return found && {...found, order};
}

const CLOCK =
  /(?:^|[\sT,(])(\d\d?)(?:[:.h]?(\d\d))?(?::\d\d(?:\.\d+)?)?\s?(?:([ap])\.?m?\.?|Uhr|hrs|h)?\s?(?:Z|[+-]\d\d:?\d\d)?\)?$/i;

/** "HH:mm" for the time that ends `text`. A bare number is no time. */
export function readTime(text) {
  const [written = '', hour, minute = '00', half] =
    CLOCK.exec(text.replace(/\b(12 ?)?noon$/i, '12:00')) ?? [];
  const isBare = /^\W?\d+$/.test(written) && !/^\d{3,4}$/.test(text);
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  return !written || isBare || hour > (half ? 12 : 23) || minute > 59
    ? null
    : `${String(hours).padStart(2, '0')}:${minute}`;
}

/** Minutes ahead of UTC, from "UTC-06:00". */
export function readOffset(text) {
  const [, sign, hours, minutes = 0] =
    /^(?:UTC|GMT)? ?([+-])(1[0-7]|0?\d):?([0-5]\d)?$/i.exec(text) ?? [];
  return sign ? Number(`${sign}1`) * (hours * 60 + Number(minutes)) + 0 : null;
}

const YES =
  /^(y|yes|true|1|x|paid|pd|received|recd|done|ok|cash|cheque|check|bacs|transfer|ja|oui|s[ií]m?|wahr|[✓✔☑✅])(?![\p{L}\d])/iu;
const NO =
  /^(n|no|not|false|0|unpaid|owed|owing|due|pending|outstanding|awaiting|nein|non|não|falsch|[✗✘☐❌])(?![\p{L}\d/])/iu;

/** True or false. The day on which a fee was paid says that it was. */
export function readPaid(text) {
  if (NO.test(text)) {
    return false;
  }
  return YES.test(text) || readDate(text) ? true : null;
}

// Where several currencies share a sign, the first is meant unless the user's own is among them.
const SIGNS = {
  US$: 'USD',
  CA$: 'CAD',
  C$: 'CAD',
  AU$: 'AUD',
  A$: 'AUD',
  NZ$: 'NZD',
  HK$: 'HKD',
  S$: 'SGD',
  R$: 'BRL',
  $: 'USD CAD AUD NZD SGD HKD MXN JMD TTD BBD BSD BZD FJD GYD LRD NAD XCD ARS CLP COP',
  '£': 'GBP',
  '€': 'EUR',
  '¥': 'JPY CNY',
  円: 'JPY',
  '₩': 'KRW',
  원: 'KRW',
  '₹': 'INR',
  '₦': 'NGN',
  '₱': 'PHP',
  '₵': 'GHS',
  '₪': 'ILS',
  '₴': 'UAH',
  ZŁ: 'PLN',
  KSH: 'KES',
  R: 'ZAR',
  DOLLARS: 'USD CAD AUD NZD',
  POUNDS: 'GBP',
  EURO: 'EUR',
  EUROS: 'EUR',
};
const CODES = new Set(currencyChoices().map(({value}) => value));

export const isSharedSign = (text) => SIGNS[text.toUpperCase()]?.includes(' ');

/** The code for a currency's code or sign. */
export function readCurrency(text, ownCurrency) {
  const name = text.normalize('NFKC').trim().toUpperCase();
  const codes = CODES.has(name) ? [name] : (SIGNS[name]?.split(' ') ?? []);
  return codes.includes(ownCurrency) ? ownCurrency : (codes[0] ?? null);
}

const MONEY =
  /^([^\d.,(-]{0,8})([(-]?[\d.,][\d.,'’\s]*?)(?:[.,]-+)?\s?([^\d.,]{0,8})$/;

/** `{number, sign}`, both as written. */
export function readMoney(text) {
  const [, before, number, after] = MONEY.exec(text) ?? [];
  const sign = number && (after || before).trim();
  return number && (!sign || readCurrency(sign)) ? {number, sign} : null;
}
