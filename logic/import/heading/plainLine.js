import {decodeHTMLStrict} from 'entities/decode';

const SHORT_TITLE_LENGTH = 60;
const LONGEST_MARKED_LINE = 1000;
const HEADING_MARK = /^(?:#{1,6}(?:\s|(?=\p{L}))|[%>]\s)/u;
const EMPHASIS =
  /(?<![\p{L}\p{N}\\])(\*{1,3}|_{1,3})(?=[^\s*_])(.*?[^\s\\])\1(?![\p{L}\p{N}])/gu;
const TABLE_ROW = /^\| ?([^|]+?) ?\| ?([^|]+?) ?\|$/;
const LINK = /\[([^[\]]+)\]\([^()]*\)/g;

// The pattern is slow, and most lines have no mark.
const withoutEmphasis = (line) =>
  (/[*_]/.test(line)
    ? line.replace(EMPHASIS, '$2').replace(EMPHASIS, '$2')
    : line
  ).trim();

/** A line of the heading without its Markdown marks. */
export function plainLine(line, isMarkdown) {
  if (line.length > LONGEST_MARKED_LINE) {
    return line.trim();
  }
  const plain = withoutEmphasis(
    line
      .replace(/\u200B/g, '')
      .replace(/[^\S\t]{2,}|[^\S\t ]/g, ' ')
      .trim()
      .replace(HEADING_MARK, '')
      .replace(TABLE_ROW, '$1\t$2')
      .replace(/\s(?:#+|\{#[\w-]+\})$/, '')
      .replace(/^=+ (.+) =+$/, '$1'),
  );
  return isMarkdown
    ? decodeHTMLStrict(
        plain.replace(LINK, '$1').replace(/\\([!-/:-@[-`])/g, '$1'),
      )
    : plain;
}

/** The first sentence of a long line, or else its first words. */
export function shortTitle(line) {
  const start = Array.from(line.slice(0, SHORT_TITLE_LENGTH * 2))
    .slice(0, SHORT_TITLE_LENGTH)
    .join('')
    .replace(/\s+/g, ' ');
  const sentence = /^(.{10,}?)(?:\.(?= \p{Lu})|。|(?<=[?!])(?= ))/u.exec(start);
  return sentence?.[1] ?? `${start.replace(/[,;:]? \S*$/, '')}…`;
}
