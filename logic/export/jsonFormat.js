import {
  byExportedList,
  SERMON_TEXT_FIELDS,
  TABLES,
} from '../contract/tables.js';
import {shownStatus} from '../sermons/status.js';

// Fields are named one by one, so that a change to a table cannot change the
// format unnoticed. Renaming or removing one needs a new version.
export const FORMAT = {format: 'sermon-library', version: 1};

/** Makes a function that copies these fields of a row. */
function only(list) {
  const names = list.split(/\s+/);
  return (row) => {
    const item = {};
    for (const name of names) {
      item[name] = row[name];
    }
    return item;
  };
}

const versionHead = only('id sermon_id written_at device_name');
const sermonText = only(Object.keys(SERMON_TEXT_FIELDS).join(' '));
const reference = only(
  'id label book_code chapter verse_start chapter_end verse_end is_primary',
);
const attachment = only(
  'id kind file_name mime size_bytes storage_key created_at',
);
const profile = only('slug enabled display_name bio role photo_key updated_at');

/** Where the server gives the file to its signed-in owner. */
export const storagePath = ({storage_key}) => `/files/${storage_key}`;

export const jsonHeader = ({exportedAt, account, publicProfile}) => ({
  ...FORMAT,
  exported_at: exportedAt,
  account: only('id email display_name')(account),
  public_profile: publicProfile && profile(publicProfile),
});

/** The export's lists in their order, each with the shape of its items. */
export const JSON_LISTS = {
  sermons: (sermon) => ({
    id: sermon.id,
    created_at: sermon.created_at,
    updated_at: sermon.updated_at,
    is_public: sermon.is_public,
    status: shownStatus(sermon.status, sermon.timesPreached),
    times_preached: sermon.timesPreached,
    ...sermonText(sermon),
    themes: sermon.themes,
    references: sermon.references.map(reference),
    attachments: sermon.attachments.map((file) => ({
      ...attachment(file),
      storage_path: storagePath(file),
    })),
  }),
  engagements: only(`id sermon_id starts_at utc_offset_minutes is_time_unknown
    church location occasion honorarium_minor currency paid notes updated_at`),
  themes: only('id name'),
  earlier_versions: (version) => ({
    ...versionHead(version),
    ...sermonText(version),
  }),
  ...byExportedList((table) =>
    only(
      Object.keys(TABLES[table])
        .filter((name) => name !== 'deleted_at')
        .join(' '),
    ),
  ),
};
