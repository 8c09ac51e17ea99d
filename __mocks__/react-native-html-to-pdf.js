import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {PDF} from '@libpdf/core';
import {currentPhone} from '../jest/phone.js';

/** There is no web view here, so the PDF is two blank pages of the size asked for. */
export async function generatePDF({html, width, height, base64}) {
  const phone = currentPhone();
  const pdf = PDF.create();
  pdf.addPage({width, height});
  pdf.addPage({width, height});
  const bytes = Buffer.from(await pdf.save());
  const filePath = join(phone.folder, 'converted.pdf');
  writeFileSync(filePath, bytes);
  phone.convertedHtml = html;
  return {filePath, base64: base64 ? bytes.toString('base64') : ''};
}
