import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {PDF} from '@libpdf/core';
import {screen, waitFor} from '@testing-library/react-native';
import * as converter from 'react-native-html-to-pdf';
import {press, signUp, withRealServer} from '../../jest/app.js';
import {openSermon} from '../../jest/sermons.js';
import {readSermonFile} from '../../logic/import/index.js';
import {parseReferences} from '../../logic/scripture/index.js';

withRealServer();

const GRACE = {
  title: 'Grace: 1/2',
  outline: 'The thorn',
  notes: 'Ask first',
  manuscript: `# Three times\n\n${'Paul **asked**. '.repeat(60)}\n\nAmen`,
  references: parseReferences('2 Cor 12:9'),
};

let phone;
beforeEach(async () => {
  ({phone} = await signUp());
  phone.setOnline(false);
  await openSermon(GRACE);
});

async function sharedFile() {
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  const [{name}] = phone.shared[0].files;
  const bytes = readFileSync(join(phone.folder, 'caches/exports', name));
  return {name, bytes: new Uint8Array(bytes)};
}

test('a phone prints through a PDF with numbered pages, and remembers the type size', async () => {
  await press('Print');
  await press('Outline', 'radio');
  await press('20 pt', 'radio');
  await press('Print the pages');
  const {name, bytes} = await sharedFile();
  expect(name).toBe('Grace 1 2.pdf');
  expect(phone.convertedHtml).toMatch(/20pt.*2 Corinthians 12:9.*The thorn/s);
  expect(phone.convertedHtml).not.toMatch(/Ask first|Three times/);
  const pages = (await PDF.load(bytes)).getPages();
  expect(pages.map((page) => page.extractText().text)).toEqual([
    '1 / 2',
    '2 / 2',
  ]);
  expect(existsSync(join(phone.folder, 'converted.pdf'))).toBe(false);

  await press('Back');
  await press(/^Grace/);
  await press('Print');
  expect(screen.getByRole('radio', {name: '20 pt'})).toBeChecked();
});

test('a print that fails says why', async () => {
  jest
    .spyOn(converter, 'generatePDF')
    .mockRejectedValueOnce(new Error('PDF conversion timed out'));
  await press('Print');
  await press('Print the pages');
  expect(
    await screen.findByText(/could not be made: PDF conversion timed out/),
  ).toBeOnTheScreen();
});

test('the shared Word file holds the whole manuscript, of which the page shows the start', async () => {
  expect(screen.getByText(/^Paul asked.*…$/)).toBeOnTheScreen();
  expect(screen.queryByText('Amen')).not.toBeOnTheScreen();
  await press('Show the whole manuscript');
  expect(screen.getByText('Amen')).toBeOnTheScreen();

  await press('Share');
  await press('Share as a Word file');
  const file = await sharedFile();
  expect(file.name).toBe('Grace 1 2.docx');
  expect((await readSermonFile(file)).manuscript).toBe(
    GRACE.manuscript.replace(' \n', '\n'),
  );
});
