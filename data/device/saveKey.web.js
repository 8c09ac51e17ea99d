/** Calls `listener` for Ctrl+S or Cmd+S, in place of the browser's Save. Returns how to stop watching. */
export function watchSaveKey(listener) {
  function onKey(event) {
    const {ctrlKey, metaKey, altKey, key, code} = event;
    // On a Greek or Russian keyboard the key has another letter.
    const isS = /^[a-z]$/i.test(key) ? /s/i.test(key) : code === 'KeyS';
    if ((ctrlKey || metaKey) && !altKey && isS) {
      event.preventDefault();
      if (!event.repeat) {
        listener();
      }
    }
  }
  // An input keeps its keys from bubbling, so they are heard on the way down.
  window.addEventListener('keydown', onKey, true);
  return () => window.removeEventListener('keydown', onKey, true);
}
