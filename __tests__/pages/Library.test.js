import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createSermon,
  fill,
  library,
  openTab,
  press,
  signUp,
  withRealServer,
} from '../../jest/app.js';
import {addSearchable} from '../../jest/searchLibrary.js';

withRealServer();

const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');
const textsOf = (testID) => screen.queryAllByTestId(testID).map(textOf);
const expectTitles = (titles, page = 'library') =>
  waitFor(() => expect(textsOf(`${page}.row.title`)).toEqual(titles));
const add = (sermons) => act(() => addSearchable(library().db, sermons));

async function choose(label, option) {
  await screen.findByLabelText(label);
  const picker = screen
    .UNSAFE_getAllByProps({placeholder: 'Any'})
    .find(({props}) => props.label === label)
    .find(({props}) => props.items && props.onValueChange);
  const {value} = picker.props.items.find((item) => item.label === option);
  await act(async () => picker.props.onValueChange(value));
}

test('acceptance check 3: Verse search', async () => {
  await signUp();
  expect(await screen.findByText('No sermons yet')).toBeOnTheScreen();
  await createSermon('So Loved', 'John 3:16-21');
  await openTab('Library');
  await add([{title: 'Elsewhere', passages: '1 John 3:18'}]);
  await expectTitles(['So Loved', 'Elsewhere']);

  await fill('Search', 'John 3:18');
  await expectTitles(['So Loved']);
  expect(textsOf('library.row.match')).toEqual(['John 3:16-21']);

  await fill('Search', 'John 3:22');
  expect(await screen.findByText('No sermons match')).toBeOnTheScreen();
});

test('rows say why they matched, and filters narrow them until their chips are removed', async () => {
  await signUp();
  const heard = {starts_at: '2021-03-07T10:00:00.000Z', location: 'Leeds'};
  await add([
    {title: 'Keeper', manuscript: 'An old lighthouse stood.', themes: ['Hope']},
    {title: 'Heard', themes: ['Hope'], engagements: [heard]},
    {title: 'Put away', status: 'archived', series: 'Lighthouses'},
    {title: 'Plain'},
  ]);
  await expectTitles(['Heard', 'Plain', 'Keeper']);
  expect(screen.getByText('Preached once · 7 Mar 2021')).toBeOnTheScreen();

  await fill('Search', 'lighth');
  await expectTitles(['Put away', 'Keeper']);
  expect(screen.getByText('Archived')).toBeOnTheScreen();
  expect(textsOf('library.row.reason')).toEqual([
    'Series: Lighthouses',
    'Manuscript: An old lighthouse stood.',
  ]);

  await fill('Search', 'a'.repeat(501));
  expect(await screen.findByText(/limit is 500 characters/)).toBeOnTheScreen();
  await press('Clear search');

  await press('Filters');
  await choose('Theme', 'Hope');
  await choose('Not yet preached at', 'Trinity, Leeds');
  await press('Show sermons');
  await expectTitles(['Keeper']);
  await press('Remove Not yet preached at: Trinity, Leeds');
  await expectTitles(['Heard', 'Keeper']);

  await press(/^Keeper/);
  await press(/Hope/);
  await expectTitles(['Heard', 'Keeper'], 'sermonList');
});

test('a library that is all archived says so, and pulling down syncs', async () => {
  await signUp();
  await add([{title: 'Put away', status: 'archived'}]);
  await press('Show archived');
  await expectTitles(['Put away']);

  const syncs = jest.spyOn(library().sync, 'syncNow');
  await act(async () =>
    fireEvent(screen.getByTestId('library.list'), 'refresh'),
  );
  expect(syncs).toHaveBeenCalled();
  expect(await screen.findByText(/^Synced/)).toBeOnTheScreen();
});
