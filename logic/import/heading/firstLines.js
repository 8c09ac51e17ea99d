import {LIMITS} from '../../contract/limits.js';
import {fieldNamed} from './fieldNames.js';
import {plainLine} from './plainLine.js';

const MOST_LINES = 30;
const DECORATION = /^[-=_*~#+%—–•\u200B|: ]+$/;
const PICTURE = /^!\[.*[)\]]$/;
const LABELLED =
  /^(?:[-*•] )?(\p{L}[\p{L} ()_]{0,30})(?:::?|：|\t| [-–—] )(.*)$/u;
// "Series: Elijah    Date: 6 April 2014", with a tab, a bar or a wide gap between.
const NEXT_LABEL =
  /(?<=\S)(?:[ \t\u00A0]{2,80}|\t| ?[|•·;] )(?=[*_]{0,2}(\p{L}[\p{L} ]{0,30})[*_]{0,2}:)/gu;
const LONGEST_SHARED_LINE = 400;

// After a title or a sentence, only a date or a passage is surely a field.
function gapsIn(line) {
  const startsWithField = fieldNamed(line.split(':', 1)[0]);
  return [...line.matchAll(NEXT_LABEL)].filter(({1: label, index}) =>
    startsWithField
      ? fieldNamed(label)
      : ['date', 'preached', 'text'].includes(fieldNamed(label)) &&
        /\d/.test(line.slice(index)),
  );
}

/** `[{raw, start, end, next}]` for each field on a line; `next` is where the text goes on. */
function partsOf({0: line, index}) {
  const gaps =
    line.length > LONGEST_SHARED_LINE || !line.includes(':')
      ? []
      : gapsIn(line);
  let from = 0;
  return [...gaps, {0: '\n', index: line.length}].map((gap) => {
    const start = index + from;
    const raw = line.slice(from, gap.index).trimEnd();
    from = gap.index + gap[0].length;
    return {raw, start, end: index + gap.index, next: index + from};
  });
}

function readPart({raw, start, end, next}, previous, isMarkdown) {
  const plain = plainLine(raw, isMarkdown);
  // "## Scripture" labels the line below it.
  const isLabel =
    raw.startsWith('##') && ['date', 'text'].includes(fieldNamed(plain));
  const [, label, value] = LABELLED.exec(isLabel ? `${plain}:` : plain) ?? [];
  const isDecoration = !plain || DECORATION.test(raw);
  return {
    raw,
    start,
    end,
    next,
    plain,
    label,
    isDecoration,
    hasWords: !isDecoration && !PICTURE.test(raw),
    followsClosely: start === previous?.next,
    field: label && fieldNamed(label),
    value: value?.trim(),
  };
}

/**
 * The lines of `text` that could be its heading: those up to its first paragraph.
 * Fields that share a line count as a line each.
 */
export function firstLines(text, isMarkdown) {
  const lines = [];
  for (const match of text.matchAll(/\S.*/g)) {
    for (const part of partsOf(match)) {
      lines.push(readPart(part, lines[lines.length - 1], isMarkdown));
    }
    const {label, plain} = lines[lines.length - 1];
    if (lines.length >= MOST_LINES || (!label && plain.length > LIMITS.title)) {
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
  let keptEnd = -1;
  for (const line of lines) {
    wasTaken = line.isTaken || (wasTaken && line.isDecoration);
    if (!wasTaken) {
      keptEnd = text[line.end] === '\n' ? -1 : line.end;
      continue;
    }
    // What stays of a shared line ends there.
    kept +=
      keptEnd > from
        ? `${text.slice(from, keptEnd)}\n`
        : text.slice(from, line.start).replace(/(^|\n)[^\S\n]+$/, '$1');
    from = line.next;
  }
  const rest = text.slice(from);
  if (!kept.trim()) {
    return rest;
  }
  const isSetApart = kept.endsWith('\n\n') || rest.startsWith('\n');
  return `${kept.trimEnd()}${isSetApart ? '\n\n' : '\n'}${rest.replace(/^\n+/, '')}`;
}
