export {usualSpellings} from './bookNames.js';
export {BOOKS, bookByCode} from './canon.js';
export {findReferences} from './findReferences.js';
export {parseReferences} from './parseReferences.js';
export {referenceKey, referenceSpan, referencesOverlap} from './reference.js';
export {
  addReferences,
  referencesProblem,
  settleReferences,
} from './settleReferences.js';
export {splitQuery} from './splitQuery.js';
