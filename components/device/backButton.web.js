import {useEffect} from 'react';

const handlers = new Set();

/** Gives the browser's Back to `onBack`, while there is one and the navigator has a screen to go back to. */
export function useBackButton(onBack) {
  useEffect(() => {
    if (onBack) {
      handlers.add(onBack);
    }
    return () => handlers.delete(onBack);
  }, [onBack]);
}

/** Calls the newest handler, and returns whether there was one. */
export function answerBack() {
  const onBack = [...handlers].at(-1);
  onBack?.();
  return Boolean(onBack);
}
