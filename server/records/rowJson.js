/** JSON for a row. A field that still holds one of `longTexts` reuses the JSON that it came in. */
export function rowJson(row, longTexts = []) {
  const others = {...row};
  let reused = '';
  for (const {name, text, json} of longTexts) {
    // A client that escapes every Korean letter would double the room it takes.
    if (row[name] === text && !json.includes('\\u')) {
      others[name] = undefined;
      reused += `,"${name}":${json}`;
    }
  }
  return `${JSON.stringify(others).slice(0, -1)}${reused}}`;
}
