// A closing page does not wait for SQLite's worker. localStorage writes at once,
// so it holds a draft's last keystrokes until SQLite has them.
const keyOf = (ownerId, id = '') => `draft.${ownerId}.${id}`;

function stashedKeys(ownerId, id) {
  try {
    return Object.keys(localStorage).filter((key) =>
      key.startsWith(keyOf(ownerId, id)),
    );
  } catch {
    // The browser forbids this storage, so nothing was stashed.
    return [];
  }
}

/** Calls `listener` when the page may be about to close. If it returns false, the browser asks first. */
export function watchLeaving(listener) {
  const watching = new AbortController();
  const options = {signal: watching.signal};
  window.addEventListener(
    'beforeunload',
    (event) => listener() || event.preventDefault(),
    options,
  );
  window.addEventListener('pagehide', listener, options);
  document.addEventListener('visibilitychange', listener, options);
  return () => watching.abort();
}

/** Returns whether there was room. */
export function stashDraft(ownerId, draft) {
  try {
    localStorage.setItem(keyOf(ownerId, draft.id), JSON.stringify(draft));
    return true;
  } catch {
    return false;
  }
}

export const readStashedDrafts = (ownerId) =>
  stashedKeys(ownerId).map((key) => JSON.parse(localStorage.getItem(key)));

/** Erases one stashed draft, or without `id` all of the account's. */
export function clearStashedDrafts(ownerId, id) {
  stashedKeys(ownerId, id).forEach((key) => localStorage.removeItem(key));
}
