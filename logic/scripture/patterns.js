// Every repeat is bounded, so that a pattern costs the same wherever it is tried.
export const SPACE = '[^\\S\\n]{0,3}';
/** Spaces with at most one line break, and the next line's indent or quote mark. */
export const GAP = `${SPACE}(?:\\n[^\\S\\n]{0,12}(?:> )?)?`;
export const DASH =
  '(?:--?|[\\u2010-\\u2015\\u2212\\ufe58\\ufe63\\uff0d~\\u301c\\uff5e])';
export const WORD_END = '(?![a-z])';

/** A pattern for `skip`. A plain space in `source` stands for any `GAP`. */
export const ahead = (source, flags = 'i') =>
  new RegExp(widen(source), `y${flags}`);

/** A pattern for `lookBack`, with spaces as in `ahead`. */
export const behind = (source) =>
  new RegExp(`(?:^|[^a-z\\d])(${widen(source)})$`, 'i');

const widen = (source) => source.replace(/(> )| /g, (_, quote) => quote ?? GAP);

/** Where `pattern` ends if it matches at `at`, or else 0. */
export function skip(pattern, text, at) {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex : 0;
}

export function matchAt(pattern, text, at) {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/** The match that ends at `end` and starts at `floor` or later. Group 1 is all of it. */
export function lookBack(pattern, text, end, floor, reach) {
  const from = Math.max(floor, end - reach);
  const match = pattern.exec(text.slice(from, end));
  const isCutShort = from > floor && match?.[1].length === end - from;
  return isCutShort ? null : match;
}

export const isDigit = (code) => code >= 48 && code <= 57;
export const isCapital = (code) => code >= 65 && code <= 90;
export const isLetter = (code) =>
  (code >= 97 && code <= 122) ||
  (code >= 65 && code <= 90) ||
  (code >= 0xc0 && code <= 0x24f);

export const wordSet = (words) => new Set(words.trim().split(/\s+/));
export const anyOf = (words) => `(?:${words.trim().split(/\s+/).join('|')})`;
