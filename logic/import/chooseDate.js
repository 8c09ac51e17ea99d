import {findReferences} from '../scripture/index.js';
import {findDate} from './dates.js';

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
 * folders or the title. `unclearDate` is `{written, readings}`, to be asked about.
 */
export function chooseDate({headingDate, name = '', title}) {
  const found = [
    headingDate,
    ...name
      .split('/')
      .reverse()
      .map((part) => dateInName(part, true)),
    dateInName(title, false),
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
