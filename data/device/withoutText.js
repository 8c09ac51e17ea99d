const IDENTIFIER = /^[A-Za-z]\w{0,39}$/;
// A frame ends in a script's line and column, which "at Bethel (John:3:16)" does not.
const STACK_FRAME = /^\s+at .*((\.js|bundle)\S*:\d+:\d+\)?|\(native\))$/;

const identifier = (value) =>
  typeof value === 'string' && IDENTIFIER.test(value) ? value : null;

/**
 * A copy of `error` that is safe to report. Any message may quote a sermon (a
 * parser's does), so only the kind of error, its code and its frames are kept.
 */
export function withoutText(error, where) {
  const {name, code, status, message = '', stack = ''} = Object(error);
  const safe = new Error(
    [where, identifier(code), Number.isInteger(status) && status]
      .filter(Boolean)
      .join(': '),
  );
  safe.name = identifier(name) ?? 'Error';
  const frames = String(stack)
    .replace(String(message), '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  safe.stack = [`${safe.name}: ${safe.message}`, ...frames].join('\n');
  return safe;
}
