import {newAccount} from '../../jest/server.js';

export const control = (page, name, role = 'button') =>
  page.getByRole(role, {name, exact: true});

export const press = (page, name, role) =>
  control(page, name, role).first().click();

export const openTab = (page, name) => press(page, name, 'tab');

export const field = (page, label) =>
  page
    .getByLabel(label, {exact: true})
    .and(page.locator('input:visible, textarea:visible, select:visible'));

export const fill = (page, label, text) => field(page, label).fill(text);

/** Text on the screen in view, not on those under it. */
export const shown = (page, text) =>
  page
    .getByText(text, {exact: typeof text === 'string'})
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));

export const see = (page, text) => shown(page, text).first().waitFor();

async function submitAccount(page, {email, password}, button) {
  await fill(page, 'E-mail', email);
  await fill(page, 'Password', password);
  await press(page, button);
  await control(page, 'Library', 'tab').waitFor();
}

export async function signUp(page, account = newAccount()) {
  await press(page, 'Sign up');
  await fill(page, 'Display name', account.display_name);
  await submitAccount(page, account, 'Create account');
  return account;
}

export const signIn = (page, account) =>
  submitAccount(page, account, 'Sign in');

export async function createSermon(page, title, scripture) {
  await press(page, 'New sermon');
  await fill(page, 'Title', title);
  if (scripture) {
    await fill(page, 'Scripture', scripture);
  }
  await press(page, 'Save');
  await control(page, 'Library', 'tab').waitFor();
  await page
    .getByRole('button', {name: `Continue your draft, ${title} ·`})
    .waitFor({state: 'detached'});
}

/** Presses "Sync now" in Settings, waits for "Synced", and opens the Library tab. */
export async function syncNow(page) {
  await openTab(page, 'Settings');
  await press(page, 'Sync now');
  await page.getByRole('button', {name: 'Sync now', disabled: false}).waitFor();
  await see(page, 'Synced');
  await openTab(page, 'Library');
}

/** Resolves once the browser has kept what it needs to open the app with no network. */
export const readyForOffline = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

/** Presses `button`, and gives the file chooser that it opens one file. */
export async function chooseFile(page, button, name, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, button),
  ]);
  await chooser.setFiles({name, buffer, mimeType: 'application/octet-stream'});
}

/** Signs out from the Settings tab, once nothing is unsent. */
export async function signOut(page) {
  await openTab(page, 'Settings');
  await see(page, 'Synced');
  await press(page, 'Sign out');
  await press(page, 'Sign out and clear');
  await see(page, 'Welcome back');
}
