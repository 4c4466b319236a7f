// Generates the native projects in a temporary copy, and checks what the config plugins wrote.
import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../app.json';
import { PROJECT_ROOT, runExpo, withTemporaryDirectory } from './expoCli';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** Maps each permission that the manifest requests or removes to its element. */
function parsePermissions(manifest: string): Map<string, string> {
  const pattern = /<uses-permission[^>]*"android\.permission\.(\w+)"[^>]*>/g;
  return new Map([...manifest.matchAll(pattern)].map(([element, name = '']) => [name, element]));
}

function checkAndroid(mainManifest: string, releaseManifest: string): void {
  const permissions = parsePermissions(mainManifest);
  const requestedNames = [...permissions]
    .filter(([, element]) => !element.includes('tools:node="remove"'))
    .map(([name]) => name);
  assert.deepEqual(requestedNames.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
  assert.match(permissions.get('BLUETOOTH_SCAN') ?? '', /neverForLocation/);
  assert.match(permissions.get('ACCESS_FINE_LOCATION') ?? '', /maxSdkVersion="30"/);
  assert.match(parsePermissions(releaseManifest).get('INTERNET') ?? '', /tools:node="remove"/);
  assert.match(releaseManifest, /mlkit\.vision\.DEPENDENCIES" tools:node="remove"/);
  assert.match(mainManifest, /android:allowBackup="false"/);
  assert.match(mainManifest, /android:mimeType="application\/gzip"/);
}

function checkMainActivity(source: string): void {
  assert.match(source, /intent\.data = null.*super\.onCreate/s);
}

/** The sliders and the circadian chart measure a touch from their left edge. */
function checkLayoutDirection(androidStrings: string, infoPlist: string): void {
  assert.match(androidStrings, /"ExpoLocalization_supportsRTL"[^>]*>false</);
  assert.match(infoPlist, /<key>ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
}

function readPlistArray(plist: string, key: string): string {
  return new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 's').exec(plist)?.[1] ?? '';
}

function checkIos(infoPlist: string, appDelegate: string): void {
  // iOS 27 ends an app at launch unless it adopts the scene life cycle.
  assert.match(
    readPlistArray(infoPlist, 'UIWindowSceneSessionRoleApplication'),
    /ExpoAppSceneDelegate/,
  );
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.match(infoPlist, /NSBluetoothAlwaysUsageDescription/);
  assert.match(infoPlist, /NSCameraUsageDescription<\/key>\s*<string>[^<]*EnOcean/);
  assert.match(infoPlist, /CFBundleDocumentTypes/);
  // An iPhone in landscape has no room for a field between a sheet's header and the keyboard.
  assert.doesNotMatch(readPlistArray(infoPlist, 'UISupportedInterfaceOrientations'), /Landscape/);
  assert.match(readPlistArray(infoPlist, 'UISupportedInterfaceOrientations~ipad'), /Landscape/);
  assert.doesNotMatch(
    infoPlist,
    /UIBackgroundModes|NSLocation|NSFaceID|NSMicrophone|UIFileSharingEnabled/,
  );
}

withTemporaryDirectory((projectCopy) => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectCopy, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectCopy, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectCopy);

  const readText = (file: string): string => readFileSync(path.join(projectCopy, file), 'utf8');
  checkAndroid(
    readText('android/app/src/main/AndroidManifest.xml'),
    readText('android/app/src/release/AndroidManifest.xml'),
  );
  const activityDirectory = `android/app/src/main/java/${appConfig.expo.android.package.replaceAll('.', '/')}`;
  checkMainActivity(readText(`${activityDirectory}/MainActivity.kt`));
  const infoPlist = readText('ios/LightingControl/Info.plist');
  checkLayoutDirection(readText('android/app/src/main/res/values/strings.xml'), infoPlist);
  checkIos(infoPlist, readText('ios/LightingControl/AppDelegate.swift'));
  console.log('The native projects have the expected configuration');
});
