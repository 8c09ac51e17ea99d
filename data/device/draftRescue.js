import {AppState} from 'react-native';

// A phone lets the app finish a write after it leaves the screen, so unlike a
// browser it needs no second place to keep a draft.

/** Calls `listener` when the app may be about to stop. Returns how to stop watching. */
export function watchLeaving(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') {
      listener();
    }
  });
  return () => subscription?.remove();
}

export const stashDraft = () => true;
export const readStashedDrafts = () => [];
export function clearStashedDrafts() {}
