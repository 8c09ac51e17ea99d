import {plainText} from '../../../manuscript/readBlocks.js';

// Scripts that put spaces between words.
const IN_WORD = /[0-9A-Za-zÀ-ÖØ-öø-\u05F2\u1E00-\u1FFC]/;
const READABLE = /[\p{L}\p{N}\p{M}]/u;
// Looking for each in turn is several times as fast as one pattern.
const MARKUP_SIGNS = ['*', '_', '`', '\\', '](', '<'];
const MARKUP = /[*_`\\[<]/g;
const LONGEST_TRIED = 2000;
const BLOCK_MARK = /^([ \t]*)(#{1,6}(?!\S)|>)/;
const UNDERLINE = /(\S[ \t]*\n[ \t]*)([-=]+[ \t]*)$/gm;

const isInWord = (character = '') => IN_WORD.test(character);
const isReadable = (character = '') => READABLE.test(character);
const isSpace = (character) => character.trim() === '';

function merge(ranges) {
  const merged = [];
  for (const [from, to] of ranges) {
    const last = merged[merged.length - 1];
    if (last && from <= last[1]) {
      last[1] = Math.max(last[1], to);
    } else {
      merged.push([from, to]);
    }
  }
  return merged;
}

// A mark inside a word would hide the word from search.
function toWholeWords(text, ranges) {
  let reached = 0;
  return merge(
    ranges.map(([from, to]) => {
      while (
        from > reached &&
        isInWord(text[from]) &&
        isInWord(text[from - 1])
      ) {
        from -= 1;
      }
      to = Math.max(to, reached);
      while (isInWord(text[to - 1]) && isInWord(text[to])) {
        to += 1;
      }
      reached = to;
      return [from, to];
    }),
  );
}

function cutAt(ranges, cuts) {
  const pieces = [];
  let next = 0;
  for (let [from, to] of ranges) {
    for (; cuts[next] < to; next += 1) {
      if (cuts[next] > from) {
        pieces.push([from, cuts[next]]);
        from = cuts[next];
      }
    }
    pieces.push([from, to]);
  }
  return pieces;
}

// Markdown sees no mark beside a space, nor between punctuation and an outer letter.
function tighten(text, [from, to]) {
  const cannotHold = (inner, outer) =>
    isSpace(inner) || (!isReadable(inner) && isReadable(outer));
  while (from < to && cannotHold(text[from], text[from - 1])) {
    from += 1;
  }
  while (from < to && cannotHold(text[to - 1], text[to])) {
    to -= 1;
  }
  return [from, to];
}

const markable = (text, ranges, cuts) =>
  cutAt(toWholeWords(text, ranges), cuts)
    .map((range) => tighten(text, range))
    .filter(([from, to]) => isReadable(text.slice(from, to)));

const inOrder = (one, other) => one - other;

/** `[[place, mark]]`, in order. Italic lies wholly inside or outside bold, and neither crosses a line. */
function placeMarks({text, bold, italic}) {
  const breaks = Array.from(text.matchAll(/[\n\t]/g), ({index}) => index);
  const boldEdges = markable(text, bold, breaks).flat();
  const cuts = [...breaks, ...boldEdges].sort(inOrder);
  return [
    ...boldEdges.map((place) => [place, '**']),
    ...markable(text, italic, cuts)
      .flat()
      .map((place) => [place, '*']),
  ].sort(([one], [other]) => one - other);
}

function withMarks(text, marks, write) {
  let from = 0;
  const pieces = marks.map(([place, mark]) => {
    const piece = write(text.slice(from, place)) + mark;
    from = place;
    return piece;
  });
  return pieces.join('') + write(text.slice(from));
}

const onOneLine = (text) => `x ${text}`.replace(/\s+/g, ' ').trim();

const asTyped = (piece) => piece;
const escaped = (piece) => piece.replace(MARKUP, '\\$&');

// Markdown's rules for marks that meet are intricate, so a doubtful paragraph is tried out.
function markInline(paragraph) {
  const {text, bold, italic} = paragraph;
  const marks = bold.length || italic.length ? placeMarks(paragraph) : [];
  const hasTypedMarks = MARKUP_SIGNS.some((sign) => text.includes(sign));
  const isDoubtful = hasTypedMarks || (bold.length && italic.length);
  if (!isDoubtful || text.length > LONGEST_TRIED) {
    return withMarks(text, marks, hasTypedMarks ? escaped : asTyped);
  }
  const boldOnly = marks.filter(([, mark]) => mark === '**');
  return (
    [
      withMarks(text, marks, asTyped),
      withMarks(text, marks, escaped),
      withMarks(text, boldOnly, escaped),
    ].find((marked) => plainText(onOneLine(marked)) === onOneLine(text)) ??
    escaped(text)
  );
}

/**
 * A paragraph in the manuscript's marks. `bold` and `italic` are `[from, to]` ranges
 * of `text`. Typed marks get a backslash only if the paragraph would otherwise show wrong.
 */
export function markText(paragraph) {
  const lines = markInline(paragraph).split('\n');
  const safe = lines
    .map((line) => line.replace(BLOCK_MARK, '$1\\$2'))
    .join('\n');
  return lines.length > 1 ? safe.replace(UNDERLINE, '$1\\$2') : safe;
}
