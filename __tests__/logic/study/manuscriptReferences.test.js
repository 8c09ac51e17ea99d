import {parseReferences} from '../../../logic/scripture/index.js';
import {
  citedIn,
  markLinked,
} from '../../../logic/study/manuscriptReferences.js';

test('a passage is linked when the references take in all its verses', () => {
  const cited = citedIn(
    'Psalm 23:4, John 3:14-18, John 3:20-22, Psalm 24 and Sir 2:1.',
  );
  const references = parseReferences(
    'John 3:17-21; Psalm 23; John 3:1-16; Psalm 24:1; Sirach 2:1',
  );
  expect(
    markLinked(cited, references).map(({reference, isLinked}) => [
      reference.label,
      isLinked,
    ]),
  ).toEqual([
    ['Psalm 23:4', true],
    ['John 3:14-18', true],
    ['John 3:20-22', false],
    ['Psalm 24', false],
    ['Sirach 2:1', true],
  ]);
});
