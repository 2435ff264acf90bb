// Asserts on the native projects that `expo prebuild` generates in a temporary copy.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { fontFamily } from '@/src/ui/tokens';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/branding', 'modules', 'plugins'];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'topside-prebuild-'));
let manifest;
let infoPlist;

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function runTool(...toolArguments) {
  return execFileSync('npx', toolArguments, {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function listKeptNames(elements) {
  return elements
    .filter((element) => element['tools:node'] !== 'remove')
    .map((element) => element['android:name']);
}

beforeAll(() => {
  for (const input of PREBUILD_INPUTS)
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runTool('expo', 'prebuild', '--no-install');

  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  manifest = parser.parse(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).manifest;
  infoPlist = readGeneratedFile('ios/Topside/Info.plist');
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  it('requests only the permissions that the app uses', () => {
    const expectedPermissions = [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`);
    expect(listKeptNames(manifest['uses-permission']).sort()).toEqual(expectedPermissions);
  });

  it('declares each location permission once', () => {
    expect(listKeptNames(manifest['uses-permission-sdk-23'])).toEqual([]);
  });

  it('scans for Bluetooth without deriving location', () => {
    expect(manifest['uses-permission']).toContainEqual(
      expect.objectContaining({
        'android:name': 'android.permission.BLUETOOTH_SCAN',
        'android:usesPermissionFlags': 'neverForLocation',
      }),
    );
  });

  it('disables backup', () => {
    expect(manifest.application['android:allowBackup']).toBe('false');
  });

  it("removes ML Kit's metrics service", () => {
    expect(manifest.application.service).toContainEqual({
      'android:name': expect.stringMatching(/JobInfoSchedulerService$/),
      'tools:node': 'remove',
    });
  });

  it.each(Object.values(fontFamily))('embeds the font family %s', (familyName) => {
    expect(
      readGeneratedFile('android/app/src/main/java/app/topside/firstaid/MainApplication.kt'),
    ).toContain(`"${familyName}"`);
  });
});

describe('iOS', () => {
  it('has purpose strings only for the capabilities that the app links', () => {
    expect(infoPlist.match(/NS\w+UsageDescription/g).sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it("strips the dev client's local network keys from release builds", () => {
    expect(readGeneratedFile('ios/Topside.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  it("has no library's default purpose string", () => {
    expect(infoPlist).not.toContain('Allow $(PRODUCT_NAME)');
  });

  it('runs in the background only for audio', () => {
    expect(infoPlist).toMatch(
      /UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
    );
  });

  it('refuses unencrypted connections', () => {
    expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });
});

it.each(['apple', 'android'])('autolinks the local module on %s', (platform) => {
  expect(
    runTool('expo-modules-autolinking', 'resolve', '--platform', platform, '--json'),
  ).toContain('TopsideDeviceModule');
});
