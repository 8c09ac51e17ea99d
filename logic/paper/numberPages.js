import '../import/readers/pdf/hermesGlobals.js';
import {PDF} from '@libpdf/core';
import {MARGIN} from './printedPage.js';

const SIZE = 10;
// Helvetica's average for such a text, which is near enough to centre it.
const CHARACTER_WIDTH = 0.45 * SIZE;

/** Writes "2 / 9" at the foot of each page of a PDF. */
export async function numberPages(bytes, title) {
  const pdf = await PDF.load(bytes);
  const pages = pdf.getPages();
  pages.forEach((page, index) => {
    const text = `${index + 1} / ${pages.length}`;
    const x = (page.width - text.length * CHARACTER_WIDTH) / 2;
    page.drawText(text, {x, y: MARGIN / 2, size: SIZE});
  });
  pdf.setTitle(title);
  return pdf.save();
}
