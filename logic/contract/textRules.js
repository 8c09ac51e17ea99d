import {formatCount, t} from '../wording/index.js';
import {countCharacters, isLongerThan} from './limits.js';
import {TABLES} from './tables.js';

/** Why `value` cannot be stored in a table's text field, or null if it can. */
export function textProblem(table, name, value) {
  const {maxLength, pattern} = TABLES[table][name];
  if (!maxLength) {
    return null;
  }
  if (pattern && !/\S/.test(value ?? '')) {
    return t('common.required', {field: t(`common.fields.${name}`)});
  }
  if (value && isLongerThan(value, maxLength)) {
    return t('common.tooLong', {
      field: t(`common.fields.${name}`),
      limit: formatCount(maxLength),
      length: formatCount(countCharacters(value)),
    });
  }
  return null;
}

/** The same check as react-hook-form `rules`. */
export const textRules = (table, name) => ({
  validate: (value) => textProblem(table, name, value) ?? true,
});
