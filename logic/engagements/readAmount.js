import {t} from '../wording/index.js';
import {formatMoney, minorDigits} from './money.js';

const NEGATIVE = /^[-−–(]|[-−–]$/;
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const UNCLEAR = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Plain digits, thousands (1,250,000) or lakhs (12,50,000), with one kind of mark.
const WHOLE_PART =
  /^(?:\d*|[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3})$/;

const plainText = (text) =>
  text
    .normalize('NFKC')
    .replace(EASTERN_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[\u066c’]/g, "'")
    .replace(/\u066b/g, '.')
    .trim();

/** Where the decimal mark is, or the end of the text if it has none. */
function decimalPosition(text, decimalSeparator) {
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const isDecimal = UNCLEAR.test(text)
    ? text[last] === decimalSeparator
    : last >= 0 && text.indexOf(text[last]) === last;
  return isDecimal ? last : text.length;
}

const refuse = (reason, values) => ({
  problem: t(`engagements.amount.${reason}`, values),
});

/**
 * Reads typed money as `{minor}` (null when blank) or `{problem}`, by moving
 * digits and never through a fraction. The device's `decimalSeparator` decides
 * only what the text leaves open, such as "1,250", and never for a currency
 * that has no decimals.
 */
export function readAmount(typed, {currency, decimalSeparator}) {
  const text = plainText(typed);
  if (!text) {
    return {minor: null};
  }
  if (NEGATIVE.test(text)) {
    return refuse('negative');
  }
  // The Arabic mark is only ever a decimal one.
  const mark = typed.includes('\u066b') ? '.' : decimalSeparator;
  const places = minorDigits(currency);
  const position = decimalPosition(text, places > 0 && mark);
  const whole = text.slice(0, position);
  const fraction = text.slice(position + 1);
  if (!/\d/.test(text) || !WHOLE_PART.test(whole) || /\D/.test(fraction)) {
    return refuse('unreadable');
  }
  if (!currency) {
    return refuse('needsCurrency');
  }
  if (/[1-9]/.test(fraction.slice(places))) {
    return refuse('tooPrecise', {currency, count: places});
  }
  const minor = Number(
    whole.replace(/\D/g, '') + fraction.slice(0, places).padEnd(places, '0'),
  );
  return Number.isSafeInteger(minor)
    ? {minor}
    : refuse('tooLarge', {
        limit: formatMoney(Number.MAX_SAFE_INTEGER, currency),
      });
}
