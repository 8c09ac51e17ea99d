import {isLongerThan, LIMITS} from '../../contract/limits.js';
import {
  findReadings,
  isOutsideCanon,
  parseReadings,
} from '../../scripture/index.js';
import {findDate, isOnlyDate} from '../dates.js';
import {churchIn, kindOf} from './partKinds.js';
import {shortTitle} from './plainLine.js';
import {splitLine} from './splitLine.js';

export const LONGEST_VALUE = 5000;
// The parser passes over "(NIV)", which the preacher may want to keep.
const NAMES_TRANSLATION = /\(|\d,? [A-Z]{3,}(?! ?\d)\b/;
const STATEMENT =
  /(?:[^\s,;#]+ ){5}[^\s,;#]|\S \S+ \S+[.!?]["”]?$|^(?=(?:\S+ ){3}).*\b(?:is|are|was|we|you|us|will|has|have|must|can)\b/;
const NOT_UNDERSTOOD = [{kind: 'other'}];
// A line with no better words still gives a title of last resort.
const LAST_RESORTS = {
  churchDay: 'churchDay',
  church: 'letterhead',
  passage: 'passage',
};

/**
 * What is known about a file so far. `titles`, `dates` and `passages` are clues to
 * be weighed. `removed` is each `{written, parts}` that left the manuscript: it
 * goes to the notes unless all its parts end up in the sermon's own fields.
 */
export const noFacts = (isPasted) => ({
  isPasted,
  titles: [],
  dates: [],
  passages: [],
  themes: [],
  removed: [],
});

export const addDate = (facts, source, found) =>
  facts.dates.push({source, found});

export const addPassages = (facts, source, references) =>
  facts.passages.push(...references.map((value) => ({source, value})));

/** Records a split line's date, passages, church and day, as clues from `source`. */
export function addParts(facts, {parts}, source, dateSource = source) {
  for (const {kind, text, found, reference} of parts) {
    if (kind === 'date' && dateSource) {
      addDate(facts, dateSource, found);
    } else if (kind === 'passage') {
      const isChapterInName = source === 'fileName' && !reference.verse_start;
      addPassages(facts, isChapterInName ? 'chapterInName' : source, [
        reference,
      ]);
    } else if (kind === 'church') {
      facts.namedChurch ??= text;
    } else if (kind === 'churchDay') {
      facts.churchDay ??= text.replace(/^.*\b(?:for|on) (?:the )?/i, '');
    }
  }
}

/** Records `text` as a clue to the title, and returns the clue. Pasted text is taken as it stands. */
export function addTitle(facts, source, text, split = splitLine(text)) {
  const isReal = facts.isPasted || split.title;
  const day = split.parts.find(({kind}) => kind === 'churchDay');
  const {kind} =
    day ?? split.parts.find((one) => one.kind in LAST_RESORTS) ?? {};
  const value =
    (!facts.isPasted && (split.title || day?.text)) ||
    text.replace(/\s+/g, ' ');
  const clue = {
    source: isReal ? source : (LAST_RESORTS[kind] ?? 'filler'),
    value: isLongerThan(value, LIMITS.title) ? shortTitle(value) : value,
    split,
  };
  facts.titles.push(clue);
  return clue;
}

const isReadable = (one) => one.book_code || isOutsideCanon(one);
const fits = (text, limit = LIMITS.shortText) => !isLongerThan(text, limit);

// Each taker records a field, and returns the parts of it that the sermon may lack.

function takeText(facts, field, text) {
  const limit = field === 'summary' ? LIMITS.summary : undefined;
  if (facts[field] || !fits(text, limit)) {
    return NOT_UNDERSTOOD;
  }
  facts[field] = text;
  return [];
}

function takeTitle(facts, field, text) {
  const split = splitLine(text);
  // Under a label, "1517" and "Easter Day" are meant as titles.
  const isMeant = split.parts.every(({kind}) =>
    /page|churchDay|church|section|greeting|person/.test(kind),
  );
  const title = split.title || (isMeant ? text : '');
  addTitle(facts, 'label', text, {...split, title});
  addParts(facts, split, 'title');
  return split.parts;
}

function takeDate(facts, field, text, {isFrontMatter}) {
  const found = findDate(text);
  if (!found) {
    return NOT_UNDERSTOOD;
  }
  // A site's own "date" is when the page was posted, most of all with a time of day.
  const inFrontMatter = /\d:\d/.test(text) ? 'timestamp' : 'frontMatter';
  const plainDate = isFrontMatter ? inFrontMatter : 'label';
  addDate(facts, field === 'date' ? plainDate : field, found);
  if (isOnlyDate(text, found)) {
    return [{kind: 'date', found}];
  }
  addParts(facts, splitLine(text, {found}), 'line', null);
  return NOT_UNDERSTOOD;
}

function takeReferences(facts, field, text) {
  const typed = parseReadings(text);
  const parsed = typed.filter(isReadable);
  const found = parsed.length < typed.length ? findReadings(text) : parsed;
  const kept = found.length ? found : parsed;
  addPassages(facts, field === 'text' ? 'label' : field, kept);
  if (field === 'text') {
    facts.unreadText ??= typed.find(
      (one) => !isReadable(one) && /\d/.test(one.label),
    );
  }
  const isWhole = kept.length > 0 && kept.length === typed.length;
  return isWhole && found === parsed && !NAMES_TRANSLATION.test(text)
    ? []
    : NOT_UNDERSTOOD;
}

function takeThemes(facts, field, text, {values}) {
  if (values.length === 1 && STATEMENT.test(text)) {
    return takeText(facts, 'summary', text);
  }
  const names = text
    .split(/[,;]|(?:^|\s)#(?=\S)/)
    .map((name) => name.trim())
    .filter(Boolean);
  const themes = names.filter(
    (name) =>
      fits(name) &&
      !/^\d+$|^(?:sermons?|homil(?:y|ies)|jekyll update|uncategori[sz]ed)$/i.test(
        name,
      ),
  );
  if (facts.themes.length + themes.length > LIMITS.themesPerSermon) {
    return NOT_UNDERSTOOD;
  }
  facts.themes.push(...themes);
  return themes.length === names.length ? [] : NOT_UNDERSTOOD;
}

// A field of any name may hold the passage: "subtitle: 1 Kings 3".
function takeOther(facts, field, text) {
  const typed = text.length < 80 && /\d/.test(text) && parseReadings(text);
  if (typed && typed.every(isReadable)) {
    addPassages(facts, 'otherField', typed);
  } else if (field === 'person' && kindOf(text) === 'church') {
    facts.namedChurch ??= text;
  }
  return NOT_UNDERSTOOD;
}

const TAKERS = {
  title: takeTitle,
  summary: takeText,
  series: takeText,
  occasion: takeText,
  location: takeText,
  church: takeText,
  preached: takeDate,
  date: takeDate,
  posted: takeDate,
  text: takeReferences,
  reading: takeReferences,
  themes: takeThemes,
};

/** Records a labelled field: `{field, values, written, isFrontMatter}`. */
export function addField(facts, labelled) {
  const {field, values, written} = labelled;
  const isList = TAKERS[field] === takeReferences;
  const text = values.join(isList ? '; ' : ', ');
  const take = TAKERS[field] ?? takeOther;
  const parts =
    text.length > LONGEST_VALUE
      ? NOT_UNDERSTOOD
      : take(facts, field, text, labelled);
  facts.removed.push({written, parts});
}

/** `{church, town, location}`: where the file says that it was preached. */
export function placeOf({church, namedChurch, location}, title) {
  const named = [church, location, namedChurch !== title && namedChurch]
    .filter(Boolean)
    .map((text) => churchIn(text) ?? (text === church && {church, town: ''}))
    .find(Boolean);
  const isTown = location && !churchIn(location);
  return {
    church: named?.church ?? null,
    town: named?.town || (isTown ? location : ''),
    location: location ?? church ?? named?.church ?? null,
  };
}
