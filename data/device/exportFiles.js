import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import RNFS from 'react-native-fs';
import {throwWriteFailure} from './fileErrors.js';
import {cachePath, makeFolder, removePath} from './folders.js';

// The cache is the only folder that Android's share sheet may read.
const folder = () => cachePath('exports');

// The library's own UTF-8 encoder is slow, and throws on half a surrogate pair.
const encode = (piece) =>
  toBase64(typeof piece === 'string' ? utf8fromStringLoose(piece) : piece);

/** A file written in pieces of text or bytes. Await each `append`; share what `finish` gives. */
export function createExportFile(name, mime) {
  const path = `${folder()}/${name}`;
  let written;
  function append(piece) {
    written ??= makeFolder(folder()).then(() => removePath(path));
    written = written.then(() =>
      RNFS.appendFile(path, encode(piece), 'base64'),
    );
    return written.catch(throwWriteFailure);
  }
  return {
    append,
    async finish() {
      await append('');
      return {name, mime, path};
    },
  };
}

/** Call before an export and at sign-out: right after sharing, another app may still be reading. */
export const clearExportFiles = () => removePath(folder());
