// What would stop a native build, a launch or a store upload, and shows in the files.
import fs from 'node:fs';
import {basename, join} from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';

// Xcode 27 makes anything lower an error.
const LOWEST_IOS = 15;
// Apple asks for the reason if linked code has the call, even one that never runs.
const CALLS_THAT_NEED_A_REASON = {
  NSCameraUsageDescription: /AVCaptureDevice.requestAccess/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary.requestAuthorization/,
  NSPhotoLibraryAddUsageDescription: /PHAssetChangeRequest|WriteToSavedPhotos/,
  NSLocationWhenInUseUsageDescription: /request(WhenInUse|Always)Authorization/,
};
// Android grants these at install, and the store asks nothing about them.
const HARMLESS_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
].map((name) => `android.permission.${name}`);

const read = (...path) => fs.readFileSync(join(...path), 'utf8');
const readIfThere = (...path) =>
  fs.existsSync(join(...path)) ? read(...path) : '';
const filesIn = (folder, pattern) =>
  fs
    .readdirSync(folder, {recursive: true})
    .filter((file) => pattern.test(file) && !file.includes('node_modules'))
    .map((file) => join(folder, file));

function* sceneFaults({folder, info, xcode}) {
  const [scene] =
    info.UIApplicationSceneManifest?.UISceneConfigurations
      ?.UIWindowSceneSessionRoleApplication ?? [];
  const name = scene?.UISceneDelegateClassName?.split('.').at(-1);
  const declaration = new RegExp(`class ${name}\\b.*UIWindowSceneDelegate`);
  const isCompiled = (file) =>
    xcode.includes(`${basename(file)} in Sources */,`) &&
    declaration.test(read(file));
  if (!name) {
    yield 'Info.plist names no scene delegate, so the app cannot launch on iOS 27.';
  } else if (
    !filesIn(join(folder, 'SermonLibrary'), /\.swift$/).some(isCompiled)
  ) {
    yield `No compiled file declares the scene delegate ${name}, so the screen stays blank.`;
  }
}

function* deploymentFaults({folder, xcode}) {
  for (const [, version] of xcode.matchAll(
    /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g,
  )) {
    if (parseFloat(version) < LOWEST_IOS) {
      yield `Xcode 27 refuses the deployment target ${version}.`;
    }
  }
  if (
    !/resource_bundle_targets[^]*DEPLOYMENT_TARGET/.test(
      read(folder, 'Podfile'),
    )
  ) {
    yield "The Podfile does not raise the deployment target of the pods' resource bundles.";
  }
}

function* reasonFaults({info, libraries}) {
  for (const library of libraries) {
    const code = filesIn(library, /\.(mm?|swift)$/).map((file) => read(file));
    for (const [key, call] of Object.entries(CALLS_THAT_NEED_A_REASON)) {
      if (!info[key]?.trim() && code.some((text) => call.test(text))) {
        yield `Info.plist lacks ${key}, which ${basename(library)} needs.`;
      }
    }
  }
}

function* backgroundFaults({info}) {
  if (
    !info.UIBackgroundModes?.includes('fetch') ||
    !info.BGTaskSchedulerPermittedIdentifiers?.includes(
      'com.transistorsoft.fetch',
    )
  ) {
    yield 'Info.plist does not permit the background fetch.';
  }
}

const manifestParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tag) => ['provider', 'uses-permission'].includes(tag),
});

/** The providers and permissions of a Gradle module, each under its full name. */
function readManifest(module) {
  const {manifest = {}} = manifestParser.parse(
    readIfThere(module, 'src/main/AndroidManifest.xml'),
  );
  const namespace =
    manifest.package ??
    /namespace\W+([\w.]+)["']/.exec(readIfThere(module, 'build.gradle'))?.[1];
  return [
    ...(manifest.application?.provider ?? []),
    ...(manifest['uses-permission'] ?? []),
  ].map((entry) => ({
    ...entry,
    name: entry.name.replace(/^\./, `${namespace}.`),
  }));
}

function* manifestFaults({folder, libraries}) {
  const entries = [
    join(folder, 'app'),
    ...libraries.map((library) => join(library, 'android')),
  ].flatMap(readManifest);
  const removed = entries
    .filter(({node}) => node === 'remove')
    .map(({name}) => name);
  const claims = new Map();
  for (const {name, authorities} of entries) {
    if (removed.includes(name)) {
      continue;
    }
    if (!authorities && !HARMLESS_PERMISSIONS.includes(name)) {
      yield `The app would ask for ${name}. Remove it in AndroidManifest.xml.`;
    }
    for (const authority of authorities?.split(';') ?? []) {
      if (claims.has(authority)) {
        yield `${claims.get(authority)} and ${name} both claim ${authority}.`;
      }
      claims.set(authority, name);
    }
  }
}

function* gradleFaults({libraries}) {
  for (const library of libraries) {
    if (/^\s*jcenter\(\)/m.test(readIfThere(library, 'android/build.gradle'))) {
      yield `${basename(library)} calls jcenter(), which Gradle 9 lacks.`;
    }
  }
}

/** `project` is `{folder, libraries}`: the platform's folder, and that of each native package. */
export function findProjectFaults(platform, project) {
  if (platform === 'android') {
    return [...manifestFaults(project), ...gradleFaults(project)];
  }
  const files = {
    ...project,
    info: plist.parse(read(project.folder, 'SermonLibrary/Info.plist')),
    xcode: read(project.folder, 'SermonLibrary.xcodeproj/project.pbxproj'),
  };
  return [
    sceneFaults,
    deploymentFaults,
    reasonFaults,
    backgroundFaults,
  ].flatMap((find) => [...find(files)]);
}
