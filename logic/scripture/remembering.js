import memoize from 'lodash.memoize';

const MOST_ENTRIES = 500;
const LONGEST_KEY = 1000;

class BoundedCache extends Map {
  set(key, value) {
    if (this.size >= MOST_ENTRIES) {
      this.delete(this.keys().next().value);
    }
    return super.set(key, value);
  }
}

/** Memoizes `read(text)` for the latest few hundred short texts. */
export function remembering(read) {
  const remembered = memoize(read);
  remembered.cache = new BoundedCache();
  return (text) => (text.length > LONGEST_KEY ? read(text) : remembered(text));
}
