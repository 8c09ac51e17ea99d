import {LIMITS} from '../contract/limits.js';
import {textProblem} from '../contract/textRules.js';
import {referencesProblem, settleReferences} from '../scripture/index.js';
import {formatCount, t} from '../wording/index.js';
import {settleThemes} from './themeList.js';

/** The Editor's values, with what is still being typed in a list taken into it. */
export const settleValues = (values) => ({
  ...values,
  themes: {names: settleThemes(values.themes), text: ''},
  scripture: {references: settleReferences(values.scripture), text: ''},
});

function themesProblem(names) {
  if (names.length > LIMITS.themesPerSermon) {
    return t('common.tooMany', {
      limit: formatCount(LIMITS.themesPerSermon),
      things: t('sermonEditor.themes.things'),
    });
  }
  return names.map((name) => textProblem('themes', 'name', name)).find(Boolean);
}

/** react-hook-form `rules` for the Editor's two lists. */
export const LIST_RULES = {
  themes: {validate: (value) => themesProblem(settleThemes(value)) ?? true},
  scripture: {
    validate: (value) => referencesProblem(settleReferences(value)) ?? true,
  },
};
