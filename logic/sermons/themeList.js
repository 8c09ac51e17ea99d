import {themeKey} from '../contract/ids.js';

export const THEME_SEPARATOR = /[,;\n，、；]/;

/** `names` followed by those of `more` that it lacks. */
export function withThemes(names, more) {
  const byKey = new Map();
  for (const name of [...names, ...more.map((entry) => entry.trim())]) {
    if (name && !byKey.has(themeKey(name))) {
      byKey.set(themeKey(name), name);
    }
  }
  return [...byKey.values()];
}

/** The theme field's names, with any text that is still being typed. */
export const settleThemes = ({names, text}) =>
  withThemes(names, text.split(THEME_SEPARATOR));
