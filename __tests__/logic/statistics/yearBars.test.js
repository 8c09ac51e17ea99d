import {barsAround, yearBars} from '../../../logic/statistics/yearBars.js';

const bars = yearBars(
  [2026, 2023, 2022, 1855].map((year) => ({year, preached: 1, unpreached: 0})),
);
const yearsOf = (list) => list.map(({year}) => year);

test('a short gap shows as empty years, and a long one is left out', () => {
  expect(yearsOf(bars)).toEqual([1855, 2022, 2023, 2024, 2025, 2026]);
  expect(bars[3]).toEqual({year: 2024, preached: 0, unpreached: 0});
});

test.each([
  [null, [2023, 2024, 2025, 2026], 2022, undefined],
  [2030, [2023, 2024, 2025, 2026], 2022, undefined],
  [2023, [2023, 2024, 2025, 2026], 2022, undefined],
  [2022, [1855, 2022], undefined, 2023],
  [1700, [1855, 2022], undefined, 2023],
])('the page for %s', (year, years, earlier, later) => {
  const page = barsAround(bars, year, 4);
  expect({...page, bars: yearsOf(page.bars)}).toEqual({
    bars: years,
    earlier,
    later,
  });
});
