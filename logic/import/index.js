export {readSermonFile} from './readSermonFile.js';
export {readSermonText} from './readSermonText.js';
