import fs from 'node:fs';
import {join} from 'node:path';
import {currentPhone} from '../jest/phone.js';

// Where iOS and Android differ, this follows whichever is stricter.

function refuseIfFull() {
  if (currentPhone().isDiskFull) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
}

async function download({fromUrl, toFile, headers}) {
  const response = await fetch(fromUrl, {headers});
  const bytes = Buffer.from(await response.arrayBuffer());
  if (!response.ok) {
    return {jobId: 1, statusCode: response.status, bytesWritten: 0};
  }
  refuseIfFull();
  fs.writeFileSync(toFile, bytes);
  return {jobId: 1, statusCode: response.status, bytesWritten: bytes.length};
}

export default {
  get DocumentDirectoryPath() {
    return join(currentPhone().folder, 'documents');
  },
  get CachesDirectoryPath() {
    return join(currentPhone().folder, 'caches');
  },
  exists: async (path) => fs.existsSync(path),
  stat: async (path) => ({path, size: fs.statSync(path).size}),
  async mkdir(path) {
    fs.mkdirSync(path, {recursive: true});
  },
  unlink: async (path) => fs.rmSync(path, {recursive: true}),
  async moveFile(from, to) {
    refuseIfFull();
    if (fs.existsSync(to)) {
      throw new Error('An item with the same name already exists.');
    }
    fs.renameSync(from, to);
  },
  async appendFile(path, contents, encoding) {
    refuseIfFull();
    fs.appendFileSync(path, contents, encoding);
  },
  async read(path, length, position, encoding) {
    const buffer = Buffer.alloc(length);
    const descriptor = fs.openSync(path);
    const count = fs.readSync(descriptor, buffer, 0, length, position);
    fs.closeSync(descriptor);
    if (!count) {
      throw new Error(`length=${length}; index=-1`);
    }
    return buffer.toString(encoding, 0, count);
  },
  downloadFile: (options) => ({jobId: 1, promise: download(options)}),
  stopDownload() {},
};
