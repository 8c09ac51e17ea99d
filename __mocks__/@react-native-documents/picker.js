import {mkdtempSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {currentPhone} from '../../jest/phone.js';

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
};
export const types = {
  allFiles: '*/*',
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  plainText: 'text/plain',
};

const contents = new Map();

/** A file's `size` overrides what its provider reports; `content: null` cannot be read. */
export const pick = jest.fn(async () => {
  const files = currentPhone().documentAnswers.shift();
  if (!files?.length) {
    throw Object.assign(new Error('user canceled the document picker'), {
      code: errorCodes.OPERATION_CANCELED,
    });
  }
  return files.map(({name, content, size = Buffer.byteLength(content)}) => {
    const uri = `content://documents/${contents.size}`;
    contents.set(uri, content);
    return {uri, name, size, type: null, nativeType: null, error: null};
  });
});

export async function keepLocalCopy({files}) {
  // The space is there because the real addresses come back percent-encoded.
  const folder = mkdtempSync(join(currentPhone().folder, 'caches', 'a copy '));
  return files.map(({uri: sourceUri, fileName}) => {
    const content = contents.get(sourceUri);
    contents.set(sourceUri, null);
    if (!content?.length) {
      const copyError = 'No data was copied to the destination file';
      return {status: 'error', sourceUri, copyError};
    }
    const path = join(folder, fileName);
    writeFileSync(path, content);
    return {status: 'success', sourceUri, localUri: pathToFileURL(path).href};
  });
}
