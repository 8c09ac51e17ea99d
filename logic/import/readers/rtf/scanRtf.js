import {latin1fromString, latin1toString} from '@exodus/bytes/single-byte.js';
import {createPause} from '../../createPause.js';
import {decodeCodePage} from '../common/codePages.js';

// A control word and its number, a byte in hex, a control symbol, a brace, or text.
const TOKEN =
  /\\([a-zA-Z]{1,32})(-?\d{1,10})? ?|\\'([0-9a-fA-F]{2})|\\([^])|([{}])|([^\\{}\r\n]{1,4096})|[\r\n]+/y;
const TOKENS_A_STEP = 2000;
const LONGEST_TEXT = 1_000_000;
const DEEPEST_NESTING = 1000;

/**
 * Goes through an RTF file's syntax, and leaves its meaning to `onWord(group, word,
 * number)` and `onText(group, text)`. A group starts as a copy of the one around it,
 * the first as `root`. Set its `isSkipped` to pass over the rest of it, `onEnd` to hear
 * of its end, and `codePage` for its bytes. `isOptional` is true right after `\*`.
 */
export async function scanRtf(bytes, root, {onWord, onText}) {
  const source = latin1toString(bytes);
  const token = new RegExp(TOKEN);
  const pause = createPause();
  const outer = [];
  let group = {standIns: 1, onEnd: null, isOptional: false, ...root};
  // Kept until the text ends, since one letter may be several bytes.
  let waiting = '';
  // A Unicode letter is followed by stand-ins for programs that lack it.
  let unwanted = 0;

  function flush() {
    if (waiting) {
      const isAscii = !/[\x80-\xFF]/.test(waiting);
      onText(
        group,
        isAscii
          ? waiting
          : decodeCodePage(latin1fromString(waiting), group.codePage),
      );
      waiting = '';
    }
  }

  function takeBytes(text) {
    waiting += text.slice(unwanted);
    unwanted = Math.max(0, unwanted - text.length);
    if (waiting.length > LONGEST_TEXT) {
      flush();
    }
  }

  function takeWord(word, number) {
    flush();
    unwanted = 0;
    if (word === 'u') {
      onText(group, String.fromCharCode(number));
      unwanted = group.standIns;
    } else if (word === 'uc') {
      group.standIns = number;
    } else {
      onWord(group, word, number);
    }
    group.isOptional = word === '*';
  }

  function takeBrace(brace) {
    flush();
    unwanted = 0;
    if (brace === '}') {
      group.onEnd?.();
      group = outer.pop();
    } else if (outer.push(group) > DEEPEST_NESTING) {
      throw new Error('Groups nest too deeply.');
    } else {
      group = {...group};
      group.onEnd = null;
    }
  }

  function step() {
    for (let count = 0; count < TOKENS_A_STEP && outer.length; count += 1) {
      const {
        1: word,
        2: number,
        3: hex,
        4: symbol,
        5: brace,
        6: text,
      } = token.exec(source);
      if (brace) {
        takeBrace(brace);
      } else if (word === 'bin') {
        token.lastIndex += Math.max(0, Number(number ?? 0));
      } else if (group.isSkipped) {
        continue;
      } else if (text || hex) {
        takeBytes(text ?? String.fromCharCode(parseInt(hex, 16)));
      } else if (symbol && '\\{}'.includes(symbol)) {
        takeBytes(symbol);
      } else if (word || symbol) {
        takeWord(word ?? symbol, number && Number(number));
      }
    }
  }

  token.lastIndex = source.indexOf('{\\rtf') + 1;
  if (!token.lastIndex) {
    throw new Error('Not RTF.');
  }
  takeBrace('{');
  // A file that is cut short runs out of tokens with groups still open, and throws.
  while (outer.length) {
    step();
    await pause();
  }
}
