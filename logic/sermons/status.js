/** Whether an engagement counts as preached at the ISO time `now`. data/database/preached.js has this for SQL. */
export const hasBegunBy = (now, {starts_at}) => starts_at <= now;

/** "Preached" is worked out from past engagements, and archiving outranks it. */
export const shownStatus = (storedStatus, timesPreached) =>
  storedStatus !== 'archived' && timesPreached > 0 ? 'preached' : storedStatus;
