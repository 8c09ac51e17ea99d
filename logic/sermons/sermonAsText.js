import {mainPassage} from './mainPassage.js';

/** A sermon to send to someone: its manuscript, or else its outline. Private notes stay out. */
export function sermonAsText({
  title,
  references,
  summary,
  outline,
  manuscript,
}) {
  const heading = [title, mainPassage(references)?.label].filter(Boolean);
  return [heading.join('\n'), summary, manuscript.trim() ? manuscript : outline]
    .filter((part) => part.trim())
    .join('\n\n');
}
