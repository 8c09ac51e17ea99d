import {useEffect} from 'react';

export function useScreenAwake() {
  useEffect(() => {
    let lock;
    const release = () => lock?.then((held) => held?.release());
    // The browser drops the lock whenever the tab is hidden, and may refuse one.
    function request() {
      release();
      lock = navigator.wakeLock?.request('screen').catch(() => null);
    }
    request();
    document.addEventListener('visibilitychange', request);
    return () => {
      document.removeEventListener('visibilitychange', request);
      release();
    };
  }, []);
}
