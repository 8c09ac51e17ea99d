import {withScaffold} from '../../../logic/study/withScaffold.js';

const SCAFFOLD =
  'Introduction\n\nPoint 1\n\nPoint 2\n\nPoint 3\n\nApplication\n\nConclusion\n';

test.each([
  ['', ''],
  ['My idea', 'My idea\n\n'],
  ['My idea  \n', 'My idea  \n\n'],
  ['My idea\n\n\n', 'My idea\n\n\n'],
])('the scaffold goes below %j, which is kept as it is', (outline, above) => {
  expect(withScaffold(outline)).toBe(above + SCAFFOLD);
});
