import {makeZip} from '../jest/importFiles.js';
import {
  chooseFile,
  control,
  createSermon,
  fill,
  openTab,
  press,
  see,
  shown,
  signIn,
  signUp,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';
import {crowdedAccount, LONG_TITLE} from './support/tour/crowdedAccount.js';

const world = withBrowser();

const GAP_MS = 150;

/** The middle of `target`, once it can be tapped. */
async function spotOf(target) {
  await target.click({trial: true});
  const {x, y, width, height} = await target.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Runs `act` with the page's timers stopped, so that a slow machine cannot stretch a gap. */
async function withTimeHeld(page, act) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await act();
  await page.clock.resume();
}

async function doubleTap(page, target) {
  const spot = await spotOf(target);
  await withTimeHeld(page, async () => {
    await page.mouse.click(...spot);
    await page.clock.runFor(GAP_MS);
    await page.mouse.click(...spot);
  });
  await page.getByTestId('tapCover').first().waitFor({state: 'detached'});
}

async function openDevice() {
  const page = await world.openDevice();
  await page.clock.install();
  await page.reload();
  return page;
}

async function libraryOf(...titles) {
  const page = await openDevice();
  await signUp(page);
  for (const title of titles) {
    await createSermon(page, title);
  }
  return page;
}

const row = (page, title) => control(page, new RegExp(`^${title}`)).first();
const inView = (page, testID) =>
  page.getByTestId(testID).and(page.locator(':not([aria-hidden="true"] *)'));

test('Save opens no new Editor, a row opens once, Archive stays archived, and the pulpit closes alone', async () => {
  const page = await libraryOf('Hope');
  await press(page, 'New sermon');
  await fill(page, 'Title', 'Grace');
  await doubleTap(page, control(page, 'Save'));
  await row(page, 'Grace').waitFor();
  expect(await inView(page, 'sermonEditor').count()).toBe(0);

  await doubleTap(page, row(page, 'Grace'));
  await control(page, 'Preach').waitFor();
  expect(await page.getByTestId('sermonDetail').count()).toBe(1);

  await doubleTap(page, control(page, 'Archive'));
  await see(page, /^Archived\. /);
  await control(page, 'Unarchive').waitFor();
  await press(page, 'Undo');
  await control(page, 'Archive').waitFor();

  await press(page, 'Preach');
  await doubleTap(page, control(page, 'Leave the pulpit'));
  await control(page, 'Preach').waitFor();
  expect(await inView(page, 'library').count()).toBe(0);
});

test('Restore in Recently deleted restores one sermon', async () => {
  const page = await libraryOf('Hope', 'Love');
  for (const title of ['Hope', 'Love']) {
    await row(page, title).click();
    await press(page, 'Delete');
    await press(page, 'Delete sermon');
    await see(page, `“${title}” is in Recently deleted.`);
  }
  await openTab(page, 'Settings');
  await press(page, /^Recently deleted/);
  await doubleTap(page, control(page, 'Restore Love'));
  await openTab(page, 'Library');
  await row(page, 'Love').waitFor();
  expect(await page.getByTestId('library.row').count()).toBe(1);
});

test('restoring a version keeps the replaced text once', async () => {
  const page = await openDevice();
  await signIn(page, await crowdedAccount(world.server.url));
  await row(page, LONG_TITLE).click();
  await press(page, 'Review earlier versions');
  await press(page, /Study tablet/);
  await doubleTap(page, control(page, 'Restore summary'));
  await see(page, /^Restored/);
  await press(page, 'Close');
  const versions = page
    .getByTestId('sermonVersions')
    .getByRole('button', {name: LONG_TITLE});
  await versions.nth(1).waitFor();
  expect(await versions.count()).toBe(2);
});

test('undoing an import reports what it removed', async () => {
  const page = await libraryOf();
  await press(page, 'Import');
  const files = {'a.txt': 'Hope\n\nPsalm 1', 'b.txt': 'Love\n\nPsalm 2'};
  await chooseFile(
    page,
    'Choose files',
    'sermons.zip',
    Buffer.from(makeZip(files)),
  );

  // Rows are ticked as fast as a script can.
  const ticks = [];
  for (const name of [/Hope/, /Love/]) {
    ticks.push(await spotOf(control(page, name, 'checkbox').first()));
  }
  await withTimeHeld(page, async () => {
    for (const spot of ticks) {
      await page.mouse.click(...spot);
    }
  });
  await control(page, 'Nothing is ticked').waitFor();
  await press(page, /Hope/, 'checkbox');
  await press(page, /Love/, 'checkbox');

  await press(page, 'Import 2 sermons');
  await press(page, 'Undo this import');
  await doubleTap(
    page,
    page.getByRole('dialog').getByRole('button', {name: /^Undo/}),
  );
  await see(page, /^2 sermons were/);
  expect(await shown(page, /^0 sermons/).count()).toBe(0);
});

test('a tap just as search results change opens no other row', async () => {
  const page = await libraryOf('Grace abounding', 'Grateful hearts');
  await fill(page, 'Search', 'grace');
  await row(page, 'Grateful').waitFor({state: 'detached'});
  const spot = await spotOf(row(page, 'Grace'));
  await withTimeHeld(page, async () => {
    await fill(page, 'Search', 'grateful');
    while (!(await row(page, 'Grateful').count())) {
      await page.clock.runFor(10);
    }
    await page.mouse.click(...spot);
  });
  await row(page, 'Grateful').click({trial: true});
  expect(await page.getByTestId('sermonDetail').count()).toBe(0);
  await row(page, 'Grateful').click();
  await control(page, 'Preach').waitFor();
});

test('the pulpit’s text size takes every quick tap', async () => {
  const page = await libraryOf('Grace');
  await row(page, 'Grace').click();
  await press(page, 'Preach');
  const size = () =>
    page
      .getByTestId('pulpit')
      .getByRole('heading')
      .evaluate(({style}) => style.fontSize);
  const first = await size();
  await doubleTap(page, control(page, 'Larger text'));
  await press(page, 'Smaller text');
  expect(await size()).not.toBe(first);
  await press(page, 'Smaller text');
  expect(await size()).toBe(first);
});
