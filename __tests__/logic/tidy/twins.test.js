import {findTwins} from '../../../logic/tidy/twins.js';

function areTwins(kind, ...labels) {
  const names = labels.map((label) => {
    const [name, town] = label.split(', ');
    return {name, town, count: 1};
  });
  return findTwins(kind, names).length === 1;
}

test.each([
  ['Forgiveness', 'Forgivness', true],
  ['Prayer', 'Prayers', true],
  ['Ministry', 'Ministries', true],
  ['Faith', 'Fiath', true],
  ['Baptism', 'Baptisim', true],
  ['Saviour', 'Savior', true],
  ['Noël', 'Noel', true],
  ['The Cross', 'Cross', true],
  ['Faith & Works', 'Works and Faith', true],
  ['Self-control', 'Selfcontrol', true],
  ['God’s love', 'Love of God', true],
  ['Grace', 'Grave', false],
  ['Lent', 'Lend', false],
  ['The Word', 'The World', false],
  ['Advent 2024', 'Advent 2025', false],
  ['1 John', '2 John', false],
  ['Psalms II', 'Psalms III', false],
  ['Sunday AM', 'Sunday PM', false],
  ['Easter', 'Easter Vigil', false],
  ['Justification', 'Sanctification', false],
  ['✝', '☧', false],
])('%s and %s: %s', (one, other, expected) => {
  expect(areTwins('theme', one, other)).toBe(expected);
  expect(areTwins('theme', other, one)).toBe(expected);
});

test.each([
  ['Bethel, Leeds', 'Bethel Baptist, Leeds', true],
  ['Bethel, Leeds', 'Bethle', true],
  ['Trinity, Keswick', 'Trinity, Keswik', true],
  ['Bethel, Leeds', 'Bethel, York', false],
  ['St Mark’s, Leeds', 'St Mary’s, Leeds', false],
  ['First Baptist, Waco', 'First Methodist, Waco', false],
])('the churches %s and %s: %s', (one, other, expected) => {
  expect(areTwins('church', one, other)).toBe(expected);
});

test('the more used name of a pair comes first', () => {
  const names = [
    {name: 'Prayers', count: 1},
    {name: 'Prayer', count: 9},
  ];
  expect(findTwins('theme', names)).toEqual([[names[1], names[0]]]);
});
