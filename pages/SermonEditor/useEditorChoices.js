import {listChurches} from '../../data/database/churches.js';
import {listOccasions} from '../../data/database/engagements.js';
import {listUsedValues} from '../../data/database/sermons.js';
import {listThemeNames} from '../../data/database/themes.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';

const NONE = {themes: [], series: [], locations: [], occasions: []};

async function readChoices(db) {
  const locations = [
    ...(await listUsedValues(db, 'default_location')),
    ...(await listChurches(db)).map(({location}) => location),
  ];
  return {
    themes: await listThemeNames(db),
    series: await listUsedValues(db, 'series'),
    locations: [...new Set(locations)].filter(Boolean),
    occasions: await listOccasions(db),
  };
}

/** What the library already uses, for the form's suggestions. */
export const useEditorChoices = () =>
  useLibraryQuery({
    key: ['editorChoices'],
    // Each pause in typing commits a draft.
    once: true,
    read: (db) => db.read(readChoices),
  }).data ?? NONE;
