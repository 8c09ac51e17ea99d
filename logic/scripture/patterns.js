// Every repeat is bounded, so that a pattern costs the same wherever it is tried.
// E-books put invisible joiners around a dash, and those count as spaces.
export const SPACE =
  '[\\x20\\t\\r\\u00a0\\u2000-\\u200d\\u202f\\u2060\\u3000]{0,3}';
/** Spaces with at most one line break, and the next line's indent or quote mark. */
const GAP = `${SPACE}(?:\\n[^\\S\\n]{0,12}(?:>[^\\S\\n])?)?`;
export const DASH =
  '(?:--?|[\\u2010-\\u2015\\u2212\\ufe58\\ufe63\\uff0d~\\u301c\\uff5e])';
export const WORD_END = '(?![a-z\\u00e0-\\u00ff])';

/** A pattern for the text after a position. A plain space in `source` stands for any gap. */
export const ahead = (source, flags = 'i') =>
  new RegExp(source.replace(/ /g, GAP), `y${flags}`);

/** The same for the words before a position. Group 1 holds them. */
export const behind = (source) =>
  ahead(`(?<=(?:^|[^a-z\\d\\u00e0-\\u00ff])(${source}))`);

/** Where `pattern` ends if it matches at `at`, or else 0. */
export function skip(pattern, text, at) {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex : 0;
}

export function matchAt(pattern, text, at) {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/** The match of a `behind` pattern that ends at `end`, if it starts at `floor` or later. */
export function lookBack(pattern, text, end, floor) {
  const match = matchAt(pattern, text, end);
  return match && end - match[1].length >= floor ? match : null;
}

export const isDigit = (code) => code >= 48 && code <= 57;
export const isCapital = (code) =>
  (code >= 65 && code <= 90) || (code >= 0xc0 && code <= 0xde);
export const LETTER = '[A-Za-z\\u00c0-\\u024f\\u0300-\\u036f]';

const split = (words) => words.trim().split(/\s+/);
export const wordSet = (words) => new Set(split(words));
export const anyOf = (words) => `(?:${split(words).join('|')})`;
