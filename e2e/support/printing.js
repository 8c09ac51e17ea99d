import {readDocument} from '../../logic/import/readers/index.js';
import {press} from './actions.js';

/** Prints the open sermon to a PDF, as the browser's dialog would. Gives its bytes. */
export async function printSermon(page, ...choices) {
  await press(page, 'Print');
  for (const choice of choices) {
    await press(page, choice, 'radio');
  }
  await page.evaluate(() => {
    window.printed = new Promise((resolve) => (window.print = resolve));
  });
  await press(page, 'Print the pages');
  await page.evaluate(() => window.printed);
  return page.pdf();
}

export const wordsOf = (text) => text.match(/[\p{L}\p{N}]+/gu);

/** The words of a PDF in order, without its page numbers. */
export async function wordsInPdf(bytes) {
  const file = {name: 'printed.pdf', bytes: new Uint8Array(bytes)};
  return wordsOf((await readDocument(file)).text);
}
