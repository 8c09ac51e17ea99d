import {codePoint} from 'dingbat-to-unicode';

const PICTURE_FONT = /^(symbol|wingdings( [23])?|webdings)$/i;
// Hyphens that only steer line breaking, and ligatures, would hide words from search.
const TYPESETTING =
  // eslint-disable-next-line no-control-regex
  /[\0-\x08\v-\x1F\xAD\u200B\u2011\uFB00-\uFDFF\uFE70-\uFEFC]/g;
const TOUCHES = /^[\p{L}\p{N}]/u;

const plainLetters = (character) =>
  character === '\u2011'
    ? '-'
    : character >= '\uFB00'
      ? character.normalize('NFKC')
      : '';

// Such a font draws λ for "l". Word also stores its letters from U+F020 up.
const fromPictureFont = (text, font) =>
  text.replace(
    /[!-\xFF\uF020-\uF0FF]/g,
    (letter) => codePoint(font, letter.charCodeAt(0) % 256)?.string ?? letter,
  );

/** The letters that `text` shows when it is set in `font`. */
export const readableText = (text, font) =>
  (font && PICTURE_FONT.test(font)
    ? fromPictureFont(text, font)
    : text
  ).replace(TYPESETTING, plainLetters);

const LOOSE_SPACES = ['\n', '  ', '\t', '\r'];

/** In HTML and OpenDocument, any run of white space shows as one space. */
export const collapseSpaces = (text) =>
  LOOSE_SPACES.some((space) => text.includes(space))
    ? text.replace(/[ \t\r\n]+/g, ' ')
    : text;

function extend(edges, from, to) {
  if (edges[edges.length - 1] === from) {
    edges[edges.length - 1] = to;
  } else {
    edges.push(from, to);
  }
}

/** Gathers the runs of one paragraph, for markText. */
export function createParagraph() {
  const pieces = [];
  const bold = [];
  const italic = [];
  let length = 0;
  let wasRaisedNumber = false;
  let hasGap = false;

  return {
    add(words, {isBold, isItalic, isRaised}) {
      const last = pieces[pieces.length - 1] ?? ' ';
      let text = hasGap && last.endsWith(' ') ? words.replace(/^ /, '') : words;
      // A raised verse number is no part of the word or number beside it.
      const isRaisedNumber = Boolean(isRaised) && /^\d/.test(text);
      const touches =
        (wasRaisedNumber ? !isRaised : isRaisedNumber) &&
        TOUCHES.test(text) &&
        TOUCHES.test(last.slice(-1));
      text = touches ? ` ${text}` : text;
      wasRaisedNumber = isRaisedNumber;
      hasGap = false;
      if (isBold) {
        extend(bold, length, length + text.length);
      }
      if (isItalic) {
        extend(italic, length, length + text.length);
      }
      pieces.push(text);
      length += text.length;
    },
    /** Words were left out here, so the spaces on their two sides become one. */
    addGap() {
      hasGap = true;
    },
    finish: () => ({text: pieces.join(''), bold, italic}),
  };
}
