import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {decodeXML} from 'entities/decode';
import {Parser} from 'saxen';
import {LIMITS} from '../../../contract/limits.js';
import {createPause} from '../../createPause.js';
import {importError, tooManyBytes} from '../../importError.js';
import {listZip, totalOf} from '../../zip/listZip.js';
import {unpackInSteps} from '../../zip/unpackEntry.js';

// Far past any real document: these bound what is held in memory at once.
const DEEPEST_NESTING = 500;
const LONGEST_TAG_OR_TEXT = 8_000_000;
const MOST_DEFINITIONS = 50_000;

const PROPERTIES = {
  title: 'title',
  subject: 'subject',
  creator: 'author',
  keywords: 'keywords',
  keyword: 'keywords',
  created: 'created',
  'creation-date': 'created',
};

/** An element's handler returns this to pass over all that is inside it. */
export const SKIP = Symbol('skip');
export const skip = () => SKIP;

const tooComplex = () => importError('too_large', 'tooComplex');
const localName = (name) => name.slice(name.indexOf(':') + 1);

/** Keeps a style or a list in `map`, and returns it. */
export function define(map, key, value) {
  if (map.set(key, value).size > MOST_DEFINITIONS) {
    throw tooComplex();
  }
  return value;
}

function createParser(elements, onText) {
  const handlers = new Map(Object.entries(elements));
  const closers = [];
  let skipped = 0;
  let readAttributes;
  let unparsed = 0;

  function attribute(wanted) {
    const all = readAttributes();
    const name = Object.keys(all).find((key) => localName(key) === wanted);
    return name && decodeXML(all[name]);
  }

  const parser = new Parser();
  parser.on('openTag', (name, attributes) => {
    unparsed = 0;
    readAttributes = attributes;
    const closer = skipped ? SKIP : handlers.get(localName(name))?.(attribute);
    skipped += closer === SKIP ? 1 : 0;
    if (closers.push(closer) > DEEPEST_NESTING) {
      throw tooComplex();
    }
  });
  parser.on('closeTag', () => {
    const closer = closers.pop();
    if (closer === SKIP) {
      skipped -= 1;
    } else if (typeof closer === 'function') {
      closer();
    }
  });
  parser.on('text', (text) => skipped || onText?.(decodeXML(text)));
  parser.on('cdata', (text) => skipped || onText?.(text));
  return {
    write(xml) {
      unparsed += xml.length;
      if (unparsed > LONGEST_TAG_OR_TEXT) {
        throw tooComplex();
      }
      parser.write(xml);
    },
    end() {
      parser.end();
      if (closers.length) {
        throw new Error('The XML ends early.');
      }
    },
  };
}

// To the user this is one document, so a fault in its ZIP is a fault in the document.
function asDocumentFault(error) {
  throw error.code === 'unreadable' ? new Error(error.message) : error;
}

/** A .docx or .odt file: a ZIP of XML parts, which are read as streams and never held whole. */
export async function openPackage(bytes) {
  const archive = {
    size: bytes.length,
    read: ({offset, length}) => bytes.subarray(offset, offset + length),
  };
  const entries = await listZip(archive).catch(asDocumentFault);
  if (totalOf(entries, 'size') > LIMITS.importUnpackedBytes) {
    throw tooManyBytes('unpackedTooLarge', LIMITS.importUnpackedBytes);
  }
  const pause = createPause();
  const find = (pattern) => entries.filter(({name}) => pattern.test(name));

  /**
   * Reads each part whose name matches. `elements` has a handler for each element of
   * interest, by its name without a prefix. A handler gets `attribute(name)`, and may
   * return SKIP, or a function to call at the element's end.
   */
  async function read(pattern, elements, onText) {
    for (const entry of find(pattern)) {
      const parser = createParser(elements, onText);
      let decoder;
      await unpackInSteps(archive, entry, (piece) => {
        decoder ??= new TextDecoder(getBOMEncoding(piece) ?? 'utf-8');
        parser.write(decoder.decode(piece, {stream: true}));
        return pause();
      }).catch(asDocumentFault);
      parser.end();
    }
  }

  function readProperties(pattern, writer) {
    let property;
    const elements = Object.entries(PROPERTIES).map(([element, name]) => [
      element,
      () => {
        property = name;
        return () => (property = null);
      },
    ]);
    return read(
      pattern,
      Object.fromEntries(elements),
      (text) => property && writer.setProperty(property, text),
    );
  }

  return {has: (pattern) => find(pattern).length > 0, read, readProperties};
}
