import {sendJson} from '../data/api/sendJson.js';
import {newAccount} from '../jest/server.js';
import {openDevice} from '../jest/syncDevice.js';
import {
  createSermon,
  field,
  fill,
  openTab,
  press,
  see,
  shown,
  signIn,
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
  await press(page, 'Back');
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

test('a hit opens with its match in view, however far down a long sermon', async () => {
  const {url} = world.server;
  const details = newAccount();
  const account = await sendJson(`${url}/auth/signup`, {
    method: 'POST',
    body: details,
  });
  const desk = await openDevice({server: {url}, account});
  const filler = (count) =>
    `${'The tide came in and went out. '.repeat(20)}\n\n`.repeat(count);
  await desk.addSermon({
    title: 'Keeper',
    outline: `${filler(4)}First lighthouse`,
    manuscript: `${filler(15)}Second lighthouse. ${filler(400)}Third lighthouse.\n\n${filler(9)}`,
  });
  await desk.sync();
  await desk.close();
  const page = await world.openDevice();
  await signIn(page, details);
  await fill(page, 'Search', 'lighthouse');
  await see(page, /^Outline:/);
  await press(page, /^Keeper/);

  for (const [index, words] of ['First', 'Second', 'Third'].entries()) {
    await see(page, `Match ${index + 1} of 3`);
    await page.waitForFunction((before) => {
      const match = document.querySelector('[data-testid="currentMatch"]');
      const {left, top} = match?.getBoundingClientRect() ?? {};
      return (
        match?.parentElement.textContent.includes(`${before} lighthouse`) &&
        document.elementFromPoint(left + 4, top + 4) === match
      );
    }, words);
    if (words !== 'Third') {
      await press(page, 'Next match');
    }
  }
  await press(page, 'Show the beginning');
  await see(page, '3 matches');
  expect(await shown(page, 'Show the beginning').count()).toBe(0);
});
