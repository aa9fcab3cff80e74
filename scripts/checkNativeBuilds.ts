/** Exports the iOS and Android bundles and checks their contents, sizes and permissions. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY } from './environment';

const MAX_BUNDLE_BYTES = 5_500_000;
const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  // Added by expo-dev-client, whose build phase removes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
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

function checkPermissions(): void {
  const { ios, android } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))
    ._internal.modResults;

  const iosPermissions = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(iosPermissions.sort(), EXPECTED_IOS_PERMISSIONS);
  assert.deepEqual(ios.infoPlist.UIBackgroundModes ?? [], []);

  const { manifest } = android.manifest;
  const androidPermissions = (manifest['uses-permission'] as ManifestElement[])
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']?.replace('android.permission.', ''));
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  console.log('Info.plist and AndroidManifest.xml declare only the expected permissions');
}

checkPermissions();
runExpo(['export', '--platform', 'ios', '--platform', 'android', '--source-maps']);
checkBundle('ios');
checkBundle('android');
