export {readPreachingLog} from './log/readLog.js';
export {readSermonFile} from './readSermonFile.js';
export {readSermonText} from './readSermonText.js';
