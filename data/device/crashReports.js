import {TurboModuleRegistry} from 'react-native';
import {withoutText} from './withoutText.js';

let record = null;

/** Does nothing in a build that was made without Firebase's config files. */
export function startCrashReports() {
  if (record || !TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return;
  }
  try {
    // Firebase throws as it loads unless it is linked, so it cannot be imported.
    const firebase = require('@react-native-firebase/crashlytics');
    const crashlytics = firebase.getCrashlytics();
    record = (error) => firebase.recordError(crashlytics, error);
    if (crashlytics.isCrashlyticsCollectionEnabled) {
      // Crashlytics has just set a handler that would send each message whole.
      const sendCrash = global.ErrorUtils.getGlobalHandler();
      global.ErrorUtils.setGlobalHandler((error, isFatal) =>
        sendCrash(withoutText(error, 'uncaught'), isFatal),
      );
    }
  } catch {
    // A faulty Firebase setup must not keep anyone from their sermons.
  }
}

/** Records a non-fatal error. `where` is a fixed label, such as 'sync'. */
export function reportError(error, where) {
  try {
    record?.(withoutText(error, where));
  } catch {
    // There is nowhere left to report this.
  }
}
