import {withoutText} from './withoutText.js';

/** Crashlytics has no browser version. */
export function startCrashReports() {}

export function reportError(error, where) {
  console.warn(withoutText(error, where));
}
