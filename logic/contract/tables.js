import {LIMITS} from './limits.js';

// Each field is a JSON Schema. One without a default is required.
const id = {type: 'string', pattern: '^[A-Za-z0-9-]{1,64}$'};
const time = {
  type: 'string',
  pattern: '^\\d{4}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:\\d\\d\\.\\d{3}Z$',
};
const flag = {type: 'boolean', default: false};
const text = (maxLength) => ({type: 'string', maxLength, default: ''});
const filledText = (maxLength) => ({type: 'string', maxLength, pattern: '\\S'});
const whole = (minimum, maximum) => ({type: 'integer', minimum, maximum});
const optional = (field) => ({
  ...field,
  type: [field.type, 'null'],
  default: null,
});

export const STORAGE_KEY = {
  type: 'string',
  pattern: '^[A-Za-z0-9][A-Za-z0-9._-]{0,99}$',
};
export const SLUG = {type: 'string', pattern: '^[a-z0-9-]{3,40}$'};

/** What a preacher writes, and so what an earlier version keeps. */
export const SERMON_TEXT_FIELDS = {
  title: filledText(LIMITS.title),
  summary: text(LIMITS.summary),
  series: optional(text(LIMITS.shortText)),
  occasion: optional(text(LIMITS.shortText)),
  default_location: optional(text(LIMITS.shortText)),
  outline: text(LIMITS.outline),
  notes: text(LIMITS.notes),
  manuscript: text(LIMITS.manuscript),
};

/** The sermon's fields that can grow long. Search numbers texts by their place here. */
export const LONG_FIELDS = ['manuscript', 'outline', 'notes'];

const synced = (fields) => ({
  id,
  updated_at: time,
  deleted_at: optional(time),
  ...fields,
});

/** The fields of every table that syncs. Nothing else leaves a device. */
export const TABLES = {
  sermons: synced({
    status: {
      type: 'string',
      enum: ['draft', 'ready', 'preached', 'archived'],
      default: 'draft',
    },
    is_public: flag,
    created_at: time,
    ...SERMON_TEXT_FIELDS,
  }),
  themes: synced({name: filledText(LIMITS.shortText)}),
  sermon_themes: synced({sermon_id: id, theme_id: id}),
  scripture_refs: synced({
    sermon_id: id,
    book_code: optional({type: 'string', pattern: '^[A-Z0-9]{3}$'}),
    chapter: optional(whole(1, 150)),
    verse_start: optional(whole(1, 176)),
    verse_end: optional(whole(1, 176)),
    chapter_end: optional(whole(1, 150)),
    label: filledText(LIMITS.shortText),
    is_primary: flag,
    position: {...whole(0, 1_000_000), default: 0},
  }),
  attachments: synced({
    sermon_id: id,
    kind: {type: 'string', enum: ['manuscript', 'flyer']},
    file_name: filledText(255),
    mime: filledText(255),
    size_bytes: whole(0, LIMITS.attachmentBytes),
    storage_key: STORAGE_KEY,
    created_at: time,
  }),
  engagements: synced({
    sermon_id: optional(id),
    starts_at: time,
    utc_offset_minutes: {...whole(-1080, 1080), default: 0},
    church: filledText(LIMITS.shortText),
    location: text(LIMITS.shortText),
    occasion: optional(text(LIMITS.shortText)),
    honorarium_minor: optional(whole(0, Number.MAX_SAFE_INTEGER)),
    currency: optional({type: 'string', pattern: '^[A-Z]{3}$'}),
    paid: flag,
    notes: text(LIMITS.notes),
  }),
  public_profiles: synced({
    slug: SLUG,
    enabled: flag,
    display_name: text(LIMITS.shortText),
    bio: text(LIMITS.bio),
    role: optional(text(LIMITS.shortText)),
    photo_key: optional(STORAGE_KEY),
  }),
  sermon_versions: synced({
    sermon_id: id,
    written_at: time,
    device_name: text(LIMITS.shortText),
    is_reviewed: flag,
    ...SERMON_TEXT_FIELDS,
  }),
};

/** The field that shows a row to the public, in the tables that have one. */
export const PUBLIC_FLAG = {sermons: 'is_public', public_profiles: 'enabled'};

/** Tables whose rows are purged with their sermon. Engagements outlive it. */
export const SERMON_PARTS = [
  'sermon_themes',
  'scripture_refs',
  'attachments',
  'sermon_versions',
];

export const textOf = (sermon) =>
  Object.fromEntries(
    Object.keys(SERMON_TEXT_FIELDS).map((name) => [name, sermon[name]]),
  );
