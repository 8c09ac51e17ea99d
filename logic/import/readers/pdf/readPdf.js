import './hermesGlobals.js';
import {latin1toString} from '@exodus/bytes/single-byte.js';
import {PDF} from '@libpdf/core';
import {LIMITS} from '../../../contract/limits.js';
import {createPause} from '../../createPause.js';
import {manuscriptTooLong} from '../../fileKinds.js';
import {importError} from '../../importError.js';
import {limitUnpacking} from './limitUnpacking.js';
import {pageLines} from './pageLines.js';
import {preparePage} from './preparePage.js';
import {findRunningLines} from './runningLines.js';
import {writeParagraphs} from './writeParagraphs.js';

// eslint-disable-next-line no-control-regex
const NO_LETTER = /[\0-\x08\x0E-\x1F\uE000-\uEFFF\uFFFD]/g;

async function openPdf(bytes) {
  // The library would salvage the first pages of a file that is cut short, and not say so.
  if (!latin1toString(bytes.subarray(-4096)).includes('%%EOF')) {
    throw new Error('The PDF has no end.');
  }
  const locked = () => importError('unreadable', 'locked');
  const pdf = await PDF.load(bytes).catch((error) => {
    // Without the password, even the list of pages may be unreadable.
    throw latin1toString(bytes).includes('/Encrypt') ? locked() : error;
  });
  if (pdf.isEncrypted && !pdf.isAuthenticated) {
    throw locked();
  }
  return pdf;
}

async function readPages(pdf, limited, pause) {
  const pages = [];
  let length = 0;
  for (const page of await limited(() => pdf.getPages())) {
    await pause();
    const found = await limited(() => {
      preparePage(pdf, page);
      return page.extractText();
    });
    await pause();
    length += found.text.length;
    if (length > LIMITS.manuscript * 2) {
      throw manuscriptTooLong();
    }
    const lines = pageLines(found);
    lines.forEach((line) => (line.page = pages.length));
    pages.push({lines, height: found.height});
  }
  return pages;
}

function refuseUnreadable(lines) {
  const text = lines.map((line) => line.text).join('');
  if (!text) {
    throw importError('empty', 'scan');
  }
  // A font may not say which letters it draws, and text set sideways comes a letter a line.
  const isSideways = lines.length > 50 && text.length < lines.length * 2;
  if (isSideways || text.match(NO_LETTER)?.length > text.length / 10) {
    throw importError('unreadable', 'garbledPdf');
  }
}

/** Reads a PDF's text layer. */
export async function read(bytes, writer) {
  const pause = createPause();
  const limited = limitUnpacking();
  const pdf = await limited(() => openPdf(bytes));
  const pages = await readPages(pdf, limited, pause);
  if (!pages.length) {
    throw new Error('The PDF has no pages.');
  }
  const running = findRunningLines(pages);
  const lines = pages
    .flatMap((page) => page.lines)
    .filter((line) => !running.has(line));
  refuseUnreadable(lines);
  if (pages.some((page) => !page.lines.length)) {
    writer.leaveOut('blankPages');
  }
  await writeParagraphs(lines, writer, pause);

  writer.enter('header');
  running.forEach(({text}) => writer.write(`${text}\n`));
  writer.leave();
  const {title, subject, author, keywords, creationDate} = await limited(() =>
    pdf.getMetadata(),
  );
  Object.entries({
    title,
    subject,
    author,
    keywords: keywords?.join(' '),
    created: creationDate?.toJSON(),
  }).forEach(([name, value]) => writer.setProperty(name, value));
}
