import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  control,
  fill,
  openTab,
  press,
  readyForOffline,
  see,
  signUp,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const BUILT = process.env.WEB_DIR ?? 'web/dist';
const served = mkdtempSync(join(tmpdir(), 'sermon-build-'));
const world = withBrowser({WEB_DIR: served});
afterAll(() => rmSync(served, {recursive: true}));

/** Serves the built app with other words in it, and so, as a real build would, other names for its scripts. */
function deploy(version) {
  const scripts = readdirSync(join(BUILT, 'assets')).filter((name) =>
    name.endsWith('.js'),
  );
  const renamed = (text) =>
    scripts.reduce(
      (result, name) => result.replaceAll(name, `${version}-${name}`),
      text,
    );
  rmSync(served, {recursive: true});
  cpSync(BUILT, served, {recursive: true});
  for (const file of [
    'index.html',
    'sw.js',
    ...scripts.map((name) => `assets/${name}`),
  ]) {
    const text = renamed(readFileSync(join(served, file), 'utf8'))
      .replace('No sermons yet', `No sermons in the ${version} build`)
      .replace('"id":"build-', `"id":"build-${version}-`);
    rmSync(join(served, file));
    writeFileSync(join(served, renamed(file)), text);
  }
}

const becomesKept = (page, version) =>
  page.evaluate(async (name) => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const isKept = async () =>
      !registration.installing &&
      !registration.waiting &&
      (await caches.keys()).some((key) => key.includes(name));
    while (!(await isKept())) {
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }, version);

async function openFirstBuild() {
  deploy('first');
  const page = await world.openDevice();
  await signUp(page);
  await see(page, 'No sermons in the first build');
  await readyForOffline(page);
  deploy('second');
  return page;
}

test('one reload takes up a new build, which then opens offline too', async () => {
  const page = await openFirstBuild();
  await page.reload();
  await see(page, 'No sermons in the second build');

  await becomesKept(page, 'second');
  await world.server.halt();
  await page.reload();
  await see(page, 'No sermons in the second build');
  await world.server.start();
});

test('a page that stays open still loads the rest of its own build', async () => {
  const page = await openFirstBuild();
  await becomesKept(page, 'second');
  await openTab(page, 'Settings');
  await press(page, 'Public profile');
  await fill(page, 'Link name', 'open-door');
  await press(page, 'Show my profile', 'switch');
  await control(page, 'QR code for your link', 'img').locator('svg').waitFor();
});
