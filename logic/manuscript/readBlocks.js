import {Marked} from 'marked';
import {readIndent, startsWithMarker, tidyLines} from './lines.js';
import {hideTypedMarks, showTypedMarks} from './typedMarks.js';

const LONGEST_UNDERLINED_HEADING = 120;
const LONGEST_LINE = 140;
const LIST_INDENT = 3;

// In a sermon an indent or a row of tildes is not code, and a link definition is text.
const noToken = () => undefined;
const markdown = new Marked({
  gfm: false,
  tokenizer: {code: noToken, fences: noToken, def: noToken},
});

// "[pause](slowly)" is a stage direction, not a link.
const isLink = ({href, title}) => !title && /\w\.\w|^[/#]/.test(href);

function readSpans(tokens, marks = {}) {
  return tokens.flatMap((token) => {
    const isText = 'href' in token && !isLink(token);
    switch (isText ? 'text' : token.type) {
      case 'strong':
        return readSpans(token.tokens, {...marks, isBold: true});
      case 'em':
        return readSpans(token.tokens, {...marks, isItalic: true});
      case 'link':
        return [
          ...readSpans(token.tokens, marks),
          ...(token.href === token.text
            ? []
            : [{...marks, text: ` (${token.href})`}]),
        ];
      case 'image':
        return {...marks, text: `[${token.text || token.href}]`};
      case 'br':
        return {text: '\n'};
      case 'escape':
        return {...marks, text: token.text};
      default:
        return {...marks, text: token.raw};
    }
  });
}

function splitAtLineBreaks(spans) {
  const lines = [[]];
  for (const span of spans) {
    span.text.split('\n').forEach((text, index) => {
      if (index) {
        lines.push([]);
      }
      if (text) {
        lines[lines.length - 1].push({...span, text: showTypedMarks(text)});
      }
    });
  }
  return lines.filter((line) => line.length);
}

// Text pasted from a word processor has one long line a paragraph, and no blank ones.
const isProse = (line = []) =>
  line.reduce((length, {text}) => length + text.length, 0) > LONGEST_LINE;

function readLines(spans, place) {
  const lines = splitAtLineBreaks(spans);
  return lines.map(([first, ...rest], index) => {
    const {indent, text} = readIndent(first.text);
    const isLong = [lines[index - 1], lines[index]].some(isProse);
    // A paragraph that opens with a tab is not an indented block.
    const keepsIndent =
      startsWithMarker(text) || (lines.length > 1 && !isProse(lines[index]));
    return {
      ...place,
      kind: 'line',
      indent: place.indent + (keepsIndent ? indent : 0),
      isTight: index > 0 && !isLong,
      spans: [{...first, text}, ...rest],
    };
  });
}

function listMarkers({items, ordered, start}) {
  const written = items.map(({raw}) => /\S+/.exec(raw)[0]);
  if (!ordered) {
    // A plus sign may be the sign of the cross.
    return written.map((marker) => (marker === '+' ? marker : '•'));
  }
  // Markdown lets a writer number every item "1."; any other numbers are meant.
  return start === 1 && new Set(written).size === 1
    ? written.map((marker, index) => `${start + index}${marker.slice(-1)}`)
    : written;
}

function readList(list, place) {
  const markers = listMarkers(list);
  const indent = place.indent + list.raw.search(/\S/);
  return list.items.flatMap((item, index) => {
    const inner = readTokens(item.tokens, {
      ...place,
      indent: indent + LIST_INDENT,
    }).map((block) => ({...block, isTight: true}));
    const hasOwnLine = inner[0]?.kind === 'line' && !inner[0].marker;
    const first = hasOwnLine
      ? inner.shift()
      : {...place, kind: 'line', spans: []};
    return [
      {...first, indent, marker: markers[index], isTight: index > 0},
      ...inner,
    ];
  });
}

function readHeading(token, place) {
  const spans = readSpans(token.tokens);
  const isProseOverARule =
    !token.raw.trimStart().startsWith('#') &&
    (token.text.length > LONGEST_UNDERLINED_HEADING ||
      token.text.includes('\n'));
  return isProseOverARule
    ? [...readLines(spans, place), {...place, kind: 'rule'}]
    : readLines(spans, place).map((line) => ({
        ...line,
        kind: 'heading',
        level: token.depth,
      }));
}

function readTokens(tokens, place) {
  return tokens.flatMap((token) => {
    switch (token.type) {
      case 'space':
        return [];
      case 'hr':
        return {...place, kind: 'rule'};
      case 'heading':
        return readHeading(token, place);
      case 'list':
        return readList(token, place);
      case 'blockquote':
        return readTokens(token.tokens, {...place, isQuoted: true});
      default:
        return readLines(
          token.tokens ? readSpans(token.tokens) : [{text: token.text}],
          place,
        );
    }
  });
}

/**
 * One section of plain text or Markdown as a flat list of blocks to show:
 * `{kind: 'line' | 'heading' | 'rule', spans, indent, marker, level, isQuoted, isTight}`.
 * A span is `{text, isBold, isItalic}`, and `indent` counts spaces.
 */
export const readBlocks = (text) =>
  readTokens(markdown.lexer(hideTypedMarks(tidyLines(text))), {indent: 0});

/** A short text on one line, without Markdown's marks. */
export const plainText = (text) =>
  readBlocks(text)
    .map(({spans = []}) => spans.map((span) => span.text).join(''))
    .join(' ');
