import {TABLES} from '../../logic/contract/tables.js';
import {placeName} from '../../logic/engagements/churches.js';
import {churchKey} from '../../logic/engagements/sameChurch.js';
import {formatDate} from '../../logic/engagements/localTime.js';
import {bookByCode, BOOKS} from '../../logic/scripture/index.js';
import {t} from '../../logic/wording/index.js';
import {facetKey} from '../../logic/search/foldText.js';

const named = (name) => ({
  name,
  choicesIn: (choices) => choices[name],
  labelOf: (value) => value,
  keyOf: facetKey,
});

/** The filters that are chosen from a list, in the sheet's order. */
export const LIST_FILTERS = [
  named('theme'),
  {
    ...named('book'),
    isFixed: true,
    choicesIn: () => BOOKS.map(({code}) => code),
    labelOf: (code) => bookByCode(code).name,
  },
  named('occasion'),
  named('location'),
  named('series'),
  {
    ...named('status'),
    choicesIn: () => TABLES.sermons.status.enum,
    labelOf: (status) => t(`common.status.${status}`),
  },
  {
    name: 'notPreachedAt',
    choicesIn: ({churches}) => churches,
    labelOf: placeName,
    keyOf: churchKey,
  },
];

/** A filter's choices by key. The chosen one stays on offer even if no sermon has it now. */
export const choicesByKey = (filter, choices, chosen) =>
  new Map(
    [...filter.choicesIn(choices), chosen]
      .filter(Boolean)
      .map((choice) => [filter.keyOf(choice), choice]),
  );

/** "Theme: Grace", for the chip of a filter that is set. */
export function filterLabel(name, value) {
  const labelOf =
    LIST_FILTERS.find((filter) => filter.name === name)?.labelOf ?? formatDate;
  return t('library.filters.chip', {
    filter: t(`library.filters.${name}`),
    value: labelOf(value),
  });
}
