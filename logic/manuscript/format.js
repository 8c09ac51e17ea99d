const LINE_MARKS = {heading: '# ', quotation: '> ', list: '- '};
const STARS = {bold: 2, italic: 1};
const ANY_LINE_MARK = /^(#{1,6} +|> ?|[-*+] +|\d{1,3}[.)] +)?/;
const HAS_LINE_MARK = {heading: /^#{1,6} /, quotation: /^>/, list: /^[-*+] /};
// Chinese and Japanese have no spaces, so there the selection is taken as it is.
const WORD_OR_STAR = /(?![\u3040-\u9fff])[\p{L}\p{M}\p{N}*'’]/u;
const EMPHASIS = /^(\s*)(\**)(.*?)(\**)(\s*)$/;
const STARRED = /(\*{1,3})[^\s*][^*]*\1/g;

const hasFormat = (stars, format) =>
  format === 'bold' ? stars >= 2 : stars % 2 === 1;

const lineStart = (text, at) => (at ? text.lastIndexOf('\n', at - 1) + 1 : 0);

function lineEnd(text, at) {
  const end = text.indexOf('\n', at);
  return end < 0 ? text.length : end;
}

function markLines(text, selection, format) {
  const isCursor = selection.start === selection.end;
  const start = lineStart(text, selection.start);
  const end = lineEnd(text, isCursor ? selection.end : selection.end - 1);
  const lines = text.slice(start, end).split('\n');
  const counts = (line) => lines.length === 1 || line.trim();
  const isMarked = lines
    .filter(counts)
    .every((line) => HAS_LINE_MARK[format].test(line));
  const mark = isMarked ? '' : LINE_MARKS[format];
  const marked = lines
    .map((line) => (counts(line) ? line.replace(ANY_LINE_MARK, mark) : line))
    .join('\n');
  // Without a blank line, the paragraph below would join a quotation or a list.
  const next = text.slice(end + 1, lineEnd(text, end + 1));
  const wouldJoin =
    mark && format !== 'heading' && next.trim() && !ANY_LINE_MARK.exec(next)[0];
  const last = start + marked.length;
  const cursor = Math.max(start + mark.length, last - (end - selection.end));
  return {
    start,
    end,
    text: wouldJoin ? `${marked}\n` : marked,
    selection: isCursor ? {start: cursor, end: cursor} : {start, end: last},
  };
}

/** A line's words, the stars that stand on both sides of them, and the rest. */
function readEmphasis(line, isWholeLine) {
  const [mark] = isWholeLine ? ANY_LINE_MARK.exec(line) : [''];
  const [, space, left, inside, right, after] = EMPHASIS.exec(
    line.slice(mark.length),
  );
  // Stars inside belong to emphasis of their own, which those outside may close.
  const isPair = left === right && !inside.includes('*');
  return {
    before: mark + space,
    words: isPair || !inside ? inside : left + inside + right,
    stars: isPair ? left.length : inside ? 0 : Math.floor(left.length / 2),
    after,
  };
}

/** Stars count only around whole words, and those already there are taken in. */
function widen(text, selection, format) {
  let {start, end} = selection;
  const from = lineStart(text, start);
  for (const found of text
    .slice(from, lineEnd(text, start))
    .matchAll(STARRED)) {
    const span = {
      start: from + found.index,
      end: from + found.index + found[0].length,
    };
    if (
      span.start <= start &&
      end <= span.end &&
      hasFormat(found[1].length, format)
    ) {
      return span;
    }
  }
  const isCursor = start === end;
  const reaches = (outside, inside) =>
    WORD_OR_STAR.test(text[outside] ?? '') &&
    (isCursor || /\S/.test(text[inside]));
  while (reaches(start - 1, start)) {
    start -= 1;
  }
  while (reaches(end, end - 1)) {
    end += 1;
  }
  return {start, end};
}

function emphasise(text, selection, format) {
  const isCursor = selection.start === selection.end;
  const {start, end} = widen(text, selection, format);
  const lines = text
    .slice(start, end)
    .split('\n')
    .map((line, index) =>
      readEmphasis(line, index > 0 || start === lineStart(text, start)),
    );
  const counts = ({words}) => words || lines.length === 1;
  const has = ({stars}) => hasFormat(stars, format);
  const isRemoving = lines.filter(counts).every(has);
  const changed = lines
    .map((line) => {
      const step = isRemoving ? -1 : Number(!has(line));
      const stars = '*'.repeat(
        line.stars + (counts(line) ? step * STARS[format] : 0),
      );
      return line.before + stars + line.words + stars + line.after;
    })
    .join('\n');
  const last = start + changed.length;
  const isEmpty = lines.length === 1 && !lines[0].words;
  const cursor = isEmpty
    ? last - changed.replace(/[^*]/g, '').length / 2
    : last;
  return {
    start,
    end,
    text: changed,
    selection: {start: isCursor || isEmpty ? cursor : start, end: cursor},
  };
}

export const FORMATS = ['heading', 'bold', 'italic', 'quotation', 'list'];

/**
 * What a format button does to `text` at a `{start, end}` selection: it puts the
 * marks in, or takes them out if they are there. Gives the stretch to replace,
 * its new `text`, and the `selection` afterwards.
 */
export const formatEdit = (text, selection, format) =>
  (STARS[format] ? emphasise : markLines)(text, selection, format);
