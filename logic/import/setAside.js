import {LIMITS} from '../contract/limits.js';

// Each pattern that waits for a closing mark also stops at the end of the text, so
// that a file of unclosed marks is read once and not once for each.
const COMMENT = /<!--([^]*?)(-->|$)/g;
const UNSEEN_ELEMENT =
  /<(script|style|head|audio|video|iframe|svg|noscript)\b[^]*?(<\/\1>|$)/gi;
const TEMPLATE_CODE =
  /\{(?:\{[^{}]{0,1000}\}|%[^{}]{0,1000}%|:[^{}\n]{0,100})\}/g;
const PICTURE = /!\[([^[\]]{0,500})\]\((?:[^()\n]|\([^()\n]*\)){0,1000}\)/g;
// Only HTML's own tags: "<pause>" is a preacher's cue.
const TAG =
  /<(\/?)(a|abbr|b|blockquote|body|br|center|cite|div|em|embed|figcaption|figure|font|h[1-6]|hr|html|i|img|li|link|mark|meta|ol|p|section|small|source|span|strong|su[bp]|table|t[dhr]|tbody|thead|u|ul)(?:\s[^<>]{0,2000})?\/?>/gi;
const MARKS = {b: '**', strong: '**', i: '*', em: '*', br: '\n', tr: '\n'};
const BLOCK = /^(?:p|div|blockquote|h\d|center|section|table|[ou]l)$/;

function markFor(tag, closes, tagName) {
  const name = tagName.toLowerCase();
  if (closes) {
    const ends = {li: '\n', td: '\t', th: '\t'}[name];
    return BLOCK.test(name) ? '\n\n' : (ends ?? MARKS[name] ?? '');
  }
  if (/^h\d$/.test(name)) {
    return `${'#'.repeat(name[1])} `;
  }
  return {li: '- ', tr: ''}[name] ?? MARKS[name] ?? '';
}

/** Markdown without its tags, template code and pictures. `asides` are the words that those held. */
export function withoutMarkup(markdown) {
  const asides = [];
  function setAside(words = '') {
    if (/\S\s+\S/.test(words)) {
      asides.push(words.trim());
    }
    return '';
  }
  if (!['<', '{', '!['].some((mark) => markdown.includes(mark))) {
    return {text: markdown, asides};
  }
  const text = markdown
    .replace(COMMENT, (all, words, end) => (end ? setAside(words) : all))
    .replace(UNSEEN_ELEMENT, (all, name, end) => (end ? '' : all))
    .replace(TEMPLATE_CODE, (code) =>
      setAside(/\b(?:caption|title|alt)="([^"]*)"/.exec(code)?.[1]),
    )
    .replace(PICTURE, (all, words) => setAside(words))
    .replace(TAG, markFor);
  return {
    text:
      text === markdown ? text : text.replace(/\n(?:[ \t]*\n){2,}/g, '\n\n'),
    asides,
  };
}

const NOTES_NAME =
  '(?:(?:end|foot|my |sermon |study |research )?notes|sources|bibliography|references|works cited|metadata)';
const NOTES_HEADING = new RegExp(
  `\\n(#{1,6} )?[*_]{0,2}${NOTES_NAME}:?[*_]{0,2}:?[ \\t]*\\n(?:[-=]{3,}\\n)?`,
  'gi',
);
const OTHER_HEADING = new RegExp(
  `^(?:(#{1,6}) (?![*_]*${NOTES_NAME}\\W*$)|[*_]{0,2}(?:sermon|introduction|conclusion)\\W{0,4}$)`,
  'gim',
);

/** `{manuscript, closing}`: the text before and after a Notes heading that no more of the sermon follows. */
export function splitClosingNotes(text) {
  const from = Math.max(0, text.length - LIMITS.notes / 2);
  for (const match of text.slice(from).matchAll(NOTES_HEADING)) {
    const start = from + match.index;
    const level = (match[1]?.length ?? 7) - 1;
    const manuscript = text.slice(0, start);
    const closing = text.slice(start + match[0].length).trim();
    const goesOn = [...closing.matchAll(OTHER_HEADING)].some(
      ({1: marks = ''}) => marks.length <= level,
    );
    if (!goesOn && /[.!?。]/.test(manuscript)) {
      return {
        manuscript: manuscript.trimEnd().replace(/\n+-{3,}$/, ''),
        closing,
      };
    }
  }
  return {manuscript: text, closing: ''};
}
