// A theme, a series, an occasion and a church are each a name: `{name, town}`,
// where only a church has a town.
import {derivedId, themeKey} from '../contract/ids.js';
import {textProblem} from '../contract/textRules.js';
import {placeName} from '../engagements/churches.js';
import {churchKey} from '../engagements/sameChurch.js';
import {facetKey} from '../search/foldText.js';
import {THEME_SEPARATOR} from '../sermons/themeList.js';
import {t} from '../wording/index.js';

export const asPlace = ({name, town = ''}) => ({church: name, location: town});

/** "Grace", or "St Mary's, Leeds". */
export const nameLabel = (named) => placeName(asPlace(named));

/** Equal for the spellings that the app already takes for one name. */
export function nameKey(kind, named) {
  if (kind === 'church') {
    return churchKey(asPlace(named));
  }
  return kind === 'theme' ? themeKey(named.name) : facetKey(named.name);
}

/** The id of the row that says what this name was merged into. */
export const mergeId = (kind, named) =>
  derivedId('merge', kind, nameKey(kind, named));

/** The one of `names`, other than `except`, that `typed` would join. */
export const findNamesake = (kind, names, typed, except) =>
  names.find(
    (named) =>
      named !== except && nameKey(kind, named) === nameKey(kind, typed),
  );

export function searchNames(names, typed) {
  const wanted = facetKey(typed);
  return names.filter((named) => facetKey(nameLabel(named)).includes(wanted));
}

/** Why `name` cannot be a name of this kind, or null if it can. */
export const nameProblem = (kind, name) =>
  kind === 'theme' && THEME_SEPARATOR.test(name)
    ? t('tidy.oneTheme')
    : textProblem('merges', 'new_name', name.trim());
