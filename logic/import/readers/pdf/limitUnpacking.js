import {PdfArray, PdfStream} from '@libpdf/core';
import {Inflate} from 'pako';
import {importError} from '../../importError.js';

// In bytes for a whole file. The library makes an object of each entry in the first two.
const ROOM = {XRef: 1_000_000, ObjStm: 8_000_000, fonts: 40_000_000};
const NOT_DEFLATED = /header|compression method|window size/;
// Some programs leave out a stream's last bytes, which hold no text.
const ENDS_EARLY = -5;

const {getDecodedData} = PdfStream.prototype;
const measured = new WeakSet();

export const tooComplex = () => importError('too_large', 'tooComplex');

/** A stream's unpacked `size`, found without keeping it, and whether it `isDamaged`. Refuses one over `room`. */
export function measure(stream, room) {
  const filter = stream.get('Filter');
  const filters = filter instanceof PdfArray ? filter.toArray() : [filter];
  let {data} = stream;
  let size = 0;
  let isDamaged = false;
  function take({length}) {
    size += length;
    if (size > room) {
      throw tooComplex();
    }
  }
  filters.forEach((name, index) => {
    const inflater = new Inflate({chunkSize: 8192});
    inflater.onData = take;
    inflater.push(data);
    if (NOT_DEFLATED.test(inflater.msg)) {
      take(data);
    } else {
      isDamaged ||= Boolean(inflater.err) && inflater.err !== ENDS_EARLY;
    }
    if (index < filters.length - 1) {
      data = getDecodedData.call(new PdfStream([['Filter', name]], data));
    }
  });
  measured.add(stream);
  return {size, isDamaged};
}

/**
 * The library unpacks whatever it needs without limit, and has no setting for one.
 * `limited(work)` measures each stream that it asks for while `work` runs.
 */
export function limitUnpacking() {
  const rooms = new Map(Object.entries(ROOM));
  let refusal;

  function measureFirst() {
    if (!measured.has(this)) {
      const type = this.getName('Type')?.value;
      const kind = rooms.has(type) ? type : 'fonts';
      try {
        rooms.set(kind, rooms.get(kind) - measure(this, rooms.get(kind)).size);
      } catch (error) {
        refusal ??= error.code && error;
        throw error;
      }
    }
    return getDecodedData.call(this);
  }

  return async function limited(work) {
    PdfStream.prototype.getDecodedData = measureFirst;
    const outcome = new Promise((resolve) => resolve(work()));
    PdfStream.prototype.getDecodedData = getDecodedData;
    // The library passes over most errors, and would go on without that stream.
    return outcome.finally(() => {
      if (refusal) {
        throw refusal;
      }
    });
  };
}
