import BackgroundFetch from 'react-native-background-fetch';
import {reportError} from './crashReports.js';

const SCHEDULE = {
  minimumFetchInterval: 15,
  // The rest applies to Android only.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

// The system gives an app fewer turns once it fails to say that one has ended.
async function takeTurn(task, taskId) {
  try {
    await task();
  } catch (error) {
    reportError(error, 'background sync');
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Runs `task` now and then while the app is in the background. Returns a stop. */
export function scheduleBackgroundSync(task) {
  // iOS rejects when Background App Refresh is off, which is the user's choice.
  BackgroundFetch.configure(
    SCHEDULE,
    (taskId) => takeTurn(task, taskId),
    (taskId) => BackgroundFetch.finish(taskId),
  ).catch(() => {});
  return () => {
    BackgroundFetch.stop().catch(() => {});
  };
}

/** Android runs `task`, with no screen, after the app was closed. Call it from index.js. */
export function registerHeadlessSync(task) {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : takeTurn(task, taskId),
  );
}
