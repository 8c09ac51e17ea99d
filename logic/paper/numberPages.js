import '../import/readers/pdf/hermesGlobals.js';
import {PDF, PdfArray, PdfString} from '@libpdf/core';
import {newId} from '../contract/ids.js';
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
  // The library would make the file's id with Web Crypto, which Hermes lacks.
  const id = PdfString.fromHex(newId().replace(/-/g, ''));
  pdf.context.info.trailer.set('ID', PdfArray.of(id, id));
  return pdf.save();
}
