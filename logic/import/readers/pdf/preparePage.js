import {PdfArray, PdfDict, PdfStream} from '@libpdf/core';
import {latin1fromString, latin1toString} from '@exodus/bytes/single-byte.js';
import {Inflate} from 'pako';
import {importError} from '../../importError.js';

// The library reads a page in one go, at about 100 bytes of memory for each byte
// of drawing. A full page of text has 10 to 100 kB.
const MOST_DRAWING_BYTES = 1_000_000;
const NOT_DEFLATED = /header|compression method|window size/;
// Some programs leave out a stream's last bytes, which hold no text.
const ENDS_EARLY = -5;
const UNKNOWN_GLYPH = /^(?:(f_?f(?:_?[il])?|f_[il])|uni([0-9A-F]{4}))$/;

const valuesOf = (dictionary, resolve) =>
  [...(dictionary?.keys() ?? [])].map((key) => dictionary.get(key, resolve));

/** The library unpacks without limit, and takes damaged text as it comes. */
function checkStreams(streams) {
  let room = MOST_DRAWING_BYTES;
  function take({length}) {
    room -= length;
    if (room < 0) {
      throw importError('too_large', 'tooComplex');
    }
  }
  for (const {data} of streams.filter((one) => one instanceof PdfStream)) {
    const inflater = new Inflate({chunkSize: 8192});
    inflater.onData = take;
    inflater.push(data);
    if (NOT_DEFLATED.test(inflater.msg)) {
      take(data);
    } else if (inflater.err && inflater.err !== ENDS_EARLY) {
      throw new Error(inflater.msg);
    }
  }
}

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
  checkStreams([...drawings]);
}
