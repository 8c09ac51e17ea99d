/** "Preached" is worked out from past engagements, and archiving outranks it. */
export const shownStatus = (storedStatus, timesPreached) =>
  storedStatus !== 'archived' && timesPreached > 0 ? 'preached' : storedStatus;
