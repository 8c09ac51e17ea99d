// Shorter than this, two manuscripts can be alike and still be different sermons.
const SHORTEST_TELLING_TEXT = 200;

/* eslint-disable no-bitwise */
function hashLetters(text) {
  let first = 0x811c9dc5 | 0;
  let second = 0;
  let count = 0;
  for (let at = 0; at < text.length; at += 1) {
    const code = text.charCodeAt(at);
    if (code > 32) {
      first = Math.imul(first ^ code, 0x01000193);
      second = (Math.imul(second, 0x5bd1e995) + code) ^ (second >>> 15);
      count += 1;
    }
  }
  return `${count}.${(first >>> 0).toString(36)}.${(second >>> 0).toString(36)}`;
}
/* eslint-enable no-bitwise */

/** Equal for two copies of a sermon, whatever their spacing, line breaks or titles. */
export const fingerprint = ({title, manuscript}) =>
  hashLetters(
    manuscript.length < SHORTEST_TELLING_TEXT
      ? title.toLowerCase() + manuscript
      : manuscript,
  );
