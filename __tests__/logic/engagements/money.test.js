import fc from 'fast-check';
import {
  currencyChoices,
  formatMoney,
  majorUnits,
} from '../../../logic/engagements/money.js';
import {readAmount} from '../../../logic/engagements/readAmount.js';

const read = (text, currency = 'USD', decimalSeparator = '.') =>
  readAmount(text, {currency, decimalSeparator});

test.each([
  ['100', 10000],
  ['0', 0],
  ['19.99', 1999],
  ['0.29', 29],
  ['1,5', 150],
  ['.5', 50],
  ['12.', 1200],
  ['1,250.50', 125050],
  ['1.250,50', 125050],
  ['1 250,50', 125050],
  ['1\u202f250,50', 125050],
  ['1’250.50', 125050],
  ['1,250,000', 125000000],
  ['1.250.000', 125000000],
  ['12,50,000.5', 125000050],
  ['0,250', 25],
  ['１２．５', 1250],
  ['١٢٫٥٠٠', 1250],
  ['۱۵۰', 15000],
  ['90071992547409.91', Number.MAX_SAFE_INTEGER],
])('%s is %d cents in any locale', (text, minor) => {
  expect(read(text, 'USD', '.')).toEqual({minor});
  expect(read(text, 'USD', ',')).toEqual({minor});
});

test.each([
  ['1,250', 'USD', '.', 125000],
  ['1,250', 'USD', ',', 125],
  ['1.250', 'EUR', ',', 125000],
  ['1.250', 'KWD', '.', 1250],
  ['1.250', 'KWD', ',', 1250000],
  ['5,000', 'JPY', '.', 5000],
])('an unclear %s %s follows the locale’s "%s"', (text, code, mark, minor) => {
  expect(read(text, code, mark)).toEqual({minor});
});

test.each(['10.000', '10,000', '10 000', '10000.0'])(
  '%s yen is ten thousand in any locale',
  (text) => {
    expect(read(text, 'JPY', '.')).toEqual({minor: 10000});
    expect(read(text, 'JPY', ',')).toEqual({minor: 10000});
  },
);

test('blank is no amount, with or without a currency', () => {
  expect(read('  ')).toEqual({minor: null});
  expect(read('', '')).toEqual({minor: null});
});

test.each([
  ['-5', 'USD', 'cannot be negative'],
  ['−0.01', 'USD', 'cannot be negative'],
  ['5', '', 'Choose a currency'],
  ['1.255', 'USD', 'USD amounts have at most 2 decimal places'],
  ['10.5', 'JPY', 'JPY amounts have no decimal places'],
  ['90071992547409.92', 'USD', 'the limit is USD 90,071,992,547,409.91'],
  ...['ten', '.', '1e3', '1.2.3', '1,25.00', '1,250.000,5', '$5', '1 2'].map(
    (text) => [text, 'USD', 'in digits'],
  ),
])('%s %s is refused: %s', (text, currency, reason) => {
  expect(read(text, currency)).toEqual({
    problem: expect.stringContaining(reason),
  });
});

test('money shows the minor units of ISO 4217', () => {
  expect(formatMoney(125050, 'USD')).toBe('USD 1,250.50');
  expect(formatMoney(5, 'GBP')).toBe('GBP 0.05');
  expect(formatMoney(5000, 'JPY')).toBe('JPY 5,000');
  expect(formatMoney(1250, 'KWD')).toBe('KWD 1.250');
});

test('every amount reads back as it is put in the form', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.nat(2_000_000), fc.maxSafeNat()),
      fc.constantFrom('USD', 'JPY', 'KWD'),
      fc.constantFrom('.', ','),
      (minor, code, mark) => {
        expect(read(majorUnits(minor, code, mark), code, mark)).toEqual({
          minor,
        });
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

test('the picker offers real currencies, and keeps one that it does not know', () => {
  const codes = currencyChoices('HRK').map(({value}) => value);
  expect(codes).toEqual(expect.arrayContaining(['HRK', 'USD', 'XOF', 'KRW']));
  expect(codes).not.toContain('XAU');
});
