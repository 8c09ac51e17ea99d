import {mainPassage} from './mainPassage.js';

/** A sermon's `source` text to send to someone. Private notes stay out. */
export function sermonAsText(sermon, source) {
  const {title, references, summary} = sermon;
  const heading = [title, mainPassage(references)?.label].filter(Boolean);
  return [heading.join('\n'), summary, sermon[source]]
    .filter((part) => part.trim())
    .join('\n\n');
}
