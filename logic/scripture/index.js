export {BOOKS, bookByCode} from './canon.js';
export {findReferences} from './findReferences.js';
export {parseReferences} from './parseReferences.js';
export {
  chapterName,
  referenceKey,
  referenceSpan,
  referencesOverlap,
} from './reference.js';
export {addReferences, settleReferences} from './settleReferences.js';
export {splitQuery} from './splitQuery.js';
