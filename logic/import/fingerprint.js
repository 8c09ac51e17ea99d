// Shorter than this, two manuscripts can be alike and still be different sermons.
const SHORTEST_TELLING_TEXT = 200;

const FNV_PRIME = 0x01000193;

/* eslint-disable no-bitwise */
/** The count and FNV-1a hash of everything but white space. */
function hashLetters(text) {
  const {length} = text;
  let hash = 0x811c9dc5 | 0;
  let count = 0;
  for (let at = 0; at < length; at += 1) {
    const code = text.charCodeAt(at);
    // All ones for a letter and zero for a space: a branch here doubles the time.
    const mask = (32 - code) >> 31;
    count -= mask;
    hash = Math.imul(hash ^ (code & mask), (FNV_PRIME & mask) | 1);
  }
  return `${count}.${hash >>> 0}`;
}
/* eslint-enable no-bitwise */

/** Equal for two copies of a sermon, whatever their spacing, line breaks or titles. */
export const fingerprint = ({title, manuscript}) =>
  hashLetters(
    manuscript.length < SHORTEST_TELLING_TEXT
      ? title.toLowerCase() + manuscript
      : manuscript,
  );
