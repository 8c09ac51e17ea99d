import {SNIFF_BYTES, detectType} from '../../logic/attachments/fileTypes.js';
import {baseName} from '../../logic/import/fileKinds.js';
import {pickedFromBytes} from '../device/files.js';
import {keepNewFile} from './localCopies.js';

const kind = 'manuscript';

/** Keeps an imported file for attaching, and returns its fields. Null if no attachment can be of its type. */
export async function keepOriginal(db, {name: path, bytes}) {
  const name = baseName(path);
  return detectType({bytes: bytes.subarray(0, SNIFF_BYTES), name, kind})
    ? keepNewFile(db, await pickedFromBytes({name, bytes}), kind)
    : null;
}
