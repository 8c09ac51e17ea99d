const MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7]/g;
const APOSTROPHES = /[‘’ʼ`´]/g;

/** Text without case, accents, breathings, Hebrew points or curly apostrophes. */
export const foldText = (text) =>
  text
    .replace(APOSTROPHES, "'")
    .normalize('NFD')
    .replace(MARKS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/ς/g, 'σ');
