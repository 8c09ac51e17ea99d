import {webcrypto} from 'node:crypto';
import {PDF} from '@libpdf/core';
import {numberPages} from '../../../logic/paper/numberPages.js';

test('a PDF with no id is numbered without Web Crypto', async () => {
  const blank = PDF.create();
  blank.addPage();
  const source = Buffer.from(await blank.save()).toString('latin1');
  const bytes = Uint8Array.from(
    Buffer.from(source.replace('/ID', '/XX'), 'latin1'),
  );
  const random = jest.spyOn(webcrypto, 'getRandomValues');
  const numbered = await numberPages(bytes, 'Grace');
  expect(random).not.toHaveBeenCalled();
  const [page] = (await PDF.load(numbered)).getPages();
  expect(page.extractText().text).toBe('1 / 1');
});
