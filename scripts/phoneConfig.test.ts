// Runs Expo's prebuild on a copy of the app's settings, and reads what a phone build would get.
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { HOME_DOMAINS } from '../apps/mobile/src/lib/serverAddress';
import { runExpoOffline } from './lib/expo';
import { MOBILE } from './lib/paths';

const project = mkdtempSync(join(tmpdir(), 'mistake-journal-prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match.slice(1));

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(MOBILE, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(MOBILE, 'node_modules'), join(project, 'node_modules'), 'junction');
  await runExpoOffline(['prebuild', '--no-install'], project);
});
afterAll(() => rmSync(project, { recursive: true, force: true }));

describe('the iOS project', () => {
  const plist = () => read('ios/MistakeJournal/Info.plist');

  it('asks only for the camera, photos and the local network, each with a reason of its own', () => {
    const reasons = Object.fromEntries(
      matches(plist(), /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g),
    );
    expect(reasons).toEqual({
      Camera: expect.stringContaining('exam questions'),
      PhotoLibrary: expect.stringContaining('your journal'),
      LocalNetwork: expect.stringContaining('your own server'),
    });
  });

  it('allows plain HTTP on the local network only', () => {
    expect(plist()).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true/);
    expect(plist()).not.toMatch(/NSAllowsArbitraryLoads<\/key>\s*<true/);
  });

  it('makes an exception for exactly the home domains that the app accepts', () => {
    const exception =
      /<key>([a-z.]+)<\/key>\s*<dict>\s*<key>NSIncludesSubdomains<\/key>\s*<true\/>\s*<key>NSExceptionAllowsInsecureHTTPLoads<\/key>\s*<true/g;
    expect(matches(plist(), exception).flat()).toEqual(HOME_DOMAINS);
  });

  it('supports tablets, and has no entitlement that a free Apple ID cannot sign', () => {
    expect(read('ios/MistakeJournal.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
    expect(read('ios/MistakeJournal/MistakeJournal.entitlements')).not.toContain('<key>');
  });
});

describe('the Android project', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  it('keeps only the permissions that the app uses', () => {
    const permissions = matches(
      manifest(),
      /<uses-permission android:name="android.permission.(\w+)"(.*?)>/g,
    );
    const named = (isRemoved) =>
      permissions
        .filter(([, rest]) => rest.includes('"remove"') === isRemoved)
        .map(([name]) => name)
        .sort();
    // On Android 9 and older, the picker's camera refuses to open without WRITE_EXTERNAL_STORAGE.
    expect(named(false)).toEqual(['CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
    expect(named(true)).toEqual(['READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  });

  it('raises the storage cap', () => {
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
  });

  it('reaches a local server over plain HTTP, and takes Google’s redirect', () => {
    expect(manifest()).toContain('android:usesCleartextTraffic="true"');
    expect(manifest()).toContain('android:scheme="app.mistakejournal"');
  });
});
