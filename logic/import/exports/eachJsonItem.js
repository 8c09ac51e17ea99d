import {TextDecoder} from '@exodus/bytes/encoding.js';

const CHUNK_BYTES = 1_000_000;

/** Where the string that opens at `start` ends, or -1 if it goes on past `text`. */
function endOfString(text, start) {
  for (
    let end = text.indexOf('"', start + 1);
    end >= 0;
    end = text.indexOf('"', end + 1)
  ) {
    let slashes = 0;
    while (text[end - slashes - 1] === '\\') {
      slashes += 1;
    }
    if (slashes % 2 === 0) {
      return end;
    }
  }
  return -1;
}

/**
 * Reads a JSON object of any size, a chunk at a time. `onItems(items, bytesRead)` gets each
 * chunk's `[list, item]` for the objects in its lists. Resolves to the object with those
 * lists empty. Only the brackets are found here, so that JSON.parse does the slow part.
 */
export async function eachJsonItem({size, read}, onItems) {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  const marks = /["[\]{}]/g;
  let outline = '';
  let text = '';
  let list = null;
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, size - offset);
    text += decoder.decode(await read({offset, length}), {stream: true});
    const items = [];
    let taken = 0;
    let depth = 0;
    marks.lastIndex = 0;
    for (let mark = marks.exec(text); mark; mark = marks.exec(text)) {
      const {0: sign, index} = mark;
      if (sign === '"') {
        const end = endOfString(text, index);
        if (end < 0) {
          break;
        }
        marks.lastIndex = end + 1;
      } else if (list === null) {
        outline += text.slice(taken, index + 1);
        taken = index + 1;
        list =
          sign === '['
            ? (/"(\w+)"\s*:\s*\[$/.exec(outline.slice(-200))?.[1] ?? '')
            : null;
      } else if (sign === '{' || sign === '[') {
        taken = depth ? taken : index;
        depth += 1;
      } else if (depth === 0) {
        list = null;
        outline += sign;
        taken = index + 1;
      } else {
        depth -= 1;
        if (depth === 0) {
          items.push([list, JSON.parse(text.slice(taken, index + 1))]);
          taken = index + 1;
        }
      }
    }
    text = text.slice(taken);
    await onItems(items, offset + length);
  }
  return JSON.parse(outline + text);
}
