const DEEPEST = 16;
const MOST_VALUES = 200_000;
const [QUOTE, BACKSLASH, COMMA] = Buffer.from('"\\,');
const [OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] = Buffer.from('[{]}');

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

/**
 * Looks a body over before it is parsed, as a few megabytes of brackets would parse
 * into hundreds of megabytes of objects.
 */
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
