import {useSermonSearch} from '../../data/store/useSermonSearch.js';
import {isSplitReading} from '../../logic/scripture/readings.js';
import {useOpenSermon} from '../common/useOpenSermon.js';

// A filter holds one unbroken span, so other references are searched for by label.
function toSearch(filters) {
  const {reference} = filters;
  if (reference && !reference.book_code) {
    return {query: `"${reference.label}"`};
  }
  return reference && isSplitReading(reference)
    ? {query: reference.label}
    : {filters};
}

export function useSermonList(filters) {
  return {
    search: useSermonSearch(toSearch(filters)),
    openSermon: useOpenSermon(),
  };
}
