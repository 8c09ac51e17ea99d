import {
  groupChurches,
  isSameChurch,
} from '../../../logic/engagements/sameChurch.js';

function place(text) {
  const [church, location = ''] = text.split(' | ');
  return {church, location};
}

test.each([
  ['Bethel', 'bethel | Leeds'],
  ["St Mary's", "Saint Mary's"],
  ["St Mary's | Leeds", 'St. Mary’s Church'],
  ['St Marys Parish Church', 'The Church of Saint Mary'],
  ["St James's", 'St James'],
  ["St Peter & St Paul's", 'Saint Peter and Saint Paul'],
  ['Christ Church', 'Christchurch'],
  ['First Baptist Church | St. Louis', '1st Baptist | Saint Louis, MO'],
  ['Mt Zion | Springfield IL', 'Mount Zion | Springfield, IL'],
  ['Église Saint-Étienne', 'eglise st etienne'],
  ['Church', 'The church'],
])('%s is %s', (one, other) => {
  expect(isSameChurch(place(one), place(other))).toBe(true);
  expect(isSameChurch(place(other), place(one))).toBe(true);
});

test.each([
  ['Bethel | Leeds', 'Bethel | York'],
  ['Bethel | Springfield, IL', 'Bethel | Springfield, MO'],
  ['Bethel | Sutton', 'Bethel | Sutton Coldfield'],
  ['Christ Church', 'Church of Christ'],
  ["St Mary's", "St Mark's"],
  ['Grace Baptist', 'Grace Methodist'],
  ['은혜교회', '사랑교회'],
  ['⛪', '✝'],
])('%s is not %s', (one, other) => {
  expect(isSameChurch(place(one), place(other))).toBe(false);
});

test('a church with no town joins its only namesake, and stays apart from two', () => {
  const churches = groupChurches(
    [
      'Zion',
      'Bethel | York',
      'Zion Church | Hull',
      'Bethel',
      'Bethel | Leeds',
      'zion | Hull, UK',
    ].map(place),
  );
  expect(
    churches.map((one) => [one.church, one.location, one.spellings.length]),
  ).toEqual([
    ['Zion', 'Hull, UK', 3],
    ['Bethel', 'York', 1],
    ['Bethel', '', 1],
    ['Bethel', 'Leeds', 1],
  ]);
});
