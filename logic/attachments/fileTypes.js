/** How much of the start of a file `matchesType` needs. */
export const SNIFF_BYTES = 1024;

const hasAt = (bytes, offset, signature) =>
  [...signature].every(
    (character, index) => bytes[offset + index] === character.charCodeAt(0),
  );
const startsWith = (signature) => (bytes) => hasAt(bytes, 0, signature);

// Some scanners write a few bytes of their own before a PDF's header.
const isPdf = (bytes) => bytes.some((_, index) => hasAt(bytes, index, '%PDF-'));

// UTF-16 is the only text that has zero bytes, and it starts with a byte-order mark.
const isText = (bytes) =>
  !bytes.includes(0) ||
  hasAt(bytes, 0, '\xff\xfe') ||
  hasAt(bytes, 0, '\xfe\xff');

/** What may be attached, by MIME type. A `vague` test also passes other kinds of file. */
export const FILE_TYPES = {
  'application/pdf': {kind: 'manuscript', extension: 'pdf', test: isPdf},
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document': {
    kind: 'manuscript',
    extension: 'docx',
    test: startsWith('PK\x03\x04'),
    vague: true,
  },
  'text/plain': {
    kind: 'manuscript',
    extension: 'txt',
    test: isText,
    vague: true,
  },
  'image/jpeg': {
    kind: 'flyer',
    extension: 'jpg',
    test: startsWith('\xff\xd8\xff'),
  },
  'image/png': {
    kind: 'flyer',
    extension: 'png',
    test: startsWith('\x89PNG\r\n\x1a\n'),
  },
};

export const ALLOWED_MIMES = Object.keys(FILE_TYPES);

export const mimesOfKind = (kind) =>
  ALLOWED_MIMES.filter((mime) => FILE_TYPES[mime].kind === kind);

/** Whether a file that starts with `bytes` is of the allowed type `mime`. */
export const matchesType = (bytes, mime) =>
  ALLOWED_MIMES.includes(mime) &&
  FILE_TYPES[mime].test(bytes.subarray(0, SNIFF_BYTES));

export const isHeic = (bytes) =>
  ['heic', 'heix', 'hevc', 'heim', 'heis', 'mif1', 'msf1'].some((brand) =>
    hasAt(bytes, 4, `ftyp${brand}`),
  );

/** "Notes.PDF" gives "pdf". "John 3.16" has no extension, and gives "". */
export const extensionOf = (name) =>
  /\.([a-z][a-z0-9]{1,4})$/i.exec(name)?.[1].toLowerCase() ?? '';

/**
 * The MIME type of a file of this `kind`, or null. The first bytes decide; the
 * name only tells apart what they cannot, such as Word files from other ZIPs.
 */
export function detectType({bytes, name, kind}) {
  const extension = extensionOf(name);
  const matching = mimesOfKind(kind).filter((mime) => matchesType(bytes, mime));
  return (
    matching.find((mime) => FILE_TYPES[mime].extension === extension) ??
    matching.find((mime) => !FILE_TYPES[mime].vague || !extension) ??
    null
  );
}
