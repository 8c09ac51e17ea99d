export const SOURCES = ['manuscript', 'outline'];

/** The texts that a sermon has to preach from, print or share, the fuller first. */
export const sourcesOf = (sermon) =>
  SOURCES.filter((name) => /\S/.test(sermon[name]));
