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

const STATUS = {
  type: 'string',
  enum: ['draft', 'ready', 'preached', 'archived'],
};
const TRAITS = Symbol('traits');

/**
 * A table's fields, and what sync must know of it:
 * - `partOf`: `[table, field]` of the row that it is purged with.
 * - `publicFlag`: the field that shows a row to the public.
 * - `editBeatsDelete`: a delete loses to an edit that it had not seen, even an earlier one.
 * - `isListed`: the Library shows it with its sermon, so a first pull's preview has it.
 * - `exportedAs`: the name of a list of its rows in the JSON export.
 */
const synced = (fields, traits = {}) => ({
  id,
  updated_at: time,
  deleted_at: optional(time),
  ...fields,
  [TRAITS]: traits,
});

const OF_SERMON = ['sermons', 'sermon_id'];

/** A table that keeps the `texts` of another's rows when they are replaced. */
const versionsOf = (partOf, texts, exportedAs) =>
  synced(
    {
      [partOf[1]]: id,
      written_at: time,
      device_name: text(LIMITS.shortText),
      is_reviewed: flag,
      ...texts,
    },
    {partOf, keeps: Object.keys(texts), exportedAs},
  );

/** The fields of every table that syncs. Nothing else leaves a device. */
export const TABLES = {
  sermons: synced(
    {
      status: {...STATUS, default: 'draft'},
      status_before_archive: optional({
        ...STATUS,
        enum: [...STATUS.enum, null],
      }),
      is_public: flag,
      created_at: time,
      ...SERMON_TEXT_FIELDS,
    },
    {publicFlag: 'is_public'},
  ),
  // What a theme, series, occasion or church was merged into. It is sent before the themes that it explains.
  merges: synced({
    kind: {type: 'string', enum: ['theme', 'series', 'occasion', 'church']},
    old_name: filledText(LIMITS.shortText),
    old_town: text(LIMITS.shortText),
    new_name: filledText(LIMITS.shortText),
    new_town: text(LIMITS.shortText),
  }),
  themes: synced({name: filledText(LIMITS.shortText)}),
  sermon_themes: synced(
    {sermon_id: id, theme_id: id},
    {partOf: OF_SERMON, isListed: true},
  ),
  // A file that a sermon came from, so that no device imports it twice.
  imported_files: synced(
    {sermon_id: id, fingerprint: filledText(32), preaching: text(32)},
    {partOf: OF_SERMON},
  ),
  scripture_refs: synced(
    {
      sermon_id: id,
      book_code: optional({type: 'string', pattern: '^[A-Z0-9]{3}$'}),
      chapter: optional(whole(1, 150)),
      verse_start: optional(whole(1, 176)),
      verse_end: optional(whole(1, 176)),
      chapter_end: optional(whole(1, 150)),
      label: filledText(LIMITS.shortText),
      is_primary: flag,
      position: {...whole(0, 1_000_000), default: 0},
    },
    {partOf: OF_SERMON, isListed: true},
  ),
  attachments: synced(
    {
      sermon_id: id,
      kind: {type: 'string', enum: ['manuscript', 'flyer']},
      file_name: filledText(255),
      mime: filledText(255),
      size_bytes: whole(0, LIMITS.attachmentBytes),
      storage_key: STORAGE_KEY,
      created_at: time,
    },
    {partOf: OF_SERMON},
  ),
  engagements: synced(
    {
      sermon_id: optional(id),
      starts_at: time,
      utc_offset_minutes: {...whole(-1080, 1080), default: 0},
      is_time_unknown: flag,
      church: filledText(LIMITS.shortText),
      location: text(LIMITS.shortText),
      occasion: optional(text(LIMITS.shortText)),
      honorarium_minor: optional(whole(0, Number.MAX_SAFE_INTEGER)),
      currency: optional({type: 'string', pattern: '^[A-Z]{3}$'}),
      paid: flag,
      notes: text(LIMITS.notes),
    },
    {isListed: true},
  ),
  public_profiles: synced(
    {
      slug: SLUG,
      enabled: flag,
      display_name: text(LIMITS.shortText),
      bio: text(LIMITS.bio),
      role: optional(text(LIMITS.shortText)),
      photo_key: optional(STORAGE_KEY),
    },
    {publicFlag: 'enabled'},
  ),
  // One device's unsaved typing: see data/database/drafts.js. Its sermon need not exist.
  sermon_drafts: synced(
    {
      sermon_id: id,
      origin: {type: 'string', enum: ['blank', 'prefilled', 'saved']},
      title: text(LIMITS.title),
      written_at: time,
      device_id: text(LIMITS.shortText),
      device_name: text(LIMITS.shortText),
      snapshot: text(LIMITS.draft),
      patch: text(LIMITS.draft),
    },
    {editBeatsDelete: true},
  ),
  sermon_versions: {
    ...versionsOf(OF_SERMON, SERMON_TEXT_FIELDS),
    // Replaced by someone who saw it, and so free to be thinned.
    is_from_save: flag,
  },
  engagement_versions: versionsOf(
    ['engagements', 'engagement_id'],
    {
      notes: text(LIMITS.notes),
    },
    'earlier_engagement_notes',
  ),
  profile_versions: versionsOf(
    ['public_profiles', 'profile_id'],
    {
      bio: text(LIMITS.bio),
    },
    'earlier_bios',
  ),
};

export const traitsOf = (table) => TABLES[table][TRAITS];

export const tablesWhere = (test) =>
  Object.keys(TABLES).filter((table) => test(traitsOf(table)));

/** `valueOf(table)` for each table that is exported as a plain list, by the list's name. */
export const byExportedList = (valueOf) =>
  Object.fromEntries(
    tablesWhere(({exportedAs}) => exportedAs).map((table) => [
      traitsOf(table).exportedAs,
      valueOf(table),
    ]),
  );

const VERSIONS = Object.fromEntries(
  tablesWhere(({keeps}) => keeps).map((table) => {
    const {partOf, keeps} = traitsOf(table);
    return [partOf[0], {table, parentField: partOf[1], texts: keeps}];
  }),
);

/** Where a table's replaced text is kept, as `{table, parentField, texts}`, if anywhere. */
export const versionsFor = (table) => VERSIONS[table];

/** Each table's fields that a user can change: all but `id` and `updated_at`. */
export const FIELD_NAMES = Object.fromEntries(
  Object.keys(TABLES).map((table) => [
    table,
    Object.keys(TABLES[table]).slice(2),
  ]),
);

/** In a map by field, such as a row's `edits`, the key for every field that is not named. */
export const OTHER_FIELDS = '*';

export const ofField = (byField, name) =>
  byField?.[name] ?? byField?.[OTHER_FIELDS];

export const textOf = (sermon) =>
  Object.fromEntries(
    Object.keys(SERMON_TEXT_FIELDS).map((name) => [name, sermon[name]]),
  );
