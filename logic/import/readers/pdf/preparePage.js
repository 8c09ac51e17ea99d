import {PdfArray, PdfDict, PdfStream} from '@libpdf/core';
import {strToU8, Unzlib} from 'fflate';
import {importError} from '../../importError.js';

// The library reads a page in one go, at about 100 bytes of memory for each byte
// of drawing. A full page of text has 10 to 100 kB.
const MOST_DRAWING_BYTES = 1_000_000;
const STEP = 4096;
const UNKNOWN_GLYPH = /^(?:(f_?f(?:_?[il])?|f_[il])|uni([0-9A-F]{4}))$/;

const valuesOf = (dictionary, resolve) =>
  [...(dictionary?.keys() ?? [])].map((key) => dictionary.get(key, resolve));

/** Stops counting once it is past the limit. */
function unpackedLength({data}) {
  let length = 0;
  const inflater = new Unzlib((chunk) => (length += chunk.length));
  try {
    for (
      let at = 0;
      at < data.length && length <= MOST_DRAWING_BYTES;
      at += STEP
    ) {
      inflater.push(data.subarray(at, at + STEP));
    }
  } catch {
    // It is not packed, or not in this way.
  }
  return Math.max(length, data.length);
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
  if (pairs.length) {
    const map = `begincmap ${pairs.length} beginbfchar ${pairs.join('\n')} endbfchar endcmap`;
    font.set('ToUnicode', new PdfStream([], strToU8(map)));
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
      .filter((font) => font instanceof PdfDict && !font.has('ToUnicode'))
      .forEach((font) => spellGlyphs(font, resolve));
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
  let length = 0;
  for (const drawing of drawings) {
    length += drawing instanceof PdfStream ? unpackedLength(drawing) : 0;
    if (length > MOST_DRAWING_BYTES) {
      throw importError('too_large', 'tooComplex');
    }
  }
}
