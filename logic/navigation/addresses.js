import {bookByCode} from '../scripture/index.js';
import {HOME} from './trail.js';

const readId = (text) => /^[\da-f-]{36}$/.test(text) && text;

// Only these params stand in an address, so that it never holds a user's words.
const PARAMS = {
  sermonId: readId,
  copyOf: readId,
  draftId: readId,
  engagementId: readId,
  bookCode: (text) => bookByCode(text)?.code,
  chapter: (text) => /^[1-9]\d{0,2}$/.test(text) && Number(text),
  mainOnly: (text) => text === 'true',
};

// Without these params, a page's address opens its tab.
const NEEDED = {
  SermonDetail: ['sermonId'],
  SermonVersions: ['sermonId'],
  Pulpit: ['sermonId'],
  ScriptureBook: ['bookCode'],
  ScriptureChapter: ['bookCode', 'chapter'],
  SermonList: ['filters'],
  ChurchHistory: ['church'],
  ProfilePreview: ['url'],
};

const slugOf = (name) => name.replace(/\B[A-Z]/g, '-$&').toLowerCase();
const named = (names, slug) => names.find((name) => slugOf(name) === slug);

/** Such as "/app/scripture/scripture-book?bookCode=ROM". */
export function addressOf({tab, name, params = {}}) {
  if (name === HOME.name) {
    return '/';
  }
  const path = [...new Set([tab ?? name, name])].map(slugOf).join('/');
  const query = new URLSearchParams(
    Object.entries(params).filter(([key, value]) => key in PARAMS && value),
  ).toString();
  return `/app/${path}${query && `?${query}`}`;
}

/** The trail that an address opens, given the names of the `tabs` and the other `pages`. */
export function trailAt({pathname, search}, {tabs, inTabs, overTabs}) {
  const [, , first, second] = pathname.split('/');
  const tab = named(tabs, first);
  const name = tab
    ? named(inTabs, second)
    : named([...overTabs, ...inTabs], first);
  const query = new URLSearchParams(search);
  const params = Object.fromEntries(
    Object.entries(PARAMS)
      .map(([key, read]) => [key, read(query.get(key) ?? '')])
      .filter(([, value]) => value),
  );
  const opens = name && (NEEDED[name] ?? []).every((key) => key in params);
  return [
    HOME,
    ...(tab && tab !== HOME.tab ? [{tab, name: tab}] : []),
    ...(opens ? [{tab, name, params}] : []),
  ];
}
