import {SERMON_TEXT_FIELDS} from '../contract/tables.js';
import {withScaffold} from '../study/withScaffold.js';
import {printOf} from './draftText.js';

export const TEXT_FIELDS = Object.keys(SERMON_TEXT_FIELDS);
const ONE_LINE_FIELDS = ['title', 'series', 'occasion', 'default_location'];

const mapTextFields = (valueOf) =>
  Object.fromEntries(TEXT_FIELDS.map((name) => [name, valueOf(name)]));

/** The Editor's values for a sermon, or for any part of one. */
export const toFormValues = (sermon = {}) => ({
  ...mapTextFields((name) => sermon[name] ?? ''),
  status: sermon.status ?? 'draft',
  created_at: sermon.created_at ?? null,
  // Files are stored apart, but attaching or removing one makes a draft.
  has_files: false,
  removed_files: [],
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

/** Whether a saved sermon's text is other than that of the Editor's `values`. */
export function hasOtherText(sermon, values) {
  const [saved, typed] = [toFormValues(sermon), values].map(toStoredText);
  return changedFields(saved, typed).length > 0;
}

/** The values that a draft started from, without a second copy of the manuscript. */
export const baseToKeep = (base) => ({
  ...base,
  manuscript: printOf(base.manuscript),
});

/** The Editor's `{base, values}` for a sermon's `current` values and its draft, if any. */
export function resumeDraft(current, draft) {
  const base = {...current, ...draft?.base};
  const values = {...current, ...draft?.typed};
  if (draft && base.manuscript === printOf(current.manuscript)) {
    base.manuscript = current.manuscript;
  }
  // Study help on the sermon's own page saves its scaffold past a waiting draft.
  if (current.outline === withScaffold(base.outline)) {
    base.outline = current.outline;
    values.outline = withScaffold(values.outline);
  }
  return {base, values};
}

/** What a revision takes over from the sermon that it starts from. */
export const revisionOf = (sermon) => ({
  ...sermon,
  status: 'draft',
  created_at: null,
});
