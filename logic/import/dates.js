// English, then German, French, Spanish, Portuguese and Dutch where they differ.
const MONTHS = [
  'jan(?:uary)?|januari?|janvier|enero|janeiro',
  'feb(?:ruary)?|februari?|février|febrero|fevereiro',
  'mar(?:ch)?|märz|mars|marzo|março|maart',
  'apr(?:il)?|avril|abril',
  'may|maio?|mayo|mei',
  'june?|junio?|juin|junho',
  'july?|julio?|juillet|julho',
  'aug(?:ust)?|août|agosto|augustus',
  'sep(?:t|tember)?|septembre|septiembre|setembro',
  'oct(?:ober)?|oktober|octobre|octubre|outubro',
  'nov(?:ember)?|novembre|noviembre|novembro',
  'dec(?:ember)?|dezember|décembre|diciembre|dezembro',
];
const MONTH_NAMES = MONTHS.map((names) => new RegExp(`^(?:${names})$`, 'i'));
const MONTH = `(?<name>${MONTHS.join('|')})`;
const WEEKDAYS = 'sun mon tue wed thu fri sat'.split(' ');
const DAY = '(?<day>\\d\\d?)(?:st|nd|rd|th)?';
const YEAR = '(?<year>(?:1[5-9]|20)\\d\\d)';
const ANY_YEAR = "['’]?(?<year>(?:1[5-9]|20)?\\d\\d)(?!:)";
const GAP = '[\\s,./_-]{0,3}';
const WIDE_GAP = '[\\s,./_-]{1,3}';
const WEEKDAY =
  '(?:(?<!\\w|(?:palm|easter|trinity|passion|pentecost|ash|maundy|good) )(?<weekday>sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?[\\s,.]{1,3})?(?:\\bthe )?';
const TIME =
  '(?:(?:T|,? (?:at )?)\\d\\d?:\\d\\d(?::\\d\\d(?:\\.\\d{1,9})?)?(?: ?(?:[ap]m|Z|[+-]\\d\\d:?\\d\\d))?)?';

const datePattern = (form) =>
  new RegExp(`${WEEKDAY}(?<![\\d:])${form}${TIME}(?!\\d)`, 'i');

const FORMS = [
  `${YEAR}(?<gap>[-/._ ])(?<month>\\d\\d?)\\k<gap>(?<day>\\d\\d?)`,
  `${YEAR}(?<month>\\d\\d)(?<day>\\d\\d)`,
  `${YEAR} ?[年년] ?(?<month>\\d\\d?) ?[月월] ?(?<day>\\d\\d?) ?[日일]`,
  `${DAY}${GAP}(?:of |de )?${MONTH}${GAP}(?:de )?${YEAR}`,
  `(?<![a-z])${MONTH}${GAP}(?:the )?${DAY}(?:[-–/]\\d\\d?(?=,? \\d{4}))?${WIDE_GAP}${ANY_YEAR}`,
  `${YEAR}${GAP}${MONTH}${GAP}${DAY}`,
  `${DAY}${GAP}${MONTH}${GAP}${ANY_YEAR}`,
  `(?<first>\\d\\d?)(?<gap>[-/._ ]|\\. )(?<second>\\d\\d?)\\k<gap>${YEAR}`,
  '(?<!\\d[-/._])(?<first>\\d\\d?)(?<gap>[-/._])(?<second>\\d\\d?)\\k<gap>(?<year>\\d\\d)',
].map(datePattern);
const FILE_NAME_FORMS = [
  ...FORMS,
  datePattern('(?<first>\\d\\d)(?<second>\\d\\d)(?<year>(?:19|20)?\\d\\d)'),
];
// "Mar 6" may be Mark's sixth chapter, and "1-10" a sermon's place in a series.
const DAY_AND_MONTH = new RegExp(
  `^\\d\\d([-._])\\d\\d(?![-._]?\\d)|\\b(?!mar\\b)${MONTH}${GAP}\\d\\d?(?:st|nd|rd|th)?\\b|\\b${DAY}${GAP}${MONTH.replace('<name>', ':')}\\b`,
  'i',
);
const YEAR_FOLDER = /^(?:\D+[ _-])?((?:19|20)\d\d)(?:[ _-]\D+)?$/;
const MONTH_FOLDER = new RegExp(
  `^(?:${YEAR}[-._ ])?(?:(?<month>0?[1-9]|1[0-2])(?:[-._ ]+[a-z]+)?|${MONTH}(?:[-_ ]\\d{4})?)$`,
  'i',
);
const OPENING_DAY = /^\d\d?(?:st|nd|rd|th)?(?![\da-z]|[-._]\d)/i;

const monthNumber = ({month, name}) =>
  Number(month ?? MONTH_NAMES.findIndex((names) => names.test(name)) + 1);

function fullYear(digits) {
  const year = Number(digits);
  if (digits.length > 2) {
    return year;
  }
  return year + (2000 + year > new Date().getFullYear() + 1 ? 1900 : 2000);
}

function isoDate(year, month, day) {
  const date = new Date(Date.UTC(fullYear(year), month - 1, Number(day)));
  const isReal =
    date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
  return isReal ? date.toISOString().slice(0, 10) : null;
}

function readingsOf({year, month, name, day, first, second}, isFileName) {
  if (!first) {
    return {dayFirst: isoDate(year, monthNumber({month, name}), day)};
  }
  // Files are often named 19-04-21 so that they sort; nobody writes that in a heading.
  const mayStartWithYear = isFileName && first.length + year.length === 4;
  return {
    dayFirst: isoDate(year, second, first),
    monthFirst: isoDate(year, first, second),
    yearFirst: mayStartWithYear ? isoDate(first, second, year) : null,
  };
}

/** `found` with only the readings that pass `test`, unless none does. */
export function narrowDate(found, test) {
  const all = Object.entries(found.readings);
  const passing = all.filter(([, date]) => test(date));
  const kept = passing.length ? passing : all;
  const isCertain = kept.every(([, date]) => date === kept[0][1]);
  return {
    ...found,
    date: isCertain ? kept[0][1] : null,
    readings: Object.fromEntries(kept),
  };
}

/**
 * The date in a short text: `{written, index, date, readings}`, or null. `readings`
 * has the date for each order that its numbers can be read in, and `date` is null
 * when they differ.
 */
export function findDate(text, {isFileName = false} = {}) {
  if (!/\d\d/.test(text)) {
    return null;
  }
  for (const form of isFileName ? FILE_NAME_FORMS : FORMS) {
    const match = form.exec(text);
    const readings = Object.entries(
      match ? readingsOf(match.groups, isFileName) : {},
    ).filter(([, date]) => date);
    if (readings.length) {
      const {0: written, index, groups} = match;
      const weekday = groups.weekday?.slice(0, 3).toLowerCase();
      return narrowDate(
        {written, index, isFileName, readings: Object.fromEntries(readings)},
        (date) => WEEKDAYS[new Date(date).getUTCDay()] === weekday,
      );
    }
  }
  return null;
}

/** The year that the nearest of these folders names, as in "Sermons 2019". */
export const yearOfFolders = (folders) =>
  folders
    .map((folder) => YEAR_FOLDER.exec(folder) ?? MONTH_FOLDER.exec(folder))
    .map((match) => match?.[1])
    .find(Boolean);

/** The month, 1 to 12, that a folder such as "2023-03" or "03 March" names. */
export function monthOfFolder(folder = '') {
  const match = MONTH_FOLDER.exec(folder);
  return match && monthNumber(match.groups);
}

/**
 * The date of "2014/April 6 Bread" or "2023-03/19", whose folders (nearest first)
 * give what its name leaves out. `written` and `index` are the name's part of it.
 */
export function findDateUnderFolders(name, folders) {
  const year = yearOfFolders(folders);
  const month = monthOfFolder(folders[0]);
  const dayAndMonth = year && DAY_AND_MONTH.exec(name);
  const match = dayAndMonth || (year && month && OPENING_DAY.exec(name));
  if (!match) {
    return null;
  }
  const {0: written, 1: gap = ' ', index} = match;
  const found = findDate(
    dayAndMonth
      ? written + gap + year
      : `${year}-${month}-${parseInt(written, 10)}`,
  );
  return found && {...found, written, index};
}

/** Whether `text` is only a day and its month, as "6 April" is. */
export const isDayAndMonth = (text) =>
  /\p{L}/u.test(text) && DAY_AND_MONTH.exec(text)?.[0] === text;

/** Whether `text` says nothing besides the date that was found in it. */
export const isOnlyDate = (text, {written}) =>
  !/[\p{L}\p{N}]/u.test(text.replace(written, ''));
