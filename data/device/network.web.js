const EVENTS = ['online', 'offline'];

export function watchConnection(serverUrl, listener) {
  const report = () => listener(navigator.onLine);
  EVENTS.forEach((event) => window.addEventListener(event, report));
  report();
  return () =>
    EVENTS.forEach((event) => window.removeEventListener(event, report));
}
