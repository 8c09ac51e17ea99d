export {usualSpellings} from './bookNames.js';
export {BOOKS, bookByCode} from './canon.js';
export {findReadings, findReferences} from './findReferences.js';
export {isOutsideCanon} from './outsideCanon.js';
export {parseReadings, parseReferences} from './parseReferences.js';
export {distinctLabels} from './readings.js';
export {referenceKey, referenceSpan, referencesOverlap} from './reference.js';
export {
  addReferences,
  referencesProblem,
  settleReferences,
} from './settleReferences.js';
export {splitQuery} from './splitQuery.js';
