import {formatCount, t} from '../wording/index.js';

const WORDS_A_MINUTE = 130;
const IDEOGRAPHS_A_MINUTE = 250;

const isSpace = (code) =>
  code <= 0x20 ||
  code === 0xa0 ||
  (code >= 0x2000 && code <= 0x200a) ||
  code === 0x2014 ||
  code === 0x2028 ||
  (code >= 0x3000 && code <= 0x303f);
// Chinese and Japanese have no spaces, so each character counts.
const isIdeograph = (code) => code >= 0x3040 && code <= 0x9fff;
const isLetterOrDigit = (code) =>
  (code >= 0x61 && code <= 0x7a) ||
  (code >= 0x41 && code <= 0x5a) ||
  (code >= 0x30 && code <= 0x39) ||
  (code >= 0xc0 && code < 0x2000) ||
  (code >= 0xa000 && code < 0xd800);

/** `{words, minutes}` of speaking. Markdown's marks and bare punctuation are no words. */
export function measureText(text) {
  let words = 0;
  let ideographs = 0;
  let isInWord = false;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    if (isLetterOrDigit(code)) {
      words += isInWord ? 0 : 1;
      isInWord = true;
    } else if (isSpace(code)) {
      isInWord = false;
    } else if (isIdeograph(code)) {
      ideographs += 1;
      isInWord = false;
    }
  }
  return {
    words: words + ideographs,
    minutes: words / WORDS_A_MINUTE + ideographs / IDEOGRAPHS_A_MINUTE,
  };
}

function describeMinutes(exactMinutes) {
  const total = Math.round(exactMinutes);
  if (total < 1) {
    return t('sermonEditor.length.underAMinute');
  }
  return total < 60
    ? t('sermonEditor.length.minutes', {minutes: total})
    : t('sermonEditor.length.hours', {
        hours: Math.floor(total / 60),
        minutes: total % 60,
      });
}

/** Such as "3,250 words · about 25 min". */
export function describeLength({words, minutes}) {
  const counted = t('sermonEditor.length.words', {
    count: words,
    words: formatCount(words),
  });
  return words ? `${counted} · ${describeMinutes(minutes)}` : counted;
}
