import {pick} from '@react-native-documents/picker';
import {viewDocument} from '@react-native-documents/viewer';
import {existsSync} from 'node:fs';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {pickDocuments} from '../../../data/device/documentPicker.js';
import {
  clearExportFiles,
  createExportFile,
} from '../../../data/device/exportFiles.js';
import {readPickedBytes, releasePicked} from '../../../data/device/files.js';
import {pickImage} from '../../../data/device/imagePicker.js';
import {openKept} from '../../../data/device/keptFiles.js';
import {shareFiles} from '../../../data/device/share.js';
import {createPhone} from '../../../jest/phone.js';
import {jpegBytes} from '../../../jest/sampleFiles.js';

let phone;
beforeEach(() => {
  phone = createPhone();
});

const textOf = async (picked, range) =>
  Buffer.from(await readPickedBytes(picked, range)).toString();

test('two picked files of one name are read whole or in parts, until released', async () => {
  phone.willPickDocuments(
    {name: 'Why? #1.md', content: '0123456789'},
    {name: 'Why? #1.md', content: 'other'},
  );
  const [first, second] = await pickDocuments({purpose: 'import'});
  const ranges = [
    undefined,
    {offset: 2, length: 3},
    {offset: 8, length: 50},
    {offset: 10},
    {length: 0},
  ];
  expect(
    await Promise.all(ranges.map((range) => textOf(first, range))),
  ).toEqual(['0123456789', '234', '89', '', '']);
  await releasePicked(first);
  await expect(textOf(first)).rejects.toThrow('“Why? #1.md” could not be read');
  expect(await textOf(second)).toBe('other');
});

test('cancelling a picker is no error, and a failure names its cause', async () => {
  expect([await pickDocuments({purpose: 'import'}), await pickImage()]).toEqual(
    [[], null],
  );
  pick.mockRejectedValueOnce({code: 'NULL_PRESENTER', message: 'no activity'});
  await expect(pickDocuments({purpose: 'import'})).rejects.toThrow(
    '(no activity)',
  );
  phone.willPickImage({name: 'still in iCloud.jpg'});
  await expect(pickImage()).rejects.toMatchObject({code: 'image_failed'});
  viewDocument.mockRejectedValueOnce({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
  await expect(openKept({name: 'a.docx'})).rejects.toThrow(
    'No app on this device can open “a.docx”.',
  );
});

test.each([
  ['ios', undefined, {quality: 0.9, maxWidth: 0}],
  ['android', undefined, {quality: 1, maxWidth: 0}],
  ['android', 800, {quality: 0.9, maxWidth: 800, maxHeight: 800}],
])(
  '%s is asked for a JPEG in its own way (longest side %s)',
  async (system, longestSide, options) => {
    const replaced = jest.replaceProperty(Platform, 'OS', system);
    phone.willPickImage({name: 'a.heic', content: jpegBytes()});
    expect(await pickImage({longestSide})).toMatchObject({
      name: 'a.heic',
      size: 2000,
    });
    replaced.restore();
    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
      assetRepresentationMode: 'compatible',
      ...options,
    });
  },
);

test('an export replaces an earlier one, is shared as UTF-8, and can be cleared', async () => {
  await createExportFile('sermons 1.csv', 'text/csv').append('earlier');
  const file = createExportFile('sermons 1.csv', 'text/csv');
  await file.append('\ufeff은혜 📖,');
  await file.append('half \ud83d');
  const finished = await file.finish();
  await shareFiles([finished]);
  expect(phone.shared[0].files).toEqual([
    {name: 'sermons 1.csv', text: '\ufeff은혜 📖,half \ufffd'},
  ]);
  await clearExportFiles();
  expect(existsSync(finished.path)).toBe(false);

  phone.isDiskFull = true;
  await expect(createExportFile('a.json').append('{}')).rejects.toMatchObject({
    code: 'storage_full',
  });
});
