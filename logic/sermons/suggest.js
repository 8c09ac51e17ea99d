import {foldText} from '../search/foldText.js';

/** The first `most` of `known` that hold what is typed, leaving out those in `without`. */
export function suggest(known, typed, {without, most}) {
  const wanted = foldText(typed.trim());
  const taken = new Set(without.map(foldText));
  const found = [];
  for (const name of known) {
    const folded = foldText(name);
    if (folded.includes(wanted) && !taken.has(folded)) {
      found.push(name);
    }
    if (found.length === most) {
      break;
    }
  }
  return found;
}
