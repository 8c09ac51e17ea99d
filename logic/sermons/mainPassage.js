const isNewer = (one, other) =>
  one.updated_at === other.updated_at
    ? one.id > other.id
    : one.updated_at > other.updated_at;

/** Two devices can each star a reference; the newest star counts. */
export const primaryReference = (references) =>
  references
    .filter((reference) => reference.is_primary)
    .reduce(
      (newest, reference) =>
        !newest || isNewer(reference, newest) ? reference : newest,
      null,
    );

/** The primary reference, or else the first. `references` are in their order. */
export const mainPassage = (references) =>
  primaryReference(references) ?? references[0] ?? null;
