import fs from 'node:fs';
import {join} from 'node:path';
import {scratchFolder} from '../../jest/serverSuite.js';
import {findProjectFaults} from '../../scripts/projectFaults.js';

const libraries = [
  '@react-native-documents/viewer',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-webview',
].map((name) => join('node_modules', name));
const INFO = 'ios/SermonLibrary/Info.plist';
const XCODE = 'ios/SermonLibrary.xcodeproj/project.pbxproj';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const CHECKED = ['ios/Podfile', 'ios/SermonLibrary', XCODE, MANIFEST];

test.each(['android', 'ios'])('the %s project has no fault', (folder) => {
  expect(findProjectFaults(folder, {folder, libraries})).toEqual([]);
});

test.each([
  [INFO, 'UIApplicationSceneManifest', 'Other', 'cannot launch on iOS 27'],
  [XCODE, 'SceneDelegate.swift in Sources */,', '', 'screen stays blank'],
  [XCODE, 'TARGET = 15.1', 'TARGET = 13.4', 'deployment target 13.4'],
  ['ios/Podfile', 'resource_bundle_targets', 'others', 'resource bundles'],
  [INFO, 'NSCameraUsageDescription', 'Other', 'react-native-image-picker'],
  [INFO, 'com.transistorsoft.fetch', 'other', 'background fetch'],
  [MANIFEST, /<provider[^>]+>/, '', 'both claim ${applicationId}.fileprovider'],
  [MANIFEST, /<uses-perm.+WRITE_EXT.+/, '', 'WRITE_EXTERNAL_STORAGE'],
])('%s without %s is refused', (file, right, wrong, fault) => {
  const root = scratchFolder();
  CHECKED.forEach((path) =>
    fs.cpSync(path, join(root, path), {recursive: true}),
  );
  fs.writeFileSync(
    join(root, file),
    fs.readFileSync(file, 'utf8').replace(right, wrong),
  );
  const [platform] = file.split('/');

  expect(
    findProjectFaults(platform, {folder: join(root, platform), libraries}),
  ).toEqual([expect.stringContaining(fault)]);
});
