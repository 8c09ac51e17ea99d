function append(piece, insert) {
  if (insert?.values) {
    piece.text += insert.text;
    piece.values.push(...insert.values);
  } else {
    piece.text += '?';
    piece.values.push(insert);
  }
}

/**
 * A piece of SQL with its values. Whatever is put into the template is bound,
 * except another piece, which is spliced in.
 */
export function sql(texts, ...inserts) {
  const piece = {text: texts[0], values: []};
  for (let index = 0; index < inserts.length; index += 1) {
    append(piece, inserts[index]);
    piece.text += texts[index + 1];
  }
  return piece;
}

export function joinPieces(pieces, separator) {
  const joined = {text: '', values: []};
  for (const piece of pieces) {
    joined.text += joined.text && separator;
    append(joined, piece);
  }
  return joined;
}

const joiningWith = (operator, ofNone) => (pieces) => {
  const given = pieces.filter(Boolean);
  return given.length ? sql`(${joinPieces(given, operator)})` : ofNone;
};

// Both leave out pieces that are null or false.
export const allOf = joiningWith(' AND ', sql`1`);
export const anyOf = joiningWith(' OR ', sql`0`);
