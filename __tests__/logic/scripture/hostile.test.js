import {
  findReferences,
  parseReferences,
} from '../../../logic/scripture/index.js';

// Each would outlast the test's time limit, or the stack, if it were not read in linear time.
test.each([
  ['a list of verses', `Psalm 119:1${', 3, 5'.repeat(20_000)}`, 40_001],
  ['a table', '| 12 | 3:16 | 4.5 |\n'.repeat(5000), 0],
  ['chapters with no book', 'chapter 1, '.repeat(10_000), 0],
  ['one long number', `John ${'1'.repeat(200_000)}`, 0],
])('%s is read to its end', (_, text, count) => {
  expect(findReferences(text)).toHaveLength(count);
  expect(parseReferences(text).filter(({book_code}) => book_code)).toHaveLength(
    count,
  );
});
