import {plainText} from '../../../manuscript/readBlocks.js';

// Scripts that put spaces between words.
const IN_WORD = /[0-9A-Za-zÀ-ÖØ-öø-\u05F2\u1E00-\u1FFC]/;
const READABLE = /[\p{L}\p{N}\p{M}]/u;
// Looking for each in turn is several times as fast as one pattern.
const MARKUP_SIGNS = ['*', '_', '`', '\\', '](', '<'];
const MARKUP = /[*_`\\[<]/g;
// The time to try a paragraph out grows with the square of these.
const LONGEST_TRIED = 2000;
const MOST_SIGNS_TRIED = 40;
const RUN_OF_SIGNS = new RegExp(`${MARKUP.source}+`, 'g');
const BLOCK_MARK = /^([ \t]*)(#{1,6}(?!\S)|>)/;
const UNDERLINE = /(\S[ \t]*\n[ \t]*)([-=]+[ \t]*)$/gm;

const isInWord = (character = '') => IN_WORD.test(character);
const isReadable = (character = '') => READABLE.test(character);
const isSpace = (character) => character.trim() === '';

// Stretches of text are kept as their edges: `[from, to, from, to, …]`.
function eachStretch(edges, take) {
  for (let index = 0; index < edges.length; index += 2) {
    take(edges[index], edges[index + 1]);
  }
}

// A mark inside a word would hide the word from search.
function toWholeWords(text, edges) {
  const splitsWord = (at) => isInWord(text[at]) && isInWord(text[at - 1]);
  const whole = [];
  eachStretch(edges, (from, to) => {
    const reached = whole[whole.length - 1] ?? -1;
    while (from > reached && splitsWord(from)) {
      from -= 1;
    }
    to = Math.max(to, reached);
    while (splitsWord(to)) {
      to += 1;
    }
    if (from > reached) {
      whole.push(from, to);
    } else {
      whole[whole.length - 1] = to;
    }
  });
  return whole;
}

// Markdown sees no mark beside a space, nor between punctuation and an outer letter.
const cannotHold = (inner, outer) =>
  isSpace(inner) || (!isReadable(inner) && isReadable(outer));

/** The edges at which marks can stand, with no stretch crossing one of `cuts`. */
function markable(text, edges, cuts) {
  const places = [];
  function add(from, to) {
    while (from < to && cannotHold(text[from], text[from - 1])) {
      from += 1;
    }
    while (from < to && cannotHold(text[to - 1], text[to])) {
      to -= 1;
    }
    if (isReadable(text.slice(from, to))) {
      places.push(from, to);
    }
  }
  let next = 0;
  eachStretch(toWholeWords(text, edges), (from, to) => {
    for (; cuts[next] < to; next += 1) {
      if (cuts[next] > from) {
        add(from, cuts[next]);
        from = cuts[next];
      }
    }
    add(from, to);
  });
  return places;
}

const inOrder = (places) => new Int32Array(places).sort();

/** Italic lies wholly inside or outside bold, and neither crosses a line. */
function placeMarks({text, bold, italic}) {
  const breaks = [];
  text.replace(/[\n\t]/g, (_, index) => breaks.push(index));
  const boldEdges = markable(text, bold, breaks);
  const cuts = inOrder(breaks.concat(boldEdges));
  return {bold: boldEdges, italic: markable(text, italic, cuts)};
}

function withMarks(text, {bold, italic}, write) {
  const stars = inOrder(italic.concat(bold, bold));
  const pieces = [];
  for (let index = 0; index <= stars.length; index += 1) {
    pieces.push(write(text.slice(stars[index - 1], stars[index])));
  }
  return pieces.join('*');
}

const marksMeet = ({bold, italic}) =>
  bold.some(
    (from, index) =>
      index % 2 === 0 &&
      italic.some((place) => from <= place && place <= bold[index + 1]),
  );

const onOneLine = (text) => `x ${text}`.replace(/\s\s+|[^\S ]/g, ' ').trim();

const asTyped = (piece) => piece;
const escaped = (piece) => piece.replace(MARKUP, '\\$&');

// Markdown's rules for marks that meet are intricate, so a doubtful paragraph is tried out.
function markInline(paragraph) {
  const {text} = paragraph;
  const isPlain = !paragraph.bold.length && !paragraph.italic.length;
  const marks = isPlain ? paragraph : placeMarks(paragraph);
  const hasTypedMarks = MARKUP_SIGNS.some((sign) => text.includes(sign));
  const isTried =
    text.length <= LONGEST_TRIED &&
    (hasTypedMarks
      ? (text.match(RUN_OF_SIGNS) ?? []).length <= MOST_SIGNS_TRIED
      : marksMeet(marks));
  if (!isTried) {
    return withMarks(text, marks, hasTypedMarks ? escaped : asTyped);
  }
  const shown = onOneLine(text);
  return (
    [
      withMarks(text, marks, asTyped),
      withMarks(text, marks, escaped),
      withMarks(text, {...marks, italic: []}, escaped),
    ].find((marked) => plainText(onOneLine(marked)) === shown) ?? escaped(text)
  );
}

/**
 * A paragraph in the manuscript's marks. `bold` and `italic` are the edges of
 * stretches of `text`. Typed marks get a backslash only if the paragraph would otherwise show wrong.
 */
export function markText(paragraph) {
  const lines = markInline(paragraph).split('\n');
  const safe = lines
    .map((line) => line.replace(BLOCK_MARK, '$1\\$2'))
    .join('\n');
  return lines.length > 1 ? safe.replace(UNDERLINE, '$1\\$2') : safe;
}
