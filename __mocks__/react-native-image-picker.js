import {randomUUID} from 'node:crypto';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {currentPhone} from '../jest/phone.js';

// The real one never rejects: cancelling and failing are both answers.
export const launchImageLibrary = jest.fn(async () => {
  const phone = currentPhone();
  const image = phone.imageAnswers.shift();
  if (!image || image.errorCode) {
    return image ?? {didCancel: true};
  }
  const path = join(phone.folder, 'caches', `${randomUUID()}.jpg`);
  if (image.content) {
    writeFileSync(path, image.content);
  }
  const uri = pathToFileURL(path).href;
  return {assets: [{uri, fileName: image.name, type: 'image/jpg'}]};
});
