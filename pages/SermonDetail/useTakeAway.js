import {useState} from 'react';
import {keepTypeSize} from '../../data/database/printing.js';
import {readPaperSize} from '../../data/device/locale.js';
import {printPage} from '../../data/device/print.js';
import {shareText} from '../../data/device/share.js';
import {shareFile} from '../../data/device/shareFile.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {printedPage} from '../../logic/paper/printedPage.js';
import {sermonAsText} from '../../logic/sermons/sermonAsText.js';
import {sourcesOf} from '../../logic/sermons/sources.js';
import {usePrintCommand} from '../common/usePrintCommand.js';

// Android hands a message to another app through a buffer of 1 MB, and fails past it.
const LONGEST_MESSAGE = 100_000;
const WORD = {
  extension: 'docx',
  mime: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

function shareAsText(sermon, source) {
  const {title} = sermon;
  const text = sermonAsText(sermon, source);
  return text.length <= LONGEST_MESSAGE
    ? shareText({title, text})
    : shareFile({title, extension: 'txt', mime: 'text/plain'}, text);
}

async function shareAsWord(sermon, source) {
  const {wordFile} = await import('../../logic/paper/wordFile.js');
  const bytes = await wordFile(sermon, {source, paper: readPaperSize()});
  await shareFile({title: sermon.title, ...WORD}, bytes);
}

/** Printing and sharing: which popup is open, what is chosen in it, and its actions. */
export function useTakeAway({sermon, typeSize}) {
  const {db} = useLibrary();
  const [popup, setPopup] = useState(null);
  const [chosen, setSource] = useState(null);
  const [size, setSize] = useState(typeSize);
  const [work, setWork] = useState({});
  const sources = sourcesOf(sermon);
  const source = sources.includes(chosen) ? chosen : sources[0];
  usePrintCommand(sermon, source ?? 'manuscript', size);

  function show(name) {
    setPopup(name);
    setWork({});
  }

  // Not a mutation, which starts later: a browser shares only during the tap.
  const action = (name, run) => () => {
    setWork({busyWith: name});
    run(sermon, source ?? 'manuscript').then(
      () => show(null),
      (error) => setWork({problem: error.message}),
    );
  };

  return {
    ...work,
    popup,
    show,
    sources,
    source,
    setSource,
    size,
    setSize(points) {
      setSize(points);
      // A size that cannot be remembered can still be printed.
      keepTypeSize(db, points).catch(() => {});
    },
    print: action('print', () =>
      printPage(printedPage(sermon, {source, size}), sermon.title),
    ),
    shareAsText: action('text', shareAsText),
    shareAsWord: action('word', shareAsWord),
  };
}
