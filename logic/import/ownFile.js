import {LIMITS} from '../contract/limits.js';
import {plainText} from '../manuscript/readBlocks.js';
import {addReferences, parseReadings} from '../scripture/index.js';
import {withPrimary} from './clues/chooseReferences.js';

/** The author of the Word files that the app writes. */
export const OWN_AUTHOR = 'Sermon Library';
/** The lines under such a file's title, with the most characters that each may hold. */
const OWN_LABELS = {
  Text: Infinity,
  References: Infinity,
  Series: LIMITS.shortText,
  Occasion: LIMITS.shortText,
  Location: LIMITS.shortText,
  Themes: Infinity,
  Summary: LIMITS.summary,
};

const RULE = /\n\n---(?:\n\n|$)/;

function readLabels(lines) {
  const pairs = lines.map(
    (line) => /^(\w+): (.+)$/.exec(plainText(line)) ?? [],
  );
  return pairs.every(([, label, value]) => value?.length <= OWN_LABELS[label])
    ? Object.fromEntries(pairs.map(([, label, value]) => [label, value]))
    : null;
}

/**
 * In a file that the app wrote, a rule parts the title and labelled lines from the
 * manuscript. This puts them in place of what was `guessed`, unless they were reworked.
 */
export function withOwnFields(
  guessed,
  {text, styledTitle, properties, leftOut},
) {
  const rule = properties.author === OWN_AUTHOR && RULE.exec(text);
  const labels =
    rule && readLabels(text.slice(0, rule.index).split('\n\n').slice(1));
  const themes = labels?.Themes?.split('; ') ?? [];
  const fits =
    styledTitle?.length <= LIMITS.title &&
    themes.length <= LIMITS.themesPerSermon &&
    themes.every(({length}) => length <= LIMITS.shortText);
  if (!labels || !fits) {
    return guessed;
  }
  const references = addReferences(
    [],
    [labels.Text, labels.References].flatMap((list = '') =>
      parseReadings(list),
    ),
  ).slice(0, LIMITS.referencesPerSermon);
  return {
    ...guessed,
    title: styledTitle,
    summary: labels.Summary ?? '',
    series: labels.Series ?? null,
    occasion: labels.Occasion ?? null,
    location: labels.Location ?? null,
    themes,
    references: withPrimary(references, references[0]),
    manuscript: text.slice(rule.index + rule[0].length),
    notes: leftOut.flatMap((part) => part.text ?? []).join('\n\n'),
    date: null,
    unclearDate: null,
    isTitleGuessed: false,
    isTextUnnamed: false,
    alternatives: {title: null, date: null, passage: null},
  };
}
