import {readFileSync} from 'node:fs';
import {MEGABYTE, heicBytes, pdfBytes} from '../jest/sampleFiles.js';
import {
  chooseFile,
  control,
  fill,
  openTab,
  press,
  readyForOffline,
  see,
  signIn,
  signOut,
  signUp,
  syncNow,
} from './support/actions.js';
import {withBrowser} from './support/browser.js';

const world = withBrowser();
const flyer = readFileSync('web/public/icon-512.png');

async function attach(page, choice, name, buffer) {
  await press(page, 'Attach');
  await chooseFile(page, new RegExp(`^${choice},`), name, buffer);
}

async function startSermon(title) {
  const page = await world.openDevice();
  const account = await signUp(page);
  await press(page, 'New sermon');
  await fill(page, 'Title', title);
  return {page, account};
}

async function download(page, name) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    press(page, new RegExp(`^Open ${name}`)),
  ]);
  expect(file.suggestedFilename()).toBe(name);
  return readFileSync(await file.path());
}

const seeThumbnail = (page) =>
  page.waitForFunction(
    () =>
      document.querySelector(
        '[data-testid="sermonDetail.attachments.flyer.thumbnail"] img',
      )?.naturalWidth === 512,
  );

const keptFileCount = (page) =>
  page.evaluate(async () => {
    const names = (await caches.keys()).filter((name) =>
      name.startsWith('attachments-'),
    );
    const entries = await Promise.all(
      names.map(async (name) => (await caches.open(name)).keys()),
    );
    return entries.flat().length;
  });

test('acceptance check 6: Offline flyer', async () => {
  const {page, account} = await startSermon('Easter Morning');
  await readyForOffline(page);
  await page.context().setOffline(true);
  await attach(page, 'Image', 'Easter.png', flyer);
  await see(page, 'Upload pending');
  await press(page, 'Save');
  await control(page, 'Library', 'tab').waitFor();

  await page.reload();
  await press(page, /^Easter Morning/);
  await seeThumbnail(page);
  await see(page, 'Upload pending');
  await page.context().setOffline(false);
  await see(page, 'Uploaded');
  await syncNow(page);

  const tablet = await world.openDevice();
  await signIn(tablet, account);
  await press(tablet, /^Easter Morning/);
  await seeThumbnail(tablet);
  await readyForOffline(tablet);
  await tablet.context().setOffline(true);
  await tablet.reload();
  await seeThumbnail(tablet);
  expect((await download(tablet, 'Easter.png')).equals(flyer)).toBe(true);
});

test('acceptance check 7: Oversized file', async () => {
  const {page} = await startSermon('A Long Word');
  await attach(page, 'Document', 'Collected.pdf', pdfBytes(30 * MEGABYTE));
  await see(
    page,
    '“Collected.pdf” is 30 MB. The limit is 25 MB for each file.',
  );
  await see(page, 'Attach a manuscript or a flyer.');
  expect(await keptFileCount(page)).toBe(0);

  await attach(page, 'Image', 'IMG_0412.heic', heicBytes());
  await see(page, /cannot convert HEIC/);
});

test('a document of 25 MB reaches a second device, and signing out leaves no copy', async () => {
  const bytes = pdfBytes(25 * MEGABYTE);
  const {page, account} = await startSermon('Collected');
  await attach(page, 'Document', 'Collected.pdf', bytes);
  await see(page, 'Uploaded');
  await press(page, 'Save');
  await syncNow(page);

  const tablet = await world.openDevice();
  await signIn(tablet, account);
  await press(tablet, /^Collected/);
  await see(tablet, 'Not downloaded yet');
  expect((await download(tablet, 'Collected.pdf')).equals(bytes)).toBe(true);
  expect(await keptFileCount(tablet)).toBe(1);
  await signOut(tablet);
  await control(tablet, 'Sign in').waitFor();
  expect(await keptFileCount(tablet)).toBe(0);
});

test('many accounts can take turns in one browser', async () => {
  const page = await world.openDevice();
  for (let turn = 0; turn < 7; turn += 1) {
    await signUp(page);
    await see(page, 'No sermons yet');
    await signOut(page);
  }
  await control(page, 'Sign in').waitFor();
  expect(await page.getByRole('alert').count()).toBe(0);
});

test('a profile photo is redrawn as a JPEG, and waits for signal like a flyer', async () => {
  const page = await world.openDevice();
  await signUp(page);
  await readyForOffline(page);
  await page.context().setOffline(true);
  await openTab(page, 'Settings');
  await press(page, /^Public profile/);
  await fill(page, 'Link name', 'with-photo');
  await chooseFile(
    page,
    'Add photo',
    'Portrait.png',
    Buffer.concat([flyer, Buffer.from('GPS position')]),
  );
  await control(page, 'Change photo').waitFor();
  await press(page, 'Show my profile', 'switch');
  await see(page, /once this device has synced/);

  const uploaded = page.waitForResponse(
    (response) => response.request().method() === 'PUT',
  );
  await page.context().setOffline(false);
  await Promise.all([uploaded, see(page, 'Your profile is visible.')]);
  const link = `${world.server.url}/p/with-photo`;
  const profile = await (
    await fetch(link, {headers: {accept: 'application/json'}})
  ).json();
  const photo = await fetch(new URL(profile.photo_url, link));
  expect(photo.headers.get('content-type')).toBe('image/jpeg');
  expect(Buffer.from(await photo.arrayBuffer()).includes('GPS position')).toBe(
    false,
  );
});
