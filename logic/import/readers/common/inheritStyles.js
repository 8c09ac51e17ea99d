const LONGEST_CHAIN = 20;

/** `styles` maps an id to `{parent, look, format}`. Gives a style by id, with all that it inherits. */
export function inheritStyles(styles) {
  const resolved = new Map();
  function styleOf(id, depth = 0) {
    const own = styles.get(id);
    if (!own || depth > LONGEST_CHAIN) {
      return {look: {}, format: {}};
    }
    if (!resolved.has(own)) {
      const {look, format} = styleOf(own.parent, depth + 1);
      resolved.set(own, {
        look: {...look, ...own.look},
        format: {...format, ...own.format},
      });
    }
    return resolved.get(own);
  }
  return styleOf;
}
