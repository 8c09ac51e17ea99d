import {act, screen} from '@testing-library/react-native';
import {readSermon} from '../../data/database/sermons.js';
import {
  createSermon,
  library,
  openTab,
  press,
  signUp,
  withRealServer,
} from '../../jest/app.js';
import {putSermon} from '../../jest/ministry.js';

withRealServer();

async function put(sermon) {
  let id;
  await act(async () => {
    id = await putSermon(library().db, sermon);
  });
  return id;
}

test('acceptance check 1: First sermon', async () => {
  await signUp();
  expect(await screen.findByText('No sermons yet')).toBeOnTheScreen();
  await createSermon('Grace Enough', '2 Cor 12:9');
  expect(await screen.findByText('Grace Enough')).toBeOnTheScreen();

  await openTab('Scripture');
  expect(await screen.findByLabelText('2 Corinthians, 1 sermon')).toBeEnabled();
  expect(screen.getByLabelText('1 Corinthians, No sermons')).toBeDisabled();
});

test('a book leads to chapters, references and the sermons that cite them', async () => {
  await signUp();
  await put({title: 'Love', scripture: '1 Cor 13:1–14:1'});
  await put({title: 'Patience', scripture: '1 Cor 13:4'});
  await openTab('Scripture');
  await press('1 Corinthians, 2 sermons');
  expect(
    await screen.findByLabelText('1 Corinthians 14, 1 sermon'),
  ).toBeEnabled();
  await press('1 Corinthians 13, 2 sermons');
  await press('1 Corinthians 13:4, 1 sermon');
  expect(await screen.findByText('Patience')).toBeOnTheScreen();
  expect(screen.queryByText('Love')).not.toBeOnTheScreen();
});

test('the tab gives both figures, and lists sermons on a book before those that mention it', async () => {
  await signUp();
  await put({
    title: 'Lost Son',
    scripture: 'Luke 15:11-32',
    created_at: '2001-01-01T00:00:00.000Z',
  });
  await put({title: 'Lost Sheep', scripture: 'Matt 18:12; Luke 15:4; Ezek 34'});
  await openTab('Scripture');
  expect(
    await screen.findByText(
      /cover 2 of the 66 books, and all linked passages 3/,
    ),
  ).toBeOnTheScreen();
  await press('Luke, 2 sermons');
  await press(/^All sermons on Luke/);
  await screen.findByText('Lost Sheep');
  expect(
    screen
      .getAllByText(/^Lost S/)
      .map(({props}) => [props.children].flat(9).join('')),
  ).toEqual(['Lost Son', 'Lost Sheep']);
});

test('Study Help links a cited passage, adds the scaffold and shows related sermons', async () => {
  await signUp();
  await put({title: 'Older', scripture: 'John 10'});
  const id = await put({
    title: 'The Shepherd',
    scripture: 'Psalm 23',
    outline: 'My first idea',
    manuscript:
      'Psalm 23:4 meets John 10:11. I phoned Mark 3 times about John 10:11.',
  });
  await press(/^The Shepherd/);
  await press('Study help');
  expect(
    await screen.findByText('2 found, 1 not yet linked'),
  ).toBeOnTheScreen();
  expect(await screen.findByText(/^No other sermon shares/)).toBeOnTheScreen();

  await press('Link John 10:11');
  expect(await screen.findByLabelText('Older, On John 10')).toBeOnTheScreen();
  await press('Insert into outline');
  const {outline, references} = await act(() => readSermon(library().db, id));
  expect(outline).toMatch(/^My first idea\n\nIntroduction\n[^]*Conclusion\n$/);
  expect(references.map(({label}) => label)).toEqual([
    'Psalm 23',
    'John 10:11',
  ]);
});
