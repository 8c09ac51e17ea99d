// The native projects repeat facts that belong to a library. These fail when an upgrade changes one.
import fs from 'node:fs';

const read = (path) => fs.readFileSync(path, 'utf8');
const readPackage = (name) =>
  JSON.parse(read(`node_modules/${name}/package.json`));

afterEach(() => jest.restoreAllMocks());

test.each([
  [[], {android: null, ios: null}],
  [['google-services.json'], {ios: null}],
  [['google-services.json', 'GoogleService-Info.plist'], {}],
])(
  'with the config files %j, Firebase is unlinked on %j',
  (files, platforms) => {
    jest.resetModules();
    jest
      .spyOn(fs, 'existsSync')
      .mockImplementation((path) => files.some((file) => path.endsWith(file)));
    expect(require('../react-native.config.cjs').dependencies).toEqual({
      '@react-native-firebase/app': {platforms},
      '@react-native-firebase/crashlytics': {platforms},
    });
  },
);

test("Gradle's Firebase plugins are the versions that the library names", () => {
  const {android} = readPackage('@react-native-firebase/app').sdkVersions;
  const gradle = read('android/build.gradle');
  expect(gradle).toContain(
    `google-services:${android.gmsGoogleServicesGradle}"`,
  );
  expect(gradle).toContain(
    `crashlytics-gradle:${android.firebaseCrashlyticsGradle}"`,
  );
});

test("Crashlytics' native module has the name that crashReports.js looks for", () => {
  const [, name] = /TurboModuleRegistry\.get\(('\w+')\)/.exec(
    read('data/device/crashReports.js'),
  );
  expect(
    read('node_modules/@react-native-firebase/crashlytics/lib/index.ts'),
  ).toContain(`nativeModuleName = ${name}`);
});

test("the Podfile's correction was written for this react-native-fs", () => {
  expect(readPackage('react-native-fs').version).toBe('2.20.0');
});

test('Info.plist lists the icon font', () => {
  const [font] = fs.readdirSync(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  );
  expect(read('ios/SermonLibrary/Info.plist')).toContain(
    `<string>${font}</string>`,
  );
});
