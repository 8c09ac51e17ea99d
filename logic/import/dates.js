const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH =
  '(?<name>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY = '(?<day>\\d\\d?)(?:st|nd|rd|th)?';
const YEAR = '(?<year>(?:1[5-9]|20)\\d\\d)';
const ANY_YEAR = "['’]?(?<year>(?:1[5-9]|20)?\\d\\d)(?!:)";
const GAP = '[\\s,./_-]{0,3}';
const WIDE_GAP = '[\\s,./_-]{1,3}';
const WEEKDAY =
  '(?:(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?[\\s,.]{1,3}(?:the )?)?';
const TIME =
  '(?:(?:T|,? (?:at )?)\\d\\d?:\\d\\d(?::\\d\\d(?:\\.\\d{1,9})?)?(?: ?(?:[ap]m|Z|[+-]\\d\\d:?\\d\\d))?)?';

const datePattern = (form) =>
  new RegExp(`${WEEKDAY}(?<![\\d:])${form}${TIME}(?!\\d)`, 'i');

const FORMS = [
  `${YEAR}(?<gap>[-/._ ])(?<month>\\d\\d?)\\k<gap>(?<day>\\d\\d?)`,
  `${YEAR}(?<month>\\d\\d)(?<day>\\d\\d)`,
  `${YEAR} ?[年년] ?(?<month>\\d\\d?) ?[月월] ?(?<day>\\d\\d?) ?[日일]`,
  `${DAY}${GAP}(?:of )?${MONTH}${GAP}${YEAR}`,
  `(?<![a-z])${MONTH}${GAP}(?:the )?${DAY}${WIDE_GAP}${ANY_YEAR}`,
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
  `^(?:\\d\\d([-._])\\d\\d(?![-._]?\\d)|(?!mar\\b)${MONTH}${GAP}\\d\\d?(?:st|nd|rd|th)?\\b|${DAY}${GAP}${MONTH.replace('<name>', ':')}\\b)`,
  'i',
);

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
    const number = month ?? MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;
    return {dayFirst: isoDate(year, number, day)};
  }
  // Files are often named 19-04-21 so that they sort; nobody writes that in a heading.
  const mayStartWithYear = isFileName && first.length + year.length === 4;
  return {
    dayFirst: isoDate(year, second, first),
    monthFirst: isoDate(year, first, second),
    yearFirst: mayStartWithYear ? isoDate(first, second, year) : null,
  };
}

/**
 * The date in a short text: `{written, index, date, readings}`, or null. When its
 * numbers can be read in more than one order, `date` is null and `readings` has
 * the date for each order.
 */
export function findDate(text, {isFileName = false} = {}) {
  if (!/\d\d/.test(text)) {
    return null;
  }
  for (const form of isFileName ? FILE_NAME_FORMS : FORMS) {
    const match = form.exec(text);
    const readings = match
      ? Object.entries(readingsOf(match.groups, isFileName)).filter(
          ([, date]) => date,
        )
      : [];
    if (readings.length) {
      const isCertain = readings.every(([, date]) => date === readings[0][1]);
      return {
        written: match[0],
        index: match.index,
        date: isCertain ? readings[0][1] : null,
        readings: isCertain ? null : Object.fromEntries(readings),
      };
    }
  }
  return null;
}

/** The date of a file such as "2014/April 6 Bread.docx", whose year is a folder. */
export function findDateInYearFolder(folders, fileName) {
  const year = folders
    .map((folder) => /^(?:\D+ )?((?:19|20)\d\d)(?: \D+)?$/.exec(folder)?.[1])
    .find(Boolean);
  const [written, gap = ' '] = DAY_AND_MONTH.exec(fileName) ?? [];
  return year && written ? findDate(written + gap + year) : null;
}

/** Whether `text` says nothing besides the date that was found in it. */
export const isOnlyDate = (text, {written}) =>
  !/[\p{L}\p{N}]/u.test(text.replace(written, ''));
