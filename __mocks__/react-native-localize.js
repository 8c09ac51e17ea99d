import {currentPhone} from '../jest/phone.js';

export const getCountry = () => 'US';
export const getCurrencies = () => [currentPhone().locale.currency];
export const uses24HourClock = () => currentPhone().locale.uses24HourClock;

export function getNumberFormatSettings() {
  const {decimalSeparator} = currentPhone().locale;
  return {
    decimalSeparator,
    groupingSeparator: decimalSeparator === '.' ? ',' : '.',
  };
}
