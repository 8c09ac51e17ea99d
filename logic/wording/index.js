import {I18n} from 'i18n-js';
import en from './en/index.js';

const i18n = new I18n({en}, {missingBehavior: 'error'});
const plainTexts = new Map();

/** The app's words for `key`, with `values` filled in. `count` picks a plural. */
export function t(key, values) {
  if (values) {
    return i18n.t(key, values);
  }
  if (!plainTexts.has(key)) {
    plainTexts.set(key, i18n.t(key));
  }
  return plainTexts.get(key);
}

export const formatCount = (count) =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');
