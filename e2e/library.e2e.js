import {
  createSermon,
  field,
  fill,
  openTab,
  press,
  see,
  signUp,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

// Each keystroke has its own results, so the titles are compared all at once.
const expectTitles = (page, titles) =>
  page.waitForFunction(
    (wanted) =>
      [...document.querySelectorAll('[data-testid="library.row.title"]')]
        .map((title) => title.textContent)
        .join('\n') === wanted,
    titles.join('\n'),
  );

async function libraryOf(...sermons) {
  const page = await world.openDevice();
  await signUp(page);
  for (const [title, scripture] of sermons) {
    await createSermon(page, title, scripture);
    await openTab(page, 'Library');
  }
  return page;
}

test('acceptance check 3: Verse search', async () => {
  const page = await libraryOf(
    ['So Loved', 'John 3:16-21'],
    ['In Deed', '1 John 3:18'],
  );
  await expectTitles(page, ['In Deed', 'So Loved']);
  await page.context().setOffline(true);

  await field(page, 'Search').pressSequentially('John 3:18');
  await expectTitles(page, ['So Loved']);
  expect(await field(page, 'Search').inputValue()).toBe('John 3:18');

  await fill(page, 'Search', 'John 3:22');
  await see(page, 'No sermons match');
});

test("words are found in any script on the browser's SQLite, and a filter is a removable chip", async () => {
  const page = await libraryOf(['Plain', 'Psalm 23']);
  await press(page, 'New sermon');
  await fill(page, 'Title', 'Many Tongues');
  await page.getByTestId('sermonEditor.openManuscript').click();
  await fill(
    page,
    'Manuscript',
    'Jesús taught forgiveness, ἀγάπη and 神的恩典.',
  );
  await press(page, 'Save');
  await openTab(page, 'Library');

  for (const [query, word] of [
    ['forgiv', 'forgiveness'],
    ['Jesus', 'Jesús'],
    ['αγαπη', 'ἀγάπη'],
    ['恩典', '恩典'],
  ]) {
    await fill(page, 'Search', query);
    await page.getByTestId('library.row.match').getByText(word).waitFor();
    await expectTitles(page, ['Many Tongues']);
  }

  await press(page, 'Clear search');
  await press(page, 'Filters');
  await field(page, 'Book').selectOption({label: 'Psalms'});
  await press(page, 'Show sermons');
  await expectTitles(page, ['Plain']);
  await press(page, 'Remove Book: Psalms');
  await expectTitles(page, ['Many Tongues', 'Plain']);
});
