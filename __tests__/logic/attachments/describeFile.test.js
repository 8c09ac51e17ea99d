import {
  MEGABYTE,
  bytesStarting,
  heicBytes,
  jpegBytes,
  pdfBytes,
} from '../../../jest/sampleFiles.js';
import {
  describeFile,
  readableName,
  refuseBadSize,
} from '../../../logic/attachments/describeFile.js';
import {formatFileSize} from '../../../logic/attachments/fileSize.js';
import {isHeic, matchesType} from '../../../logic/attachments/fileTypes.js';
import {STORAGE_KEY} from '../../../logic/contract/tables.js';

const DOCX =
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const zip = bytesStarting('PK\x03\x04\x14\0');
const png = bytesStarting('\x89PNG\r\n\x1a\n\0');
const text = Buffer.from('Grace and peace. 은혜');
const describeAs = (kind, name, bytes) =>
  describeFile({
    kind,
    name: readableName(name, kind),
    bytes,
    size: bytes.length,
  });

test.each([
  ['manuscript', 'Advent.PDF', pdfBytes(), 'application/pdf', 'Advent.PDF'],
  [
    'manuscript',
    'scan.pdf',
    bytesStarting('\r\n\0%PDF-1.4'),
    'application/pdf',
    'scan.pdf',
  ],
  ['manuscript', 'John 3.16', pdfBytes(), 'application/pdf', 'John 3.16.pdf'],
  [
    'manuscript',
    'misnamed.docx',
    pdfBytes(),
    'application/pdf',
    'misnamed.pdf',
  ],
  ['manuscript', 'Advent.docx', zip, DOCX, 'Advent.docx'],
  ['manuscript', 'notes.txt', text, 'text/plain', 'notes.txt'],
  [
    'manuscript',
    'about.txt',
    Buffer.from('Files start %PDF-'),
    'text/plain',
    'about.txt',
  ],
  [
    'manuscript',
    'wide.txt',
    Buffer.from('\ufeffGrace', 'utf16le'),
    'text/plain',
    'wide.txt',
  ],
  ['manuscript', '', text, 'text/plain', 'Unnamed file.txt'],
  [
    'manuscript',
    '../a\0b\u202e.pdf',
    pdfBytes(),
    'application/pdf',
    '.. a b .pdf',
  ],
  [
    'manuscript',
    `${'📖'.repeat(300)}.pdf`,
    pdfBytes(),
    'application/pdf',
    `${'📖'.repeat(251)}.pdf`,
  ],
  ['flyer', 'IMG_0412.HEIC', jpegBytes(), 'image/jpeg', 'IMG_0412.jpg'],
  ['flyer', 'Easter.jpeg', jpegBytes(), 'image/jpeg', 'Easter.jpeg'],
  ['flyer', 'Easter.jpg', png, 'image/png', 'Easter.png'],
  [
    'flyer',
    '3F2504E0-4F89-11D3-9A0C-0305E82C3301.jpg',
    jpegBytes(),
    'image/jpeg',
    'Flyer.jpg',
  ],
  ['flyer', '1000000034.png', png, 'image/png', 'Flyer.png'],
  ['flyer', '2026.png', png, 'image/png', '2026.png'],
])(
  'a %s is known by its first bytes (%#)',
  (kind, name, bytes, mime, file_name) => {
    expect(describeAs(kind, name, bytes)).toEqual({
      kind,
      mime,
      file_name,
      size_bytes: bytes.length,
      storage_key: expect.stringMatching(STORAGE_KEY.pattern),
    });
  },
);

test.each([
  ['manuscript', 'sermons.zip', zip],
  ['manuscript', 'page.html', text],
  ['manuscript', 'fake.pdf', text],
  ['manuscript', 'program.txt', bytesStarting('MZ\x90\0')],
  ['manuscript', 'Easter.png', png],
  ['flyer', 'drawing.png', Buffer.from('<svg/>')],
  ['flyer', 'unconverted.heic', heicBytes()],
])('the %s "%s" is refused by name', (kind, name, bytes) => {
  expect(() => describeAs(kind, name, bytes)).toThrow(`“${name}” is not a`);
});

test('25 MB passes, and one byte more is refused with the limit', () => {
  expect(() =>
    refuseBadSize({name: 'a.pdf', size: 25 * MEGABYTE}),
  ).not.toThrow();
  expect(() => refuseBadSize({name: 'a.pdf', size: 25 * MEGABYTE + 1})).toThrow(
    '“a.pdf” is 25.1 MB. The limit is 25 MB for each file.',
  );
  expect(() => refuseBadSize({name: 'a.pdf', size: 0})).toThrow('is empty');
});

test('only the allowed types match, whatever they are called', () => {
  expect(
    ['text/html', 'constructor', 'text/plain'].map((mime) =>
      matchesType(text, mime),
    ),
  ).toEqual([false, false, true]);
  expect([heicBytes(), jpegBytes()].map(isHeic)).toEqual([true, false]);
});

test('sizes read in kB and MB', () => {
  expect([1, 2000, MEGABYTE, 30 * MEGABYTE].map(formatFileSize)).toEqual([
    '1 kB',
    '2 kB',
    '1 MB',
    '30 MB',
  ]);
});
