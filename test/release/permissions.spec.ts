import { cpSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { runExpo } from '../../dev/expo';

// In a copy, since prebuild rewrites package.json.
const COPY = '.build/prebuild';
const read = (path) => readFileSync(join(COPY, path), 'utf8');
const all = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, name]) => name).sort();

test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  rmSync(COPY, { recursive: true, force: true });
  mkdirSync(COPY, { recursive: true });
  for (const path of ['app.config.ts', 'package.json', 'assets'])
    cpSync(path, join(COPY, path), { recursive: true });
  expect(await runExpo(['prebuild', COPY, '--no-install'], { CI: '1' })).toBe(
    0
  );
});

test('Android asks for foreground location alone, with no backup or cleartext', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(
    all(
      manifest,
      /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*tools:node="remove")/g
    )
  ).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(manifest).toMatch('android:allowBackup="false"');
  expect(manifest).not.toMatch(/usesCleartextTraffic="true"|<service/);
  expect(manifest).toMatch('android:scheme="curbclock"');
});

test('iOS asks for foreground location alone, with no backup or cleartext', () => {
  const plist = read('ios/Curbclock/Info.plist');
  expect(all(plist, /<key>NS(\w+)UsageDescription/g)).toEqual([
    'LocationWhenInUse',
    'Motion',
  ]);
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  // AsyncStorage stays out of backups unless this key says otherwise.
  expect(plist).not.toMatch(
    /RCTAsyncStorageExcludeFromBackup|UIBackgroundModes|NSExceptionDomains/
  );
});
