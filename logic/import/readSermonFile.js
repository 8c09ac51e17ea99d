import {decodeText} from './decodeText.js';
import {checkFile, refuseRenamedFile} from './fileKinds.js';
import {readSermonText} from './readSermonText.js';

async function readWord(bytes) {
  const {readWordText} = await import('./word/readWordText.js');
  return readWordText(bytes);
}

/**
 * Reads one .txt, .md or .docx file; see readSermonText for the result. Rejects
 * with `empty`, `too_large`, `unsupported_type`, `unreadable` or `encoding_unknown`.
 */
export async function readSermonFile({name, bytes, encoding}) {
  const kind = checkFile({name, size: bytes.length});
  refuseRenamedFile(bytes, kind);
  const text =
    kind === 'word' ? await readWord(bytes) : decodeText(bytes, encoding);
  return readSermonText(text, {name, isMarkdown: kind === 'markdown'});
}
