import {FILE_TYPES, mimesOfKind} from '../../logic/attachments/fileTypes.js';
import {chooseFiles} from './chooseFiles.web.js';

const ACCEPTED = {
  attachment: mimesOfKind('manuscript')
    .map((mime) => `.${FILE_TYPES[mime].extension}`)
    .join(),
  import: '',
};

export const pickDocuments = ({purpose}) =>
  chooseFiles({accept: ACCEPTED[purpose], multiple: true});
