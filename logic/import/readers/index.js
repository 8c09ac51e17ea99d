import {decodeText} from '../decodeText.js';
import {checkFile, refuseRenamedFile} from '../fileKinds.js';

async function readWord(bytes) {
  const {readWordText} = await import('./word/readWordText.js');
  return readWordText(bytes);
}

export async function readDocument({name, bytes, encoding}) {
  const format = checkFile({name, size: bytes.length});
  refuseRenamedFile(bytes, format);
  const text =
    format === 'word' ? await readWord(bytes) : decodeText(bytes, encoding);
  const clues = {styledTitle: null, pageHeaders: [], properties: {}};
  return {format, text, ...clues, leftOut: []};
}
