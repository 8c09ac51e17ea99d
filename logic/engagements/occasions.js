import {foldText} from '../search/foldText.js';
import {t} from '../wording/index.js';

/** The usual services and the church year, then the user's own from A to Z, each once. */
export function occasionChoices(ownOccasions) {
  const choices = new Map();
  const own = [...ownOccasions].sort((one, other) =>
    foldText(one) < foldText(other) ? -1 : 1,
  );
  for (const name of [...t('engagements.occasion.usual'), ...own]) {
    if (!choices.has(foldText(name))) {
      choices.set(foldText(name), name);
    }
  }
  return [...choices.values()];
}
