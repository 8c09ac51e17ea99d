import {findText} from '../../../logic/manuscript/findText.js';
import {formatEdit} from '../../../logic/manuscript/format.js';

/** « and » stand for the selection, and | for the cursor. */
function press(shown, format) {
  const marked = shown.replace('|', '«»');
  const text = marked.replace(/[«»]/g, '');
  const selection = {start: marked.indexOf('«'), end: marked.indexOf('»') - 1};
  const edit = formatEdit(text, selection, format);
  const after = text.slice(0, edit.start) + edit.text + text.slice(edit.end);
  const {start, end} = edit.selection;
  return `${after.slice(0, start)}«${after.slice(start, end)}»${after.slice(end)}`.replace(
    '«»',
    '|',
  );
}

test.each([
  ['bold', 'by «grace» alone', 'by «**grace**» alone'],
  ['bold', 'by «grace »alone', 'by «**grace** »alone'],
  ['bold', 'by gr|ace alone', 'by **grace**| alone'],
  ['bold', 'by **«grace»** alone', 'by «grace» alone'],
  ['bold', 'by **«grace alone.»**', 'by «grace alone.»'],
  ['bold', '**by| grace** alone', 'by grace| alone'],
  ['bold', 'by | alone', 'by **|** alone'],
  ['bold', 'by **|** alone', 'by | alone'],
  ['bold', '«- one\n\n- two»', '«- **one**\n\n- **two**»'],
  ['bold', '«*one* and *two*»', '«***one* and *two***»'],
  ['italic', '|', '*|*'],
  ['italic', 'by «**grace**»', 'by «***grace***»'],
  ['italic', 'by «***grace***»', 'by «**grace**»'],
  ['italic', 'the «χάρ»ις of God’s', 'the «*χάρις*» of God’s'],
  ['italic', '神の«恵み»です', '神の«*恵み*»です'],
  ['heading', '|', '# |'],
  ['heading', '|\nGrace', '# |\nGrace'],
  ['heading', 'One\nThe th|orn\nTwo', 'One\n# The th|orn\nTwo'],
  ['heading', '## The thorn|', 'The thorn|'],
  ['quotation', '- My grace|', '> My grace|'],
  ['quotation', 'My grace|\nPaul heard', '> My grace|\n\nPaul heard'],
  ['list', '«One\n\nTwo\n»\nEnd', '«- One\n\n- Two»\n\nEnd'],
  ['list', '«- One\n- Two»', '«One\nTwo»'],
])('%s on %j gives %j', (format, before, after) => {
  expect(press(before, format)).toBe(after);
});

test('Find ignores case, accents and the kind of apostrophe, however far in', () => {
  const text = `${'Über alles. '.repeat(500)}\n\nGod’s GRÂCE, god's grace (2+2)`;
  const found = (sought) =>
    findText(text, sought).map(({start, end}) => text.slice(start, end));
  expect(found("god's  grace")).toEqual(['God’s GRÂCE', "god's grace"]);
  expect(found('(2+2')).toEqual(['(2+2']);
  expect(found('uber')).toHaveLength(500);
  expect(found(' ')).toEqual([]);
});
