const MEGABYTE = 1024 * 1024;

/** Text limits count characters (code points); size limits count bytes. */
export const LIMITS = {
  title: 200,
  summary: 1000,
  bio: 1000,
  manuscript: 500_000,
  outline: 100_000,
  notes: 100_000,
  // All of a draft's fields together, as JSON.
  draft: 2_000_000,
  shortText: 200,
  queryLength: 500,
  email: 254,
  passwordMin: 8,
  passwordMax: 1024,
  referencesPerSermon: 2000,
  themesPerSermon: 100,
  attachmentsPerSermon: 20,
  attachmentBytes: 25 * MEGABYTE,
  importFileBytes: 25 * MEGABYTE,
  importUnpackedBytes: 100 * MEGABYTE,
  importZipBytes: 200 * MEGABYTE,
  importFiles: 5000,
  logRows: 50_000,
  daysBeforePurge: 30,
};

export const megabytes = (bytes) => bytes / MEGABYTE;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export const countCharacters = (text) =>
  text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);

export const isLongerThan = (text, limit) =>
  text.length > limit && countCharacters(text) > limit;
