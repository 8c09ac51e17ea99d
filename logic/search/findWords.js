import {hasUnspacedScript, hasWordCharacter} from './searchForms.js';

const isWordAt = (text, index) =>
  index >= 0 && index < text.length && hasWordCharacter(text[index]);

const isInsideWord = (text, index) =>
  isWordAt(text, index - 1) &&
  isWordAt(text, index) &&
  !hasUnspacedScript(text.slice(index - 1, index + 1));

function endOfWords(folded, words, start) {
  let end = start + words[0].length;
  for (const word of words.slice(1)) {
    const gapStart = end;
    while (end < folded.length && !isWordAt(folded, end)) {
      end += 1;
    }
    if (end === gapStart || !folded.startsWith(word, end)) {
      return -1;
    }
    end += word.length;
  }
  return end;
}

function findRun(folded, words, from, accept) {
  let start = words.length ? folded.indexOf(words[0], from) : -1;
  while (start >= 0) {
    const end = endOfWords(folded, words, start);
    const range = end >= 0 && accept(start, end);
    if (range) {
      return range;
    }
    start = folded.indexOf(words[0], start + 1);
  }
  return null;
}

/** The next `{start, end}` of a term in a folded short field, or null. */
export function findInField(folded, {needle, words}, from) {
  if (!needle) {
    return null;
  }
  return findRun(
    folded,
    words.length ? words : [needle],
    from,
    (start, end) => ({start, end}),
  );
}

/** The same for folded long text, where a match is made of whole words. */
export function findInText(folded, {words, isPrefix}, from) {
  return findRun(folded, words, from, (start, typedEnd) => {
    let end = typedEnd;
    while (isPrefix && isInsideWord(folded, end)) {
      end += 1;
    }
    return isInsideWord(folded, start) || isInsideWord(folded, end)
      ? null
      : {start, end};
  });
}
