import {isLongerThan, LIMITS} from '../../contract/limits.js';
import {findReferences, parseReferences} from '../../scripture/index.js';
import {findDate, isOnlyDate} from '../dates.js';
import {shortTitle} from './titles.js';

const LONGEST_VALUE = 5000;
// The parser passes over "(NIV)", which the preacher may want to keep.
const NAMES_TRANSLATION = /\(|\d,? [A-Z]{3,}(?! ?\d)\b/;

const fits = (text) => !isLongerThan(text, LIMITS.shortText);

function takeText(facts, field, values) {
  const text = values.join(', ');
  if (facts[field] || !fits(text)) {
    return false;
  }
  facts[field] = text;
  return true;
}

function takeTitle(facts, field, values) {
  const isWhole = takeText(facts, field, values);
  facts.title ??= shortTitle(values.join(', '));
  return isWhole;
}

function takeDate(facts, field, values) {
  const text = values.join(', ');
  const found = !facts[field] && findDate(text);
  if (!found) {
    return false;
  }
  facts[field] = found;
  return Boolean(found.date) && isOnlyDate(text, found);
}

function takeReferences(facts, field, values) {
  const text = values.join('; ');
  const typed = parseReferences(text);
  const parsed = typed.filter(({book_code}) => book_code);
  const isWhole = parsed.length > 0 && parsed.length === typed.length;
  const found = isWhole ? [] : findReferences(text);
  facts[field].push(...(found.length ? found : parsed));
  if (field === 'text' && !facts.text.length) {
    facts.unreadText ??= typed.find(({label}) => /\d/.test(label));
  }
  return isWhole && !NAMES_TRANSLATION.test(text);
}

function takeThemes(facts, field, values) {
  const names = values
    .flatMap((value) => value.split(/[,;]|(?:^|\s)#(?=\S)/))
    .map((name) => name.trim())
    .filter(Boolean);
  const hasRoom = facts.themes.length + names.length <= LIMITS.themesPerSermon;
  if (!hasRoom || !names.every(fits)) {
    return false;
  }
  facts.themes.push(...names);
  return true;
}

const TAKERS = {
  title: takeTitle,
  series: takeText,
  occasion: takeText,
  location: takeText,
  date: takeDate,
  fileDate: takeDate,
  text: takeReferences,
  readings: takeReferences,
  themes: takeThemes,
};

export const noFacts = () => ({text: [], readings: [], themes: []});

/**
 * Records a field's values in `facts`. Returns whether all of it was understood,
 * so that its lines can leave the manuscript without anything being lost.
 */
export const takeField = (facts, field, values) =>
  field in TAKERS &&
  values.join().length <= LONGEST_VALUE &&
  TAKERS[field](facts, field, values);
