import {strToU8, zipSync} from 'fflate';

const WORD = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
const OPEN_DOCUMENT = ['office', 'style', 'text', 'fo']
  .map(
    (name) =>
      `xmlns:${name}="urn:oasis:names:tc:opendocument:xmlns:${name === 'fo' ? 'xsl-fo-compatible' : name}:1.0"`,
  )
  .join(' ');

export const toBytes = (content) =>
  typeof content === 'string' ? strToU8(content) : content;

/** A ZIP of `{path: text or bytes}`. */
export const makeZip = (files, options) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, content]) => [path, toBytes(content)]),
    ),
    options,
  );

const part = (root, xml) =>
  `<?xml version="1.0" encoding="UTF-8"?><w:${root} xmlns:w="${WORD}">${xml}</w:${root}>`;

export const wordRun = (text) =>
  `<w:r><w:t xml:space="preserve">${text.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</w:t></w:r>`;

export const wordParagraph = (text, properties = '') =>
  `<w:p><w:pPr>${properties}</w:pPr>${wordRun(text)}</w:p>`;

/** A .docx file. `parts` adds others by their root element: `{footnotes: xml}`. */
export const makeDocx = (body, parts = {}) =>
  makeZip({
    'word/document.xml': part('document', `<w:body>${body}</w:body>`),
    ...Object.fromEntries(
      Object.entries(parts).map(([root, xml]) => [
        `word/${root}.xml`,
        part(root, xml),
      ]),
    ),
  });

/** A picked file as listFiles takes it. `bytesRead` counts what was asked of it. */
export function makeSource(name, content) {
  const bytes = toBytes(content);
  const source = {
    name,
    size: bytes.length,
    bytesRead: 0,
    async read({offset = 0, length = bytes.length} = {}) {
      source.bytesRead += length;
      return bytes.slice(offset, offset + length);
    },
  };
  return source;
}

/** Overwrites the unpacked size that a ZIP's directory declares for its last entry. */
export function declareSize(zip, size) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return new Uint8Array(bytes);
}

/** An .odt file. `styles` is XML for its automatic styles. */
export const makeOdt = (body, styles = '') =>
  makeZip({
    'content.xml': `<office:document-content ${OPEN_DOCUMENT}><office:automatic-styles>${styles}</office:automatic-styles><office:body><office:text>${body}</office:text></office:body></office:document-content>`,
  });
