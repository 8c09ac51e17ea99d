/* global globalThis */
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// The PDF library uses these as it loads, and Hermes lacks them. It asks the
// registry only to tidy a cache of names.
globalThis.TextDecoder ??= TextDecoder;
globalThis.FinalizationRegistry ??= class {
  register() {}
};
