import {FIELD_NAMES} from './tables.js';

const names = (list) => ['deleted_at', ...list.split(/\s+/)];
const SERMON_TEXT = `title summary series occasion default_location outline
  notes manuscript`;

/**
 * FIELD_NAMES as first released. A server that does not name its fields has
 * these, so this list never changes.
 */
const FIRST_FIELDS = {
  sermons: names(`status is_public created_at ${SERMON_TEXT}`),
  themes: names('name'),
  sermon_themes: names('sermon_id theme_id'),
  scripture_refs: names(`sermon_id book_code chapter verse_start verse_end
    chapter_end label is_primary position`),
  attachments: names(
    'sermon_id kind file_name mime size_bytes storage_key created_at',
  ),
  engagements: names(`sermon_id starts_at utc_offset_minutes church location
    occasion honorarium_minor currency paid notes`),
  public_profiles: names('slug enabled display_name bio role photo_key'),
  sermon_versions: names(
    `sermon_id written_at device_name is_reviewed ${SERMON_TEXT}`,
  ),
};

export const isAddedField = (table, name) =>
  Boolean(FIRST_FIELDS[table]) && !FIRST_FIELDS[table].includes(name);

/** The fields that a device's server can store. One that has never answered is taken to be as new as the app. */
export const serverFieldsOf = ({epoch, serverFields}) =>
  serverFields ?? (epoch ? FIRST_FIELDS : FIELD_NAMES);
