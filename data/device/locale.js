import {
  getCurrencies,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';

// The library has a browser version of its own.
export const readLocale = () => ({
  decimalSeparator: getNumberFormatSettings().decimalSeparator,
  currency: getCurrencies()[0] ?? 'USD',
  uses24HourClock: uses24HourClock(),
});
