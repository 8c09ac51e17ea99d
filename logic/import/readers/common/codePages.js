import {normalizeEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import memoize from 'lodash.memoize';

const NAMES = {
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
  1200: 'utf-16le',
  10000: 'macintosh',
  65001: 'utf-8',
};

const decoderFor = memoize(
  (page) =>
    new TextDecoder(
      NAMES[page] ?? normalizeEncoding(`windows-${page}`) ?? 'windows-1252',
    ),
);

/** Text in one of Windows's numbered code pages. */
export const decodeCodePage = (bytes, page) => decoderFor(page).decode(bytes);
