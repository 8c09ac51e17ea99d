import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {currentPhone} from '../../jest/phone.js';

export const viewDocument = jest.fn(async ({uri, mimeType, headerTitle}) => {
  const bytes = readFileSync(fileURLToPath(uri));
  currentPhone().viewed.push({name: headerTitle, mime: mimeType, bytes});
  return null;
});
