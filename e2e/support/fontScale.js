import {fontSizes} from '../../styles/metrics.js';

const FIXED_SCALE = 'fontScale:1';

/** Runs in the page. Text and line heights grow, up to each Text's own limit; boxes do not. */
function growText(scale) {
  function scaleOf(element) {
    const key = Object.keys(element).find((name) =>
      name.startsWith('__reactFiber'),
    );
    let fiber = element[key]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) {
        return 1;
      }
      if (props.maxFontSizeMultiplier) {
        return Math.min(scale, props.maxFontSizeMultiplier);
      }
    }
    return scale;
  }

  const grown = new WeakSet();
  function grow(element) {
    const {fontSize, lineHeight} = getComputedStyle(element);
    const inherits =
      element.matches('span') &&
      fontSize === getComputedStyle(element.parentElement).fontSize;
    if (grown.has(element) || inherits) {
      return;
    }
    grown.add(element);
    const times = (size) => `${parseFloat(size) * scaleOf(element)}px`;
    element.style.fontSize = times(fontSize);
    if (lineHeight !== 'normal') {
      element.style.lineHeight = times(lineHeight);
    }
  }

  const TEXT = '#app [dir], [role=dialog] [dir], span, input, textarea, select';
  new MutationObserver(() =>
    document.querySelectorAll(TEXT).forEach(grow),
  ).observe(document, {childList: true, subtree: true});
}

/**
 * Gives a page at Welcome a phone's font scale, which a browser lacks. Its
 * context must block service workers, or they would serve the app unchanged.
 */
export async function setFontScale(page, scale) {
  const scripts = await page.evaluate(() =>
    [...document.querySelectorAll('script[src], [rel=modulepreload]')].map(
      ({src, href}) => src ?? href,
    ),
  );
  const codes = await Promise.all(
    scripts.map(async (url) => (await fetch(url)).text()),
  );
  const index = codes.findIndex((code) => code.includes(FIXED_SCALE));
  if (index < 0) {
    throw new Error(`react-native-web no longer holds "${FIXED_SCALE}".`);
  }
  await page.route(scripts[index], (route) =>
    route.fulfill({
      contentType: 'text/javascript',
      body: codes[index].replaceAll(FIXED_SCALE, `fontScale:${scale}`),
    }),
  );
  await page.addInitScript(growText, scale);
  await page.reload();
  // Proof that the text grew, so that a check cannot pass on small text.
  await page.waitForFunction(
    (size) => document.querySelector('input')?.style.fontSize === size,
    `${fontSizes.body * scale}px`,
  );
}
