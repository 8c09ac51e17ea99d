import {noonOn} from '../engagements/localTime.js';

/** The answer that leaves dates of uncertain order out. */
export const NO_DATE_ORDER = 'none';

export const settledDate = (date, unclearDate, dateOrders) =>
  date ?? unclearDate?.readings[dateOrders?.[unclearDate.pattern]] ?? null;

/** A proposed sermon under the library's own field names, as the Editor and addSermons take it. */
export const sermonFields = (proposal) => ({
  title: proposal.title,
  summary: proposal.summary,
  manuscript: proposal.manuscript,
  notes: proposal.notes,
  themes: proposal.themes,
  references: proposal.references,
  series: proposal.series,
  occasion: proposal.occasion,
  default_location: proposal.location,
  ...(proposal.date && {created_at: noonOn(proposal.date).starts_at}),
});
