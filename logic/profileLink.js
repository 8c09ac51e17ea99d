import {SLUG} from './contract/tables.js';
import {foldText} from './search/foldText.js';
import {t} from './wording/index.js';

const LONGEST_SLUG = 40;

export const tidySlug = (text) => text.trim().toLowerCase();

export const slugProblem = (text) =>
  new RegExp(SLUG.pattern).test(tidySlug(text)) ? null : t('profile.badSlug');

export const suggestSlug = (name) =>
  foldText(name)
    .replace(/'/g, '')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, LONGEST_SLUG)
    .replace(/^-|-$/g, '');

export const profileLink = (serverUrl, slug) => `${serverUrl}/p/${slug}`;
