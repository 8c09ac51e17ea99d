const NUMERALS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});
const LARGEST_SPELLED = 3999;

export const LEVEL_COUNT = 9;

/** Any stored value as a list's level, from 0. */
export const asLevel = (value) =>
  Math.max(0, Math.min(parseInt(value, 10) || 0, LEVEL_COUNT - 1));

/** Word's names for the ways of counting that ODT and HTML name by their first number. */
export const COUNTING = new Map([
  ['a', 'lowerLetter'],
  ['A', 'upperLetter'],
  ['i', 'lowerRoman'],
  ['I', 'upperRoman'],
]);

function roman(number) {
  const [letters, value] = NUMERALS.find(([, least]) => number >= least) ?? [];
  return letters ? letters + roman(number - value) : '';
}

const alphabetic = (number) =>
  String.fromCharCode(97 + ((number - 1) % 26)).repeat(Math.ceil(number / 26));

export function spellNumber(number, format = '') {
  const [, size, kind] = /^(lower|upper)(Letter|Roman)$/.exec(format) ?? [];
  if (!kind || number < 1 || number > LARGEST_SPELLED) {
    return format === 'none' ? '' : String(number);
  }
  const letters = kind === 'Roman' ? roman(number) : alphabetic(number);
  return size === 'upper' ? letters.toUpperCase() : letters;
}

/**
 * Counts one more item of a list, and returns its marker. `levels` are `{format,
 * template, start}`, where "%2" in a template is the second level's number. Lists
 * that count on from each other share `counts`; `restarts` holds starts yet to be used.
 */
export function nextMarker({levels, counts, restarts = []}, level) {
  const numberAt = (index) => counts[index] ?? levels[index]?.start ?? 1;
  const isFirst = counts[level] === undefined;
  counts[level] = restarts[level] ?? numberAt(level) + (isFirst ? 0 : 1);
  counts.length = level + 1;
  restarts[level] = undefined;
  const {format = 'bullet', template = `%${level + 1}.`} = levels[level] ?? {};
  return format === 'bullet'
    ? '-'
    : template
        .replace(/%([1-9])/g, (_, digit) =>
          spellNumber(numberAt(digit - 1), levels[digit - 1]?.format),
        )
        .trim();
}
