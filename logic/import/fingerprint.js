// Shorter than this, two manuscripts can be alike and still be different sermons.
const SHORTEST_TELLING_TEXT = 200;

// All ones for a character that counts, and zero for white space and marks: a branch doubles the time.
const MASKS = new Int8Array(0x10000).fill(-1).fill(0, 0, 33);
[...'*_#>\\'].forEach((mark) => (MASKS[mark.charCodeAt(0)] = 0));
const FNV_PRIME = 0x01000193;

/* eslint-disable no-bitwise */
/** The count and FNV-1a hash of everything but white space and Markdown's marks. */
function hashLetters(text) {
  const {length} = text;
  let hash = 0x811c9dc5 | 0;
  let count = 0;
  for (let at = 0; at < length; at += 1) {
    const code = text.charCodeAt(at);
    const mask = MASKS[code];
    count -= mask;
    hash = Math.imul(hash ^ (code & mask), (FNV_PRIME & mask) | 1);
  }
  return `${count}.${hash >>> 0}`;
}
/* eslint-enable no-bitwise */

/** Equal for two copies of a sermon, whatever their spacing, line breaks, emphasis or titles. */
export const fingerprint = ({title, manuscript = ''}) =>
  hashLetters(
    manuscript.length < SHORTEST_TELLING_TEXT
      ? title.toLowerCase() + manuscript
      : manuscript,
  );

/** With its fingerprint, this tells a file from any other: when and where it says that it was preached. */
export const preachingKey = ({date, unclearDate, church}) =>
  hashLetters(`${date ?? unclearDate?.written ?? ''}|${church ?? ''}`);

const lettersOf = (text) => text.replace(/[\s*_#>\\]+/g, '');

/** Whether `manuscript` holds the whole of `text`, which is long enough to tell. */
export const holdsText = (manuscript, text) =>
  text.length >= SHORTEST_TELLING_TEXT &&
  lettersOf(manuscript).includes(lettersOf(text));
