/** Exports the iOS and Android bundles and checks their contents, sizes and permissions. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, ROOT_DIRECTORY } from './environment';

const MAX_BUNDLE_BYTES = 5_500_000;
const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  // Added by expo-dev-client, whose build phase removes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  // expo-screen-capture needs it to start on Android 14. It shows no prompt.
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

interface ManifestElement {
  $: Record<string, string | undefined>;
}

function runExpo(commandArguments: string[]): string {
  return execFileSync('expo', commandArguments, {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkBundle(platform: string): void {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(fileName, `${platform}: no Hermes bundle in ${directory}`);
  const bundlePath = path.join(directory, fileName);

  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  assert(
    sources.some((source) => source.includes('apps/mobile/src/')),
    `${platform}: the source map lists no app module`,
  );
  const devSources = sources.filter((source) => /apps\/mobile\/dev\/|\.test\.tsx?$/.test(source));
  assert.deepEqual(devSources, [], `${platform}: the bundle contains dev modules`);

  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, no dev module`);
  assert(byteCount <= MAX_BUNDLE_BYTES, `${platform}: bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

function readPackageFile(packageName: string, fileName: string): string {
  const filePath = path.join(ROOT_DIRECTORY, 'node_modules', packageName, fileName);
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
}

/** The permissions that Gradle merges in from the manifests of the app's dependencies. */
function listLibraryPermissions(): string[] {
  const { dependencies } = JSON.parse(
    readFileSync(path.join(APP_DIRECTORY, 'package.json'), 'utf8'),
  );
  return Object.keys(dependencies).flatMap((packageName) => {
    const xml = readPackageFile(packageName, 'android/src/main/AndroidManifest.xml');
    return [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
      ([, name]) => name,
    );
  });
}

function checkInfoPlist(infoPlist: Record<string, unknown>): void {
  const permissions = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissions.sort(), EXPECTED_IOS_PERMISSIONS);
  assert.deepEqual(infoPlist.UIBackgroundModes ?? [], []);
  console.log('ios: only the expected permissions');
}

function checkAndroidPermissions(elements: ManifestElement[]): void {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of elements) {
    const name = attributes['android:name'] ?? '';
    if (attributes['tools:node'] === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  const names = [...permissions].map((name) => name.replace('android.permission.', ''));
  assert.deepEqual(names.sort(), EXPECTED_ANDROID_PERMISSIONS);
  console.log('android: only the expected permissions');
}

/** AsyncStorage, which holds the query cache, is in the `database` domain. */
function checkAndroidBackup({ $: attributes }: ManifestElement): void {
  assert.equal(attributes['android:allowBackup'], 'false');
  const rulesFile = `${attributes['android:dataExtractionRules']?.replace('@', '')}.xml`;
  const rules = readPackageFile('expo-secure-store', `android/src/main/res/${rulesFile}`);
  const transferRules = /<device-transfer>.*<\/device-transfer>/s.exec(rules)?.[0] ?? '';
  const domains = [...transferRules.matchAll(/<include domain="(\w+)"/g)].map(([, name]) => name);
  assert.deepEqual(domains, ['sharedpref']);
  console.log('android: no cached data in a backup or a device transfer');
}

const { ios, android } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))._internal
  .modResults;
checkInfoPlist(ios.infoPlist);
checkAndroidPermissions(android.manifest.manifest['uses-permission']);
checkAndroidBackup(android.manifest.manifest.application[0]);
runExpo(['export', '--platform', 'ios', '--platform', 'android', '--source-maps']);
checkBundle('ios');
checkBundle('android');
