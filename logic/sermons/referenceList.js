import {primaryReference} from './mainPassage.js';

const PARTS = [
  'label',
  'book_code',
  'chapter',
  'verse_start',
  'verse_end',
  'chapter_end',
];

const keyOf = (reference) =>
  reference ? JSON.stringify(PARTS.map((part) => reference[part])) : null;

const partsOf = (reference) =>
  Object.fromEntries(PARTS.map((part) => [part, reference[part] ?? null]));

const starredKey = (references) =>
  keyOf(references.find((reference) => reference.is_primary));

/** Stored rows as the user sees them: each passage once, and one star at most. */
export function shownReferences(rows) {
  const starred = keyOf(primaryReference(rows));
  const distinct = new Map(rows.map((row) => [keyOf(row), row]));
  return [...distinct].map(([key, row]) => ({
    ...partsOf(row),
    is_primary: key === starred,
  }));
}

/**
 * Turns the user's edit of `base` into changes to the `stored` rows, which a
 * pull may have changed meanwhile: `{added, changed, removedIds}`.
 */
export function planReferenceChanges({stored, base, edited}) {
  const before = new Set(base.map(keyOf));
  const after = new Map(edited.map((entry) => [keyOf(entry), entry]));
  const rowsByKey = new Map(stored.map((row) => [keyOf(row), row]));
  const starred = starredKey(edited);
  const hasStarMoved = starred !== starredKey(base);
  const isRemoved = (row) => before.has(keyOf(row)) && !after.has(keyOf(row));

  const added = [];
  const positions = new Map();
  let position = -1;
  for (const [key, reference] of after) {
    const row = rowsByKey.get(key);
    const is_primary = hasStarMoved && key === starred;
    if (row) {
      position = Math.max(position + 1, row.position);
      positions.set(row.id, position);
    } else if (!before.has(key) || is_primary) {
      position += 1;
      added.push({...partsOf(reference), is_primary, position});
    }
  }

  // Only what differs is saved, so that another device's edit of the rest stands.
  const changed = stored.flatMap((row) => {
    const place = positions.get(row.id) ?? row.position;
    const isMoved = place !== row.position;
    // A star that lost to a newer one must not become the newest by moving.
    const is_primary = hasStarMoved
      ? keyOf(row) === starred
      : row.is_primary && (!isMoved || row === primaryReference(stored));
    // Saving a starred row again makes its star the newest.
    const isStarSaved =
      is_primary !== row.is_primary || (hasStarMoved && is_primary);
    return (isMoved || isStarSaved) && !isRemoved(row)
      ? [
          {
            id: row.id,
            ...(isMoved && {position: place}),
            ...(isStarSaved && {is_primary}),
          },
        ]
      : [];
  });
  return {
    added,
    changed,
    removedIds: stored.filter(isRemoved).map(({id}) => id),
  };
}
