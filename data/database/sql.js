class Piece {
  constructor(text, values) {
    this.text = text;
    this.values = values;
  }

  append(insert) {
    if (insert instanceof Piece) {
      this.text += insert.text;
      this.values.push(...insert.values);
    } else {
      this.text += '?';
      this.values.push(insert);
    }
  }
}

/**
 * A piece of SQL with its values, and the only way to bind one. Whatever is put
 * into the template is bound, except another piece, which is spliced in.
 */
export function sql(texts, ...inserts) {
  const piece = new Piece(texts[0], []);
  inserts.forEach((insert, index) => {
    piece.append(insert);
    piece.text += texts[index + 1];
  });
  return piece;
}

/** Our own names or SQL, never a user's text. A list is joined with commas. */
export const raw = (text) => new Piece(`${text}`, []);

/** Use as `id IN ${listed(ids)}`, however long the list. */
export const listed = (values) =>
  sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;

/** `(?, ?), (?, ?)` for rows of values that are all as wide. */
export const tuplesOf = (rows) =>
  new Piece(
    Array(rows.length)
      .fill(`(${rows[0].map(() => '?')})`)
      .join(),
    [].concat(...rows),
  );

export function joinPieces(pieces, separator = ', ') {
  const joined = raw('');
  for (const piece of pieces) {
    joined.text += joined.text && separator;
    joined.append(piece);
  }
  return joined;
}

/** `name = ?, …` for an UPDATE. */
export const assignments = (names, valueOf) =>
  joinPieces(names.map((name) => sql`${raw(name)} = ${valueOf(name)}`));

const joiningWith = (operator, ofNone) => (pieces) => {
  const given = pieces.filter(Boolean);
  return given.length ? sql`(${joinPieces(given, operator)})` : ofNone;
};

// Both leave out pieces that are null or false.
export const allOf = joiningWith(' AND ', sql`1`);
export const anyOf = joiningWith(' OR ', sql`0`);
