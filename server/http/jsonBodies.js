import {AppError} from '../../logic/contract/AppError.js';

const DEEPEST = 16;
const MOST_VALUES = 200_000;
const [QUOTE, BACKSLASH, COMMA, ...BRACKETS] = Buffer.from('"\\,[{]}');
const [OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] = BRACKETS;

function isEscaped(bytes, at) {
  let start = at;
  while (bytes[start - 1] === BACKSLASH) {
    start -= 1;
  }
  return (at - start) % 2 === 1;
}

function endOfString(bytes, start) {
  let at = start;
  do {
    at = bytes.indexOf(QUOTE, at + 1);
  } while (at > 0 && isEscaped(bytes, at));
  return at < 0 ? bytes.length : at;
}

/** A few megabytes of brackets would parse into hundreds of megabytes of objects. */
export function isTooIntricate(bytes) {
  let depth = 0;
  let values = 0;
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      at = endOfString(bytes, at);
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      depth += 1;
      values += 1;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth -= 1;
    } else if (byte === COMMA) {
      values += 1;
    }
    if (depth > DEEPEST || values > MOST_VALUES) {
      return true;
    }
  }
  return false;
}

export function acceptJsonBodies(app) {
  // Nothing merges bodies deeply, so the slow search for "constructor" is left out.
  const parse = app.getDefaultJsonParser('error', 'ignore');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'buffer'},
    (request, bytes, done) => {
      if (bytes.length === 0) {
        done(null, undefined);
      } else if (isTooIntricate(bytes)) {
        done(
          new AppError(
            'invalid_request',
            'The body is nested too deeply or has too many values.',
          ),
        );
      } else {
        parse(request, bytes.toString(), done);
      }
    },
  );
}
