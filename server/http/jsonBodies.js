import {promisify} from 'node:util';
import {AppError} from '../../logic/contract/AppError.js';
import {isTooIntricate} from './isTooIntricate.js';

const badBody = (problem) =>
  new AppError('invalid_request', `The body ${problem}.`);

export function acceptJsonBodies(app) {
  // Nothing merges bodies deeply, so the slow search for "constructor" is left out.
  const parse = promisify(app.getDefaultJsonParser('error', 'ignore'));

  async function readBody(request, bytes) {
    if (bytes.length === 0) {
      return undefined;
    }
    if (isTooIntricate(bytes)) {
      throw badBody('is nested too deeply or has too many values');
    }
    try {
      return await parse(request, bytes.toString());
    } catch {
      // The parser's own message would quote the text.
      throw badBody('is not valid JSON');
    }
  }

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', {parseAs: 'buffer'}, readBody);
  // An answered request lingers until a full garbage collection, and would keep
  // megabytes of text from the cheap ones.
  app.addHook('onResponse', (request, reply, done) => {
    request.body = undefined;
    done();
  });
}
