import {
  getCountry,
  getCurrencies,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import {paperSizeIn} from '../../logic/paper/paperSize.js';

// The library has a browser version of its own.
export const readLocale = () => ({
  decimalSeparator: getNumberFormatSettings().decimalSeparator,
  currency: getCurrencies()[0] ?? 'USD',
  uses24HourClock: uses24HourClock(),
});

export const readPaperSize = () => paperSizeIn(getCountry());
