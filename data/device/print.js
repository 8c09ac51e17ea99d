import {fromBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';
import {AppError} from '../../logic/contract/AppError.js';
import {MARGIN} from '../../logic/paper/printedPage.js';
import {t} from '../../logic/wording/index.js';
import {removePath} from './folders.js';
import {readPaperSize} from './locale.js';
import {shareFile} from './shareFile.js';

async function makePdf(page) {
  // On iOS the library starts a web view as it loads.
  const {generatePDF} = await import('react-native-html-to-pdf');
  // Android takes margins only from the style, and iOS from `padding`.
  const margins =
    Platform.OS === 'android' ? `@page {margin: ${MARGIN}pt}` : '';
  const {filePath, base64} = await generatePDF({
    html: `<!doctype html><meta charset="utf-8"><style>body {margin: 0} ${margins}</style>${page}`,
    ...readPaperSize(),
    padding: MARGIN,
    bgColor: '#FFFFFF',
    base64: true,
  });
  await removePath(filePath);
  return fromBase64(base64);
}

/** Makes a PDF of `page`, which is HTML, and opens the share sheet, where Print is. */
export async function printPage(page, title) {
  let bytes;
  try {
    // A phone's web view does not number pages.
    const {numberPages} = await import('../../logic/paper/numberPages.js');
    bytes = await numberPages(await makePdf(page), title);
  } catch ({message: cause}) {
    throw new AppError('print_failed', t('paper.failed', {cause}));
  }
  await shareFile({title, extension: 'pdf', mime: 'application/pdf'}, bytes);
}

/** A phone has no Print command of its own to answer. */
export function watchPrintCommand() {}
