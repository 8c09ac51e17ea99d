import CURRENCIES from 'currency-codes/data.js';
import {formatCount} from '../wording/index.js';

// ISO 4217 also lists metals, bond units and accounting funds.
const NOT_MONEY =
  /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;
const MINOR_DIGITS = new Map(
  CURRENCIES.map(({code, digits}) => [code, digits]),
);

/** Picker options for every currency that a church could pay in, and the `chosen` one. */
export function currencyChoices(chosen) {
  const choices = CURRENCIES.filter(({code}) => !NOT_MONEY.test(code)).map(
    ({code, currency}) => ({
      label: `${code} · ${currency}`,
      inputLabel: code,
      value: code,
    }),
  );
  return !chosen || choices.some(({value}) => value === chosen)
    ? choices
    : [{label: chosen, value: chosen}, ...choices];
}

export const minorDigits = (currency) => MINOR_DIGITS.get(currency) ?? 2;

/** "1250.50". `minor` is a whole number, or its digits if it is too large for one. */
export function majorUnits(minor, currency, decimalSeparator = '.') {
  const places = minorDigits(currency);
  const digits = String(minor).padStart(places + 1, '0');
  return places
    ? `${digits.slice(0, -places)}${decimalSeparator}${digits.slice(-places)}`
    : digits;
}

/** "USD 1,250.50" */
export function formatMoney(minor, currency) {
  const amount = majorUnits(minor, currency).replace(/^\d+/, formatCount);
  return currency ? `${currency} ${amount}` : amount;
}
