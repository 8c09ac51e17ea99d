import {LIMITS} from '../../contract/limits.js';
import {fieldNamed} from './fieldNames.js';
import {plainLine} from './titles.js';

const MOST_LINES = 24;
const DECORATION = /^[-=_*~#+%—–•\u200B ]+$/;
const PICTURE_OR_COMMENT = /^(?:!\[.*[)\]]|<!--.*-->)$/;
const LABELLED =
  /^(?:[-*•] )?(\p{L}[\p{L} ()_]{0,30})(?:::?|：|\t| [-–—] )(.*)$/u;

/** The lines of `text` that could be its heading: those up to its first paragraph. */
export function firstLines(text, isMarkdown) {
  const lines = [];
  for (const match of text.matchAll(/\S.*/g)) {
    const raw = match[0].trimEnd();
    const plain = plainLine(raw, isMarkdown);
    const [, label, value] = LABELLED.exec(plain) ?? [];
    const isDecoration = !plain || DECORATION.test(raw);
    lines.push({
      raw,
      plain,
      start: match.index,
      end: match.index + match[0].length,
      isDecoration,
      hasWords: !isDecoration && !(isMarkdown && PICTURE_OR_COMMENT.test(raw)),
      followsClosely: match.index === lines[lines.length - 1]?.end + 1,
      field: label && fieldNamed(label),
      value: value?.trim(),
    });
    if (
      lines.length === MOST_LINES ||
      (!label && plain.length > LIMITS.title)
    ) {
      break;
    }
  }
  return lines;
}

/** `text` without the lines marked `isTaken`, or the rules drawn around them. */
export function withoutTakenLines(text, lines) {
  let kept = '';
  let from = 0;
  let wasTaken = true;
  for (const line of lines) {
    wasTaken = line.isTaken || (wasTaken && line.isDecoration);
    if (wasTaken) {
      kept += text.slice(from, line.start).replace(/(^|\n)[^\S\n]+$/, '$1');
      from = line.end + 1;
    }
  }
  const rest = text.slice(from);
  if (!kept.trim()) {
    return rest;
  }
  const isSetApart = kept.endsWith('\n\n') || rest.startsWith('\n');
  return `${kept.trimEnd()}${isSetApart ? '\n\n' : '\n'}${rest.replace(/^\n+/, '')}`;
}
