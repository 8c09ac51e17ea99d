const {existsSync} = require('node:fs');
const {join} = require('node:path');

const FIREBASE_CONFIG_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase can neither build nor start without its config file, so a platform
// that lacks one does not link it. The Gradle files and the Podfile agree.
const firebase = {
  platforms: Object.fromEntries(
    Object.entries(FIREBASE_CONFIG_FILES)
      .filter(([, file]) => !existsSync(join(__dirname, file)))
      .map(([platform]) => [platform, null]),
  ),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
