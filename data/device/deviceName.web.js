import {t} from '../../logic/wording/index.js';

// In order: Edge also calls itself Chrome, and Android also calls itself Linux.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  Android: /Android/,
  iPhone: /iPhone/,
  iPad: /iPad/,
  Mac: /Macintosh/,
  Windows: /Windows/,
  Chromebook: /CrOS/,
  Linux: /Linux/,
};

const firstMatch = (patterns) =>
  Object.keys(patterns).find((name) =>
    patterns[name].test(navigator.userAgent),
  );

export async function readDeviceName() {
  const browser = firstMatch(BROWSERS) ?? t('device.browser');
  const system = firstMatch(SYSTEMS);
  return system ? t('device.browserOnSystem', {browser, system}) : browser;
}
