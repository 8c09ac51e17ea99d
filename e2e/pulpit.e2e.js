import {control, fill, press, see, shown, signUp} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();

const paragraph = (number) =>
  `${number % 100 ? '' : `## Part ${number / 100 + 1}\n\n`}Verse ${number}. ${'Grace upon grace. '.repeat(8)}`;

async function openSermon(manuscript) {
  const page = await world.openDevice();
  await signUp(page);
  await press(page, 'New sermon');
  await fill(page, 'Title', 'Grace Enough');
  await press(page, 'Write the manuscript');
  await fill(page, 'Manuscript', manuscript);
  await press(page, 'Back');
  await press(page, 'Save');
  await see(page, 'Grace Enough');
  await shown(page, 'Grace Enough').click();
  return page;
}

/** The number of the first paragraph in view, once the text is in place. */
async function verseInView(page) {
  const number = await page.waitForFunction(() => {
    const view = document.querySelector('[data-testid="pulpit.text"]');
    const first =
      view &&
      getComputedStyle(view).opacity === '1' &&
      [...view.querySelectorAll('[dir]')].find(
        (text) =>
          text.textContent.startsWith('Verse') &&
          text.getBoundingClientRect().bottom >
            view.getBoundingClientRect().top + 5,
      );
    return first && /\d+/.exec(first.textContent)[0];
  });
  return Number(await number.jsonValue());
}

test('the place survives a change of type size and a reload', async () => {
  const page = await openSermon(
    Array.from({length: 300}, (_, number) => paragraph(number)).join('\n\n'),
  );
  await press(page, 'Preach');
  await press(page, 'Go to');
  await press(page, 'Part 3');
  expect(await verseInView(page)).toBe(200);

  await page.mouse.move(200, 400);
  while ((await verseInView(page)) < 230) {
    await page.mouse.wheel(0, 900);
  }
  // The wheel's last turn must end, and the place be stored.
  await page.waitForTimeout(1000);
  const place = await verseInView(page);
  await press(page, 'Larger text');
  expect(Math.abs((await verseInView(page)) - place)).toBeLessThanOrEqual(1);

  await page.waitForTimeout(1000);
  await page.reload();
  expect(Math.abs((await verseInView(page)) - place)).toBeLessThanOrEqual(1);

  await press(page, 'Show earlier text');
  await page
    .getByTestId('pulpit.text')
    .getByText(/^Verse 50\./)
    .waitFor();
  await press(page, 'Go to');
  await press(page, 'The end');
  const last = await verseInView(page);
  expect(last).toBeGreaterThan(290);
  await press(page, 'Log this preaching');
  await see(page, 'New engagement');
  await page.goBack();
  await control(page, 'Go to').waitFor();
  expect(await verseInView(page)).toBe(last);
});

test('the place stays at its paragraph when text is added above it', async () => {
  const manuscript = Array.from({length: 150}, (_, number) =>
    paragraph(number),
  ).join('\n\n');
  const page = await openSermon(manuscript);
  await press(page, 'Preach');
  await press(page, 'Go to');
  await press(page, 'Part 2');
  expect(await verseInView(page)).toBe(100);
  await press(page, 'Leave the pulpit');
  await press(page, 'Edit');
  await press(page, 'Continue writing');
  await fill(
    page,
    'Manuscript',
    `${'A new line.\n\n'.repeat(90)}${manuscript}`,
  );
  await press(page, 'Back');
  await press(page, 'Save');
  await press(page, 'Preach');
  expect(await verseInView(page)).toBe(100);
});

test('HTML stays text, and nothing remote is loaded', async () => {
  const html = `<img src="${world.server.url}/tracker.png"><script>alert(1)</script>`;
  const page = await openSermon(
    `${html}\n\n![A map](${world.server.url}/tracker.png)`,
  );
  await see(page, html);
  await see(page, '[A map]');
  await press(page, 'Preach');
  await page.getByTestId('pulpit').getByText(html).waitFor();
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({name}) => name),
  );
  expect(loaded.filter((name) => name.includes('tracker'))).toEqual([]);
});
