import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  findReferences,
  parseReferences,
} from '../../../logic/scripture/index.js';

/** `[kind, [[text, labels]]]` for each section of a file of cases. */
function readCases(file) {
  const [, ...sections] = readFileSync(join(__dirname, file), 'utf8').split(
    '\n## ',
  );
  return sections.map((section) => {
    const [kind, ...lines] = section.trim().split('\n');
    const cases = lines.map((line) => {
      const [text, labels] = line.split(/ => ?/);
      return [JSON.parse(`"${text.replaceAll('"', '\\"')}"`), labels];
    });
    return [kind, cases];
  });
}

const show = (references) =>
  references
    .map(({book_code, label}) => (book_code ? label : `?${label}`))
    .join(' | ');

describe.each([
  ['typed', parseReferences, 'typedCases.txt'],
  ['prose', findReferences, 'proseCases.txt'],
])('%s', (_, read, file) => {
  test.each(readCases(file))('%s', (__, cases) => {
    expect(cases.map(([text]) => [text, show(read(text))])).toEqual(cases);
  });
});
