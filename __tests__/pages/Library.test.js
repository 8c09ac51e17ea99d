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

test('a search is counted and sorted, and a misspelt one is offered the nearest word', async () => {
  await signUp();
  const booked = {starts_at: '2099-03-01T10:00:00.000Z', church: 'Bethel'};
  await add([
    {title: 'Resurrection', passages: 'Rev 1', engagements: [booked]},
    {title: 'Dawn', passages: 'Gen 1', manuscript: 'The resurrection came.'},
    {title: 'Another'},
  ]);
  await fill('Search', 'resurection');
  await press('Did you mean “resurrection”?');
  await expectTitles(['Resurrection', 'Dawn']);
  expect(textsOf('library.count')).toEqual(['2 sermons']);
  expect(textsOf('library.row.nextBooking')).toEqual([
    'Next: 1 Mar 2099, Bethel',
  ]);

  await press('Sort by: Best match');
  await press('Bible order');
  await expectTitles(['Dawn', 'Resurrection']);
  await press('Clear search');
  await expectTitles(['Dawn', 'Resurrection', 'Another']);
});

test('a filter with many values is typed, and a row shows one line of themes', async () => {
  await signUp();
  const many = Array.from({length: 20}, (_, n) => `Parable ${n + 10}`);
  await add([
    {title: 'Stories', themes: many},
    {title: 'Gift', themes: ['Amazing grace']},
  ]);
  expect(await screen.findByText('+18')).toBeOnTheScreen();
  await press('Filters');
  await fill('Theme', 'zebra');
  expect(
    screen.getByText('Your library has none like that.'),
  ).toBeOnTheScreen();
  await fill('Theme', 'grace');
  await press('Use Amazing grace');
  await press('Clear filters');
  expect(screen.getByLabelText('Theme')).toHaveDisplayValue('');
  await fill('Theme', 'PARABLE 12');
  await press('Show sermons');
  await expectTitles(['Stories']);
});

test('saving a sermon that the search hides says that it was saved', async () => {
  await signUp();
  await add([{title: 'Hope'}]);
  await fill('Search', 'hope');
  await screen.findByText('1 sermon');
  await createSermon('Grace Enough', '2 Cor 12:9');
  expect(
    await screen.findByText('“Grace Enough” was saved.'),
  ).toBeOnTheScreen();
  await expectTitles(['Hope']);
});

test('a hit opens at its match, and steps through the notes and the manuscript', async () => {
  await signUp();
  await add([
    {
      title: 'Keeper',
      notes: 'Bring the *light*house photograph.',
      manuscript: `The Lighthouses of old. ${'Of the sea. '.repeat(30)}\n\nOne LIGHTHOUSE.`,
    },
  ]);
  await fill('Search', 'the lighthouse');
  await screen.findByText('1 sermon');
  await press(/^Keeper/);
  const expectMatch = async (number, text) => {
    await screen.findByText(`Match ${number} of 3`);
    await waitFor(() => expect(textsOf('currentMatch').join('')).toBe(text));
  };
  await expectMatch(1, 'lighthouse');
  await press('Next match');
  await expectMatch(2, 'Lighthouses');
  await press('Previous match');
  await press('Previous match');
  await expectMatch(3, 'LIGHTHOUSE');
  await press('Hide matches');
  expect([...textsOf('match'), ...textsOf('currentMatch')]).toEqual([]);
});
