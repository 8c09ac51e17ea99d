import {findReferences} from '../scripture/index.js';
import {findDate, findDateInYearFolder} from './dates.js';

// "Backup 2024-01-05" dates the copy, not the sermons in it.
const COPY_OF_FOLDER = /back.?up|export|copy|archive|download|takeout/i;

// "Luke 15-11-32" is a passage, though it has the shape of a date.
function isPassage(text, {written, index}) {
  const before = text.slice(0, index).replace(/[_-]/g, ' ');
  return (
    /^\d\d?\D\d\d?\D\d\d$/.test(written) &&
    findReferences(`${before}1:1`).some(({end}) => end > before.length)
  );
}

function dateInName(text, isFileName) {
  const found = findDate(text, {isFileName});
  return found && !isPassage(text, found) ? found : null;
}

/**
 * `{date, unclearDate}` from the heading's date, or else the file's name, its
 * folder or the title. `unclearDate` is `{written, readings}`, to be asked about.
 */
export function chooseDate({headingDate, name = '', title}) {
  const [fileName, ...folders] = name.split('/').reverse();
  const [ownFolder = ''] = folders;
  const found = [
    headingDate,
    dateInName(fileName, true),
    !COPY_OF_FOLDER.test(ownFolder) && dateInName(ownFolder, true),
    dateInName(title, false),
    findDateInYearFolder(folders, fileName),
  ].filter(Boolean);
  const [best] = found;
  if (!best?.readings) {
    return {date: best?.date ?? null, unclearDate: null};
  }
  const {written, readings} = best;
  const settled = found.find(({date}) =>
    Object.values(readings).includes(date),
  );
  return settled
    ? {date: settled.date, unclearDate: null}
    : {date: null, unclearDate: {written, readings}};
}
