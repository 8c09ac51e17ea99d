// Nearly all of a push is a few long strings. Parsed one by one, they never form
// one huge string, and each keeps its JSON, which saves encoding it again.
import {randomUUID} from 'node:crypto';

// No client knows this, so no text of theirs is mistaken for a stand-in.
const STAND_IN = randomUUID();
const LONG_TEXTS = Symbol('long texts');

/** The long fields of an object from a request's body, as `{name, text, json}`. */
export const longTextsOf = (object) => object[LONG_TEXTS] ?? [];

/** The JSON in `bytes`, with a short stand-in for the string at each `[start, end]`. */
export function withoutLongTexts(bytes, spans) {
  let json = '';
  let from = 0;
  spans.forEach(([start, end], index) => {
    json += `${bytes.toString('utf8', from, start)}"${STAND_IN}${index}"`;
    from = end;
  });
  return json + bytes.toString('utf8', from);
}

/** Replaces the stand-ins in `holder`. Throws if a string is not valid JSON. */
export function restoreLongTexts(holder, bytes, spans) {
  for (const name of Object.keys(holder)) {
    const value = holder[name];
    if (value && typeof value === 'object') {
      restoreLongTexts(value, bytes, spans);
    } else if (typeof value === 'string' && value.startsWith(STAND_IN)) {
      const json = bytes.toString(
        'utf8',
        ...spans[value.slice(STAND_IN.length)],
      );
      const text = JSON.parse(json);
      holder[name] = text;
      holder[LONG_TEXTS] ??= [];
      holder[LONG_TEXTS].push({name, text, json});
    }
  }
}
