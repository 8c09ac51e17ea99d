import axe from 'axe-core';

const FAILING = ['serious', 'critical'];

/** The serious and critical faults that axe finds with all of its default rules. */
export async function findAccessFaults(page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(axe.source);
  }
  const {violations} = await page.evaluate(() =>
    // The only frame is the public page, which the tour visits by itself.
    window.axe.run({iframes: false, resultTypes: ['violations']}),
  );
  return violations
    .filter(({impact}) => FAILING.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(({html, failureSummary}) => `${id}: ${failureSummary} ${html}`),
    );
}
