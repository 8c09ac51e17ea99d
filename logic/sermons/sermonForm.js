import {SERMON_TEXT_FIELDS} from '../contract/tables.js';

export const TEXT_FIELDS = Object.keys(SERMON_TEXT_FIELDS);
const ONE_LINE_FIELDS = ['title', 'series', 'occasion', 'default_location'];

const mapTextFields = (valueOf) =>
  Object.fromEntries(TEXT_FIELDS.map((name) => [name, valueOf(name)]));

/** The Editor's values for a sermon, or for any part of one. */
export const toFormValues = (sermon = {}) => ({
  ...mapTextFields((name) => sermon[name] ?? ''),
  status: sermon.status ?? 'draft',
  created_at: sermon.created_at ?? null,
  // Files are stored apart, but attaching one makes a new sermon a draft.
  has_files: false,
  themes: {names: sermon.themes ?? [], text: ''},
  scripture: {references: sermon.references ?? [], text: ''},
});

/** The text fields of the Editor's values, as they are stored. */
export const toStoredText = (values) =>
  mapTextFields((name) =>
    ONE_LINE_FIELDS.includes(name) ? values[name].trim() || null : values[name],
  );

const isSameValue = (one, other) =>
  one === other ||
  (typeof one === 'object' && JSON.stringify(one) === JSON.stringify(other));

export const changedFields = (values, base) =>
  Object.keys(base).filter((name) => !isSameValue(values[name], base[name]));

/** What a revision takes over from the sermon that it starts from. */
export const revisionOf = (sermon) => ({
  ...sermon,
  status: 'draft',
  created_at: null,
});
