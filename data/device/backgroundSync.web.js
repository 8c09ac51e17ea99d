import {reportError} from './crashReports.js';

const INTERVAL_MS = 15 * 60_000;

export function scheduleBackgroundSync(task) {
  const timer = setInterval(async () => {
    try {
      await task();
    } catch (error) {
      reportError(error, 'background sync');
    }
  }, INTERVAL_MS);
  return () => clearInterval(timer);
}

/** A closed tab runs nothing. */
export function registerHeadlessSync() {}
