import fc from 'fast-check';
import {strFromU8, Zip, ZipDeflate} from 'fflate';
import {
  declareSize,
  makeSource,
  makeZip,
  toBytes,
} from '../../../jest/importFiles.js';
import {listFiles, readListedFile} from '../../../logic/import/listFiles.js';

const MEGABYTE = 1024 * 1024;

const listArchive = (bytes) => listFiles([makeSource('all.zip', bytes)]);
const readOnlyFile = async (bytes) =>
  strFromU8(await readListedFile((await listArchive(bytes))[0]));
const refusal = (code, message) => ({
  code,
  message: expect.stringMatching(message),
});

function patchDirectory(zip, offset, value) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt16LE(value, bytes.lastIndexOf('PK\x01\x02') + offset);
  return new Uint8Array(bytes);
}

test('folders, hidden files and lock files are skipped', async () => {
  const names = [
    'Sermons/',
    'Sermons/.DS_Store',
    '__MACOSX/Sermons/._a.txt',
    '.obsidian/notes.md',
    'Sermons/~$ace.docx',
    'Sermons/Thumbs.db',
    './Sermons/José.txt',
    'Old\\b.md',
    'c.pages/Index.zip',
    'c.pages/preview.jpg',
  ];
  const files = await listArchive(
    makeZip(Object.fromEntries(names.map((name) => [name, '']))),
  );
  expect(files.map(({name}) => name)).toEqual([
    './Sermons/José.txt',
    'c.pages',
    'Old/b.md',
  ]);
});

test('files come in order of name, with numbers by value', async () => {
  const names = ['acts 2.txt', 'Acts 2 copy.txt', 'Acts 10.txt', 'Job.txt'];
  const zip = makeZip(
    Object.fromEntries([...names].reverse().map((name) => [name, ''])),
  );
  expect((await listArchive(zip)).map(({name}) => name)).toEqual(names);
});

test('stored and streamed entries are read', async () => {
  const chunks = [];
  const zip = new Zip((error, chunk) => chunks.push(error ?? chunk));
  const entry = new ZipDeflate('a.txt');
  zip.add(entry);
  entry.push(toBytes('Grace'), true);
  zip.end();
  expect(await readOnlyFile(new Uint8Array(Buffer.concat(chunks)))).toBe(
    'Grace',
  );
  expect(await readOnlyFile(makeZip({'a.txt': 'Grace'}, {level: 0}))).toBe(
    'Grace',
  );
});

test('a Zip64 archive is read', async () => {
  const size = Buffer.alloc(8);
  size.writeBigUInt64LE(5n);
  const plain = Buffer.from(
    declareSize(makeZip({'a.txt': 'Grace'}, {extra: {2: size}}), 0xffffffff),
  );
  // fflate will not write the Zip64 field under its real id.
  plain.writeUInt16LE(1, plain.lastIndexOf('a.txt') + 'a.txt'.length);
  const endAt = plain.length - 22;
  const records = Buffer.alloc(56 + 20);
  records.write('PK\x06\x06');
  records.writeUInt32LE(plain.readUInt32LE(endAt + 12), 40);
  records.writeUInt32LE(plain.readUInt32LE(endAt + 16), 48);
  records.write('PK\x06\x07', 56);
  records.writeUInt32LE(endAt, 56 + 8);
  const end = Buffer.from(plain.subarray(endAt)).fill(0xff, 8, 20);
  const bytes = Buffer.concat([plain.subarray(0, endAt), records, end]);
  expect(await readOnlyFile(new Uint8Array(bytes))).toBe('Grace');
});

test('only the directory and the wanted entry are read from a large ZIP', async () => {
  const zip = makeZip(
    {'a.txt': 'Grace', 'b.mp3': new Uint8Array(5 * MEGABYTE)},
    {level: 0},
  );
  const source = makeSource('all.zip', zip);
  const [text, sound] = await listFiles([source]);
  await readListedFile(text);
  await expect(readListedFile(sound)).rejects.toMatchObject({
    code: 'unsupported_type',
  });
  expect(source.bytesRead).toBeLessThan(100_000);
});

describe('limits are refused before unpacking', () => {
  test('a ZIP over 200 MB', async () => {
    const source = {name: 'all.zip', size: 200 * MEGABYTE + 1, read: jest.fn()};
    await expect(listFiles([source])).rejects.toMatchObject(
      refusal('too_large', /200 MB/),
    );
    expect(source.read).not.toHaveBeenCalled();
  });

  test('more than 5,000 files, in all', async () => {
    const files = Array.from({length: 5000}, (_, index) => [
      `${index}.txt`,
      'x',
    ]);
    const zip = makeSource(
      'all.zip',
      makeZip(Object.fromEntries(files), {level: 0}),
    );
    expect(await listFiles([zip])).toHaveLength(5000);
    await expect(
      listFiles([zip, makeSource('one.txt', 'x')]),
    ).rejects.toMatchObject(refusal('too_large', /5,000/));
  });

  test('an entry over 25 MB', async () => {
    const zip = declareSize(makeZip({'a.docx': 'x'}), 26 * MEGABYTE);
    await expect(readOnlyFile(zip)).rejects.toMatchObject(
      refusal('too_large', /25 MB/),
    );
  });
});

test.each([
  [
    'larger than it says',
    /size that the ZIP says/,
    (zip) => declareSize(zip, 1000),
  ],
  [
    'smaller than it says',
    /size that the ZIP says/,
    (zip) => declareSize(zip, 200_000),
  ],
  ['failing its checksum', /damaged/, (zip) => patchDirectory(zip, 16, 0)],
  ['under a password', /password/, (zip) => patchDirectory(zip, 8, 1)],
  ['packed another way', /Deflate/, (zip) => patchDirectory(zip, 10, 14)],
  ['in a ZIP cut short', /cut short/, (zip) => zip.slice(0, -10)],
])('an entry %s is refused', async (_, message, spoil) => {
  const zip = makeZip({'a.txt': 'x'.repeat(100_000)});
  await expect(readOnlyFile(spoil(zip))).rejects.toMatchObject(
    refusal('unreadable', message),
  );
});

test('a ZIP with any byte changed gives the true text or a clear refusal', async () => {
  const text = 'Grace and peace. '.repeat(20);
  const zip = makeZip({'a.txt': text});
  const outcomes = [
    text,
    'unreadable',
    'too_large',
    'unsupported_type',
    'empty',
  ];
  await fc.assert(
    fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (at, value) => {
      const bytes = zip.slice().fill(value, at, at + 1);
      expect(outcomes).toContain(
        await readOnlyFile(bytes).catch(({code}) => code),
      );
    }),
    {seed: 5, numRuns: 600},
  );
});

test('names that old Windows wrote keep their accents', async () => {
  const zip = Buffer.from(makeZip({'Jos? Serm?o.txt': 'x'}));
  const dos = zip
    .toString('latin1')
    .replaceAll('Jos? Serm?o', 'Jos\x82 Serm\xC6o');
  const [file] = await listFiles([
    makeSource('a.zip', Buffer.from(dos, 'latin1')),
  ]);
  expect(file.name).toBe('José Sermão.txt');
});
