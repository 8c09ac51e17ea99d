/**
 * A piece of SQL with its values. Whatever is put into the template is bound,
 * except another piece, which is spliced in.
 */
export function sql(texts, ...inserts) {
  const piece = {text: texts[0], values: []};
  inserts.forEach((insert, index) => {
    const inner = insert?.values ? insert : {text: '?', values: [insert]};
    piece.text += inner.text + texts[index + 1];
    piece.values.push(...inner.values);
  });
  return piece;
}

export const joinPieces = (pieces, separator) => ({
  text: pieces.map(({text}) => text).join(separator),
  values: pieces.flatMap(({values}) => values),
});

/** Pieces that are null or false are left out. */
export const allOf = (pieces) =>
  sql`(${joinPieces([sql`1`, ...pieces.filter(Boolean)], ' AND ')})`;

export function anyOf(pieces) {
  const given = pieces.filter(Boolean);
  return given.length ? sql`(${joinPieces(given, ' OR ')})` : sql`0`;
}
