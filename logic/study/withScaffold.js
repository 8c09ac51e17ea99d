import {t} from '../wording/index.js';

/** The outline as it is, with the scaffold below it. */
export function withScaffold(outline) {
  const breaks = outline.slice(-2).match(/\n*$/)[0].length;
  const gap = outline ? '\n'.repeat(2 - breaks) : '';
  return `${outline}${gap}${t('studyHelp.scaffold.text')}\n`;
}
