import {PdfArray, PdfDict, PdfStream} from '@libpdf/core';
import {latin1fromString, latin1toString} from '@exodus/bytes/single-byte.js';
import {measure, tooComplex} from './limitUnpacking.js';

// The library reads a page in one go, and the screen waits. A full page of text
// has 10 to 100 kB of drawing, and about 4,000 letters.
const MOST_DRAWING_BYTES = 1_000_000;
const MOST_LETTERS = 150_000;
const STRING = /\([^()]*\)|<[\da-f]*>/gi;
const UNKNOWN_GLYPH = /^(?:(f_?f(?:_?[il])?|f_[il])|uni([0-9A-F]{4}))$/;

const valuesOf = (dictionary, resolve) =>
  [...(dictionary?.keys() ?? [])].map((key) => dictionary.get(key, resolve));

/** Their unpacked size. The library would take damaged text as it comes. */
function checkStreams(streams) {
  return streams.reduce((total, stream) => {
    const {size, isDamaged} = measure(stream, MOST_DRAWING_BYTES - total);
    if (isDamaged) {
      throw new Error('A stream is damaged.');
    }
    return total + size;
  }, 0);
}

// In hex, most fonts take four digits for a letter.
const countLetters = (streams) =>
  streams
    .flatMap((one) => latin1toString(one.getDecodedData()).match(STRING) ?? [])
    .reduce(
      (sum, text) => sum + (text.length - 2) / (text[0] === '<' ? 4 : 1),
      0,
    );

// The library loops for ever on a stray bracket in a font's map of letters.
function tidyMap(font, key, resolve) {
  const map = font.get(key, resolve);
  if (map instanceof PdfStream) {
    checkStreams([map]);
    const tidy = latin1toString(map.getDecodedData()).replace(/[(){}]/g, ' ');
    font.set(key, new PdfStream([], latin1fromString(tidy)));
  }
}

// The library drops glyphs whose names it does not know, which would turn "off" into "o".
function spellGlyphs(font, resolve) {
  const names = font
    .getDict('Encoding', resolve)
    ?.getArray('Differences', resolve);
  const hex = (number, digits) => number.toString(16).padStart(digits, '0');
  const pairs = [];
  let code = 0;
  for (const {value} of names ?? []) {
    const [, letters, unicode] = UNKNOWN_GLYPH.exec(value) ?? [];
    const spelled =
      unicode ??
      letters?.replace(/./g, (letter) =>
        letter === '_' ? '' : hex(letter.charCodeAt(0), 4),
      );
    if (spelled) {
      pairs.push(`<${hex(code, 2)}> <${spelled}>`);
    }
    code = typeof value === 'number' ? value : code + 1;
  }
  if (pairs.length && !font.has('ToUnicode')) {
    const map = `begincmap ${pairs.length} beginbfchar ${pairs.join('\n')} endbfchar endcmap`;
    font.set('ToUnicode', new PdfStream([], latin1fromString(map)));
  }
}

/** Makes a page safe to hand to the library, or refuses it. */
export function preparePage(pdf, page) {
  const resolve = (reference) => pdf.getObject(reference);
  const contents = page.dict.get('Contents', resolve);
  const drawings = new Set(
    contents instanceof PdfArray
      ? contents.toArray().map((_, index) => contents.at(index, resolve))
      : [contents],
  );
  const resources = new Set([page.resolveInheritedResources()]);
  for (const own of resources) {
    valuesOf(own?.getDict('Font', resolve), resolve)
      .filter((font) => font instanceof PdfDict)
      .forEach((font) => {
        tidyMap(font, 'Encoding', resolve);
        tidyMap(font, 'ToUnicode', resolve);
        spellGlyphs(font, resolve);
      });
    valuesOf(own?.getDict('XObject', resolve), resolve)
      .filter(
        (object) =>
          object instanceof PdfStream &&
          object.getName('Subtype', resolve)?.value === 'Form',
      )
      .forEach((form) => {
        drawings.add(form);
        resources.add(form.getDict('Resources', resolve));
      });
  }
  const streams = [...drawings].filter((one) => one instanceof PdfStream);
  if (
    checkStreams(streams) > MOST_LETTERS &&
    countLetters(streams) > MOST_LETTERS
  ) {
    throw tooComplex();
  }
}
