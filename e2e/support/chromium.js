import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = {viewport: {width: 390, height: 844}, locale: 'en-US'};

function launchOptions() {
  const executablePath =
    process.env.CHROMIUM ??
    process.env.PATH.split(delimiter)
      .flatMap((folder) => NAMES.map((name) => join(folder, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM to its path.',
    );
  }
  return {executablePath, args: ['--disable-gpu', '--disable-quic']};
}

export const launchChromium = () => chromium.launch(launchOptions());

/** A phone-sized browser that stores in `folder`. Those of launchChromium store in memory. */
export const launchProfile = (folder) =>
  chromium.launchPersistentContext(folder, {...launchOptions(), ...PHONE});
