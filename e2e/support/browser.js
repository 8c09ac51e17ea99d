import {startServerProcess} from '../../jest/server.js';
import {launchChromium, PHONE} from './chromium.js';

/**
 * Gives a test file one real server and one Chromium. `openDevice()` is a page
 * in a new profile. An uncaught error on any page fails the test.
 */
export function withBrowser(env) {
  const errors = [];
  let browser;
  const world = {
    server: null,
    async openDevice(options) {
      const context = await browser.newContext({...PHONE, ...options});
      context.on('weberror', (event) => errors.push(event.error().stack));
      const page = await context.newPage();
      await page.goto(world.server.url);
      return page;
    },
  };
  beforeAll(async () => {
    [world.server, browser] = await Promise.all([
      startServerProcess(env),
      launchChromium(),
    ]);
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(errors.splice(0)).toEqual([]);
  });
  afterAll(() => Promise.all([browser.close(), world.server.close()]));
  return world;
}
