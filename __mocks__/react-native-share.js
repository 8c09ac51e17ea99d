import {readFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {currentPhone} from '../jest/phone.js';

function readShared(url) {
  const path = fileURLToPath(url);
  if (!path.startsWith(join(currentPhone().folder, 'caches'))) {
    throw new Error(`Failed to find configured root that contains ${path}`);
  }
  return {name: basename(path), text: readFileSync(path, 'utf8')};
}

export default {
  async open({title, message, urls = []}) {
    currentPhone().shared.push({title, message, files: urls.map(readShared)});
    return {success: true, message: 'OK'};
  },
};
