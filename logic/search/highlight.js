import {foldText, foldsInPlace} from './foldText.js';

const CHARACTERS_BEFORE = 36;
const CHARACTERS_AFTER = 80;

const splitsPair = (text, index) => /[\udc00-\udfff]/.test(text[index] ?? '');
const wholeCharacter = (text, index) => index - Number(splitsPair(text, index));

/** Where in `text` the character at `target` in its folded form came from. */
function unfoldIndex(text, folded, target) {
  if (target >= folded.length) {
    return text.length;
  }
  if (foldText(text.slice(0, target)).length === target) {
    // A mark that folding dropped belongs to the letter before it.
    let index = target;
    while (index < text.length && !foldText(text[index])) {
      index += 1;
    }
    return index;
  }
  let low = 0;
  let high = text.length;
  let foldedLow = 0;
  while (high - low > 1) {
    const half = Math.floor((low + high) / 2);
    const middle = half + Number(splitsPair(text, half));
    if (middle >= high) {
      break;
    }
    const reached = foldedLow + foldText(text.slice(low, middle)).length;
    if (reached <= target) {
      [low, foldedLow] = [middle, reached];
    } else {
      high = middle;
    }
  }
  return low;
}

/** A text as it is `shown` and as it is `folded`, and the way from an index in one to the other. */
function bothForms(text) {
  if (foldsInPlace(text)) {
    return {shown: text, folded: foldText(text), unfold: (index) => index};
  }
  const shown = text.normalize('NFC');
  const folded = foldText(shown);
  return {shown, folded, unfold: (index) => unfoldIndex(shown, folded, index)};
}

/**
 * `text` as `[{text, isMatch}]`. `find(folded, term, from)` says where a term is.
 */
export function highlight(text, terms, find) {
  const {shown, folded, unfold} = bothForms(text);
  const ranges = [];
  for (const term of terms) {
    let range = find(folded, term, 0);
    while (range) {
      ranges.push(range);
      range = find(folded, term, range.end);
    }
  }
  const parts = [];
  let done = 0;
  function addUpTo(end, isMatch) {
    if (end > done) {
      parts.push({text: shown.slice(done, end), isMatch});
      done = end;
    }
  }
  for (const {start, end} of ranges.sort((a, b) => a.start - b.start)) {
    addUpTo(unfold(start), false);
    addUpTo(unfold(end), true);
  }
  addUpTo(shown.length, false);
  return parts;
}

function cutAround(text, start, end) {
  const from = wholeCharacter(text, Math.max(0, start - CHARACTERS_BEFORE));
  const to = wholeCharacter(text, end + CHARACTERS_AFTER);
  const before = text.slice(from, start);
  const after = text.slice(end, to);
  return (
    (from > 0 ? `…${before.replace(/^\S*\s+/, '')}` : before) +
    text.slice(start, end) +
    (to < text.length ? `${after.replace(/\s+\S*$/, '')}…` : after)
  );
}

/** A line or two of `text` around the first match of `term`, highlighted; or null. */
export function snippet(text, term, {terms, find}) {
  const {shown, folded, unfold} = bothForms(text);
  const range = find(folded, term, 0);
  if (!range) {
    return null;
  }
  const cut = cutAround(shown, unfold(range.start), unfold(range.end));
  return highlight(cut.replace(/\s{2,}|[^\S ]/g, ' ').trim(), terms, find);
}
