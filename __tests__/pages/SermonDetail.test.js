import {screen, waitFor} from '@testing-library/react-native';
import {
  fill,
  launchApp,
  press,
  signIn,
  signUp,
  syncNow,
  withRealServer,
} from '../../jest/app.js';
import {openSermon} from '../../jest/sermons.js';
import {parseReferences} from '../../logic/scripture/index.js';

withRealServer();

const GRACE = {
  title: 'Grace Enough',
  summary: 'A larger yes',
  series: 'Weakness',
  occasion: 'Lent',
  default_location: 'Leeds',
  outline: 'The thorn',
  notes: 'Ask first',
  manuscript: '# Three times\n\nPaul **asked**. <b>Amen</b>',
  themes: ['Grace'],
  references: parseReferences('2 Cor 12:9'),
};

let phone;
let account;
beforeEach(async () => {
  ({phone, account} = await signUp());
});

const hasStatus = (status) =>
  waitFor(() =>
    expect(screen.getByTestId('sermonDetail.status')).toHaveTextContent(status),
  );
const listedTitles = async () =>
  (await screen.findAllByTestId(/\.row\.title$/)).map(
    ({props}) => props.children,
  );

test('it shows every field, and shares the sermon without its notes', async () => {
  await openSermon(GRACE);
  for (const text of [
    'A larger yes',
    'Lent',
    'Leeds',
    'The thorn',
    'Ask first',
    'Paul asked. <b>Amen</b>',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByRole('heading', {name: 'Three times'})).toBeOnTheScreen();
  expect(screen.getByText('asked')).toHaveStyle({fontWeight: '700'});

  await press('Share');
  await press('Share as text');
  expect(phone.shared).toMatchObject([
    {
      message: `Grace Enough\n2 Corinthians 12:9\n\nA larger yes\n\n${GRACE.manuscript}`,
    },
  ]);
});

test('a theme, the series and a reference each list the sermons that share it', async () => {
  await openSermon(
    GRACE,
    {title: 'Same theme', themes: ['grace']},
    {title: 'Same series', series: 'weakness'},
    {title: 'Same passage', references: parseReferences('2 Cor 12:7-10')},
  );
  for (const [link, title] of [
    ['Grace', 'Same theme'],
    ['Series: Weakness', 'Same series'],
    ['2 Corinthians 12:9, main passage', 'Same passage'],
  ]) {
    await press(link);
    expect((await listedTitles()).sort()).toEqual(['Grace Enough', title]);
    await press('Back');
  }
  await press('2. Same series');
  expect(
    await screen.findByRole('button', {name: '1. Grace Enough'}),
  ).toBeOnTheScreen();
});

test('a draft is marked ready, archived and brought back', async () => {
  await openSermon(GRACE);
  await press('Mark ready');
  await hasStatus('Ready');
  await press('Archive');
  await hasStatus('Archived');
  await press('Unarchive');
  await hasStatus('Ready');
});

test('unsaved changes are offered, and deleting asks first', async () => {
  await openSermon(GRACE);
  await press('Edit');
  await fill('Title', 'Not saved');
  await press('Back');
  await press('Continue editing');
  expect(await screen.findByDisplayValue('Not saved')).toBeOnTheScreen();
  await press('Back');

  await press('Delete');
  expect(screen.getByText(/unsaved changes will be gone/)).toBeOnTheScreen();
  await press('Delete sermon');
  expect(await screen.findByText('No sermons yet')).toBeOnTheScreen();
});

test('a manuscript too long for a message is shared whole, as a file', async () => {
  const manuscript = 'Grace upon grace.\n\n'.repeat(6000);
  await openSermon({title: 'Long', manuscript});
  await press('Share');
  await press('Share as text');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(phone.shared[0].files).toEqual([
    {name: 'Long.txt', text: `Long\n\n${manuscript}`},
  ]);
});

test('a sermon archived on one device is ready again when another unarchives it', async () => {
  await openSermon({title: 'Grace Enough', status: 'ready'});
  await syncNow();
  await signIn(account);
  await press(/Grace Enough/);
  await press('Archive');
  await hasStatus('Archived');
  await syncNow();

  await launchApp(phone);
  await syncNow();
  await press('Show archived');
  await press(/Grace Enough/);
  await press('Unarchive');
  await hasStatus('Ready');
});
