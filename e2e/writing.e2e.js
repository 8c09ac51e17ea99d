import {
  control,
  field,
  fill,
  press,
  see,
  signIn,
  signUp,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';
import {printSermon, wordsInPdf, wordsOf} from './support/printing.js';

const world = withBrowser();
const LAPTOP = {viewport: {width: 1280, height: 800}, isMobile: false};
const SERMON = Array.from(
  {length: 500},
  (_, index) =>
    `Paragraph ${index + 1} says that grace is enough for the weary.`,
).join('\n\n');

const manuscriptOn = (page) => field(page, 'Manuscript');
const selectionOn = (page) =>
  manuscriptOn(page).evaluate(({selectionStart, selectionEnd, value}) => ({
    at: selectionStart,
    text: value.slice(selectionStart, selectionEnd),
  }));

async function startWriting(device, text) {
  const page = await world.openDevice(device);
  const account = await signUp(page);
  await press(page, 'New sermon');
  await fill(page, 'Title', 'Grace Enough');
  await press(page, 'Write the manuscript');
  await fill(page, 'Manuscript', text);
  return {page, account};
}

test('write on a laptop without saving, continue on a phone, save, go back to an earlier version, and print', async () => {
  const {page: laptop, account} = await startWriting(LAPTOP, SERMON);
  const sent = laptop.waitForResponse((answer) =>
    answer.request().postData()?.includes('Amen'),
  );
  await laptop.keyboard.type(' Amen');
  await sent;

  const phone = await world.openDevice();
  await signIn(phone, account);
  await press(phone, /^Continue your draft/);
  await see(phone, /^Your draft is back as you left it on /);
  await press(phone, 'Continue writing');
  await manuscriptOn(phone).press('Control+End');
  await phone.keyboard.type(' and amen.');
  await press(phone, 'Save');
  await see(phone, 'Saved');
  const whole = `${SERMON} Amen and amen.`;
  expect(await manuscriptOn(phone).inputValue()).toBe(whole);

  await fill(phone, 'Manuscript', 'oops');
  await see(phone, 'Draft kept');
  await phone.keyboard.press('Control+s');
  await see(phone, 'Saved');
  await press(phone, 'Back');
  await press(phone, 'Back');
  await press(phone, /^Grace Enough/);
  await press(phone, /^Earlier versions/);
  await press(phone, /^Grace Enough/);
  await press(phone, 'Restore this version');
  await see(phone, /^Restored/);
  await press(phone, 'Close');
  await press(phone, 'Back');

  await press(phone, 'Edit');
  await press(phone, 'Continue writing');
  expect(await manuscriptOn(phone).inputValue()).toBe(whole);
  await press(phone, 'Back');
  await press(phone, 'Back');

  const printed = await wordsInPdf(await printSermon(phone));
  expect(printed.length).toBeGreaterThan(5000);
  expect(printed).toEqual(wordsOf(`Grace Enough ${whole}`));
});

test('a format can be undone, and Find scrolls to each match without typing over it', async () => {
  const {page} = await startWriting(LAPTOP, SERMON);
  await fill(page, 'Outline', 'Beside the manuscript');
  await press(page, 'Find in the manuscript');
  await fill(page, 'Words to find', 'paragraph 25');
  await page.keyboard.press('Enter');
  await see(page, 'Match 1 of 11');
  await page.keyboard.press('Enter');
  await see(page, 'Match 2 of 11');
  expect(await selectionOn(page)).toEqual({
    at: SERMON.indexOf('Paragraph 250'),
    text: 'Paragraph 25',
  });
  expect(
    await manuscriptOn(page).evaluate(
      (area) => area.scrollTop / area.scrollHeight,
    ),
  ).toBeCloseTo(0.5, 1);

  await press(page, 'Bold');
  expect((await selectionOn(page)).text).toBe('**Paragraph 250**');
  await page.keyboard.press('Control+z');
  expect(await manuscriptOn(page).inputValue()).toBe(SERMON);
  await press(page, 'Back');
  expect(await field(page, 'Outline').inputValue()).toBe(
    'Beside the manuscript',
  );
});

test('on a phone the outline is one tap away, and the cursor keeps its place', async () => {
  const {page} = await startWriting(undefined, 'By alone');
  await manuscriptOn(page).evaluate((area) => area.setSelectionRange(3, 3));
  await press(page, 'Show the outline');
  await fill(page, 'Outline', 'One point');
  await press(page, 'Back to the manuscript');
  await control(page, 'Bold').waitFor();
  await page.keyboard.type('grace ');
  expect(await manuscriptOn(page).inputValue()).toBe('By grace alone');
});
