import {PDF} from '@libpdf/core';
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

export const pagesOf = async (bytes) =>
  (await PDF.load(new Uint8Array(bytes)))
    .getPages()
    .map((page) => page.extractText().text);

/** The words of a PDF in order, without its page numbers. */
export const wordsInPdf = async (bytes) =>
  wordsOf((await pagesOf(bytes)).join('\n').replace(/^\d+ \/ \d+$/gm, ''));
