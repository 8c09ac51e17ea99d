// Markdown would take the stars of "70*7, not 7*7" and the blanks of "____ful and
// ____less" for emphasis. While it reads, characters that text never holds stand in.
const STAND_INS = {'*': '\uFDD1', _: '\uFDD2', '`': '\uFDD3', '<': '\uFDD4'};
const TYPED = Object.keys(STAND_INS);
const hide = (marks) => STAND_INS[marks[0]].repeat(marks.length);

// Only scripts that put spaces between words: in the others, a mark touches letters.
const LETTER = 'A-Za-zÀ-ÖØ-öø-\\u05F2\\u1E00-\\u1FFC';
const WORD = new RegExp(`[*\\d${LETTER}]+`, 'g');
const INNER_STARS = /([^*])(\*+)(?=[^*])/g;
// Such as "**F**aith", "**16**For" or "un*believ*able".
const MARKED_PART = new RegExp(
  `^(?:(\\*{1,3})[^*]+\\1[${LETTER}]+|[${LETTER}]+(\\*{1,3})(?:[${LETTER}]+\\2|[${LETTER}]{2,}\\2[${LETTER}]+))$`,
);
// Code and HTML would also hide the emphasis around them. An escaped mark is left to Markdown.
const NEVER_MARKS = /\\.|(_{4,}|`|<)/g;
const RULE = /^[\s>_]*$/;

const hideStars = (word) =>
  !word.includes('*') || MARKED_PART.test(word)
    ? word
    : word.replace(INNER_STARS, (_, before, stars) => before + hide(stars));

function hideInLine(line) {
  const shown = line.includes('*') ? line.replace(WORD, hideStars) : line;
  return RULE.test(line)
    ? line
    : shown.replace(NEVER_MARKS, (all, marks) => (marks ? hide(marks) : all));
}

export const hideTypedMarks = (text) =>
  /[*`<]|_{4}/.test(text) ? text.split('\n').map(hideInLine).join('\n') : text;

export const showTypedMarks = (text) =>
  text.replace(/[\uFDD1-\uFDD4]/g, (hidden) =>
    TYPED.find((mark) => STAND_INS[mark] === hidden),
  );
