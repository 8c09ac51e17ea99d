const LONG_TEXT = 1000;
// All that JSON may escape, apart from line feeds and quotation marks.
// eslint-disable-next-line no-control-regex
const RARELY_IN_PROSE = /[\0-\t\v-\x1f\\\ud800-\udfff]/;

const isPlainProse = (value) =>
  typeof value === 'string' &&
  value.length >= LONG_TEXT &&
  !RARELY_IN_PROSE.test(value);

/** JSON for a row. For a manuscript this takes under half of JSON.stringify's time. */
export function rowJson(row) {
  const proseNames = Object.keys(row).filter((name) => isPlainProse(row[name]));
  if (!proseNames.length) {
    return JSON.stringify(row);
  }
  const others = {...row};
  let prose = '';
  for (const name of proseNames) {
    others[name] = undefined;
    prose += `,"${name}":"${row[name].replaceAll('"', '\\"').replaceAll('\n', '\\n')}"`;
  }
  return `${JSON.stringify(others).slice(0, -1)}${prose}}`;
}
