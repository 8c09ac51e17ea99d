import {facetKey} from '../../../logic/search/foldText.js';
import {listChurches} from '../churches.js';
import {listOccasions} from '../engagements.js';

const NAMES_IN_USE = `
  SELECT 'theme' AS kind, name FROM themes theme WHERE deleted_at IS NULL AND EXISTS
    (SELECT 1 FROM sermon_themes link JOIN sermons s ON s.id = link.sermon_id
     WHERE link.theme_id = theme.id AND link.deleted_at IS NULL AND s.deleted_at IS NULL)
  UNION SELECT 'series', series FROM sermons WHERE series IS NOT NULL AND deleted_at IS NULL
  UNION SELECT 'location', default_location FROM sermons WHERE deleted_at IS NULL
  UNION SELECT 'location', location FROM engagements WHERE deleted_at IS NULL`;

function sortedOnce(names) {
  const byKey = new Map(names.map((name) => [facetKey(name ?? ''), name]));
  byKey.delete('');
  return [...byKey.keys()].sort().map((key) => byKey.get(key));
}

/** What there is to filter by: lists of names by kind, and `churches`. */
export const listFilterChoices = (db) =>
  db.read(async (reader) => {
    const rows = await reader.all(NAMES_IN_USE);
    const namesOf = (wanted) =>
      sortedOnce(
        rows.filter(({kind}) => kind === wanted).map(({name}) => name),
      );
    return {
      theme: namesOf('theme'),
      series: namesOf('series'),
      location: namesOf('location'),
      occasion: sortedOnce(await listOccasions(reader)),
      churches: await listChurches(reader),
    };
  });
