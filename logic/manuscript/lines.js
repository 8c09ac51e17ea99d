const NARROWEST_WRAP = 50;
const WIDEST_WRAP = 132;
const RAGGED_EDGE = 12;

const QUOTE_MARKS = /^\s*(>\s*)*/;
const LIST_MARKER = /^\s*([-*+]|\d{1,3}[.)])\s/;
const OUTLINE_MARKER = /^\s*([•◦▪–]|\(?([A-Za-z]|[IVXivx]{2,5}|\d{1,3})[.)])\s/;
const STANDS_ALONE = /^\s*(#{1,6}\s|```|~~~|\||([-=*_]\s*){3,}$)/;
const ENDS_A_SENTENCE = /[.!?:;]["'”’)*_]*\s*$/;
// The lexer takes seconds over a run of empty bullets, and recurses for each level of nesting.
const BAFFLES_THE_LEXER =
  /^ *([-*+] *$|\d+[.)] *$|((>|[-*+] |\d+[.)] ) *){12})/;
const FORCED_BREAK = /( {2}|\\)$/;

// The lexer drops leading spaces, so a character that text never holds stands in for them.
const INDENT = '\uFDD0';
const INDENTED = /^(\uFDD0*)\s*/;

const isQuoted = (line) => /^\s*>/.test(line);
const wordsOf = (line) => line.replace(QUOTE_MARKS, '');

export const startsWithMarker = (line) =>
  LIST_MARKER.test(line) || OUTLINE_MARKER.test(line);

function couldBeWrap(line, next, width) {
  const following = wordsOf(next);
  const nextWord = following.split(' ', 1)[0];
  return (
    following !== '' &&
    line.length + nextWord.length >= width - RAGGED_EDGE &&
    !FORCED_BREAK.test(line) &&
    !STANDS_ALONE.test(line) &&
    !STANDS_ALONE.test(following) &&
    !startsWithMarker(following) &&
    (isQuoted(line) || !isQuoted(next))
  );
}

/**
 * For each line, whether it ends only because a text editor wrapped it. That
 * takes lines that fill one width, and a sentence that runs across a break.
 */
function findWraps(lines) {
  const width = lines.reduce((most, line) => Math.max(most, line.length), 0);
  if (width < NARROWEST_WRAP || width > WIDEST_WRAP) {
    return [];
  }
  const wraps = lines
    .slice(1)
    .map((next, index) => couldBeWrap(lines[index], next, width));
  const runsOn = (index) =>
    /^\p{Ll}/u.test(wordsOf(lines[index + 1])) ||
    (lines[index].length >= 60 &&
      !ENDS_A_SENTENCE.test(lines[index]) &&
      ENDS_A_SENTENCE.test(lines[lines.length - 1]));
  return wraps.some((isWrap, index) => isWrap && runsOn(index)) ? wraps : [];
}

function shieldLine(line, isInside) {
  if (BAFFLES_THE_LEXER.test(line) && !STANDS_ALONE.test(line)) {
    return `${INDENT} ${line}`;
  }
  return isInside || STANDS_ALONE.test(line)
    ? line
    : line.replace(/^ +/, (spaces) => `${INDENT.repeat(spaces.length)} `);
}

function tidyParagraph(paragraph) {
  const lines = paragraph.split('\n');
  const wraps = findWraps(lines);
  let isInside = false;
  let text = '';
  lines.forEach((line, index) => {
    if (wraps[index - 1]) {
      text = `${text.trimEnd()} ${wordsOf(line)}`;
      return;
    }
    // Markdown would pull "Conclusion" into the list item or quotation above it.
    const opens =
      /^ {0,3}\S/.test(line) && (LIST_MARKER.test(line) || isQuoted(line));
    const leaves = isInside && !opens && /^\S/.test(line);
    isInside = opens || (isInside && !leaves);
    text += `${index ? '\n' : ''}${leaves ? '\n' : ''}${shieldLine(line, isInside)}`;
  });
  return text;
}

/** Joins hard-wrapped lines, so that every line break left is one that the writer meant. */
export const tidyLines = (text) =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/^\t+/gm, (tabs) => '    '.repeat(tabs.length))
    .split(/\n\s*\n/)
    .map((paragraph) => tidyParagraph(paragraph.replace(/^\n|\n$/g, '')))
    .join('\n\n');

/** The indent that tidyLines marked on a line, and the text after it. */
export function readIndent(line) {
  const [marks, indent] = INDENTED.exec(line);
  return {indent: indent.length, text: line.slice(marks.length)};
}
