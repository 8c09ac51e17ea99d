import {readdirSync, readFileSync} from 'node:fs';
import {t} from '../logic/wording/index.js';
import {findAccessFaults} from './support/axe.js';
import {withBrowser} from './support/browser.js';
import {faultsOnTour, TOURS} from './support/tour/index.js';

const world = withBrowser();
const seen = new Set();

/** The testIDs in view, and the title of any popup. */
const namesInView = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[data-testid], [role=dialog]')]
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .flatMap((element) => [element.dataset.testid, element.ariaLabel]),
  );

function popupTitles() {
  const POPUP = /<(?:Confirm)?Popup\s[^>]*?title={t\('([\w.]+)'\)}/g;
  return ['components', 'pages'].flatMap((folder) =>
    readdirSync(folder, {recursive: true})
      .filter((file) => file.endsWith('.js'))
      .flatMap((file) => [
        ...readFileSync(`${folder}/${file}`, 'utf8').matchAll(POPUP),
      ])
      .map(([, key]) => t(key)),
  );
}

async function inspect(page) {
  (await namesInView(page)).forEach((name) => seen.add(name));
  return findAccessFaults(page);
}

test.each(Object.entries(TOURS))(
  'axe finds no serious or critical fault: %s',
  async (name, tour) => {
    const page = await world.openDevice();
    expect(
      await faultsOnTour(tour, {page, server: world.server, inspect}),
    ).toEqual([]);
  },
);

test('those tours stopped at every page and popup', () => {
  const pages = readdirSync('pages')
    .filter((name) => name !== 'common')
    .map((name) => name[0].toLowerCase() + name.slice(1));
  const popups = popupTitles();
  expect(popups).toContain('Study help');
  expect([...pages, ...popups].filter((name) => !seen.has(name))).toEqual([]);
});
