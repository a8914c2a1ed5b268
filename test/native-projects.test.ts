// Generates the Android and iOS projects in a temporary folder. Nothing is compiled.
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'helper-ledger-prebuild-'));
const read = (path) => readFileSync(resolve(folder, path), 'utf8');
const android = (path) => read(`android/app/src/${path}`);
const ios = (path) => read(`ios/HelperLedger/${path}`).replace(/>\s+</g, '><');

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path, join(folder, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: folder,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});
afterAll(() => rmSync(folder, { recursive: true }));

/** The permissions left once manifests are merged as Gradle does: a removal beats a request. */
function merged(manifests) {
  const tags = manifests.join('').match(/<uses-permission[^>]*>/g);
  const nameOf = (tag) => /android:name="([^"]+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

test('a release build has only the permissions that reminders need', () => {
  const libraries = globSync(
    'node_modules/{*,@*/*}/{android,ReactAndroid}/src/main/AndroidManifest.xml',
  );
  expect(libraries.join()).toContain('expo-file-system');
  const others = [...libraries, 'test/fixtures/gradle-dependencies.xml'];
  expect(
    merged([
      android('release/AndroidManifest.xml'),
      android('main/AndroidManifest.xml'),
      ...others.map((path) => readFileSync(path, 'utf8')),
    ]),
  ).toEqual(
    ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE', 'WAKE_LOCK'].map(
      (name) => `android.permission.${name}`,
    ),
  );
});

test('a debug build can still reach Metro', () => {
  expect(merged([android('main/AndroidManifest.xml')])).toContain('android.permission.INTERNET');
});

test('Android neither backs up the ledger nor transfers it', () => {
  const [application] = /<application [^>]*>/.exec(android('main/AndroidManifest.xml'));
  expect(application).toContain('android:allowBackup="false"');
  expect(application).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  const rules = android('main/res/xml/data_extraction_rules.xml');
  for (const section of ['cloud-backup', 'device-transfer']) {
    // expo-sqlite keeps its databases under the app's files, not in the `database` domain.
    expect(rules.split(section)[1]).toContain('<exclude domain="file" path="."/>');
  }
  expect(rules).not.toContain('<include');
});

test('iOS leaves the folder that expo-sqlite uses out of backups, before the app starts', () => {
  expect(read('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
    'documentDirectory?.appendingPathComponent("SQLite")',
  );
  expect(ios('AppDelegate.swift')).toMatch(
    /didFinishLaunching.*documentDirectory.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*ReactNativeDelegate\(\)/s,
  );
});

test('iOS has no entitlement, background mode or permission text, and speaks three languages', () => {
  expect(ios('HelperLedger.entitlements')).toContain('<dict/>');
  expect(ios('Info.plist')).not.toMatch(/UIBackgroundModes|UsageDescription|UIFileSharingEnabled/);
  expect(ios('Info.plist')).toContain(
    '<key>CFBundleLocalizations</key><array><string>en</string><string>hi</string><string>mr</string></array>',
  );
});

test('neither app checks for updates or is set up for Firebase', () => {
  expect(android('main/AndroidManifest.xml')).toContain('updates.ENABLED" android:value="false"');
  expect(ios('Supporting/Expo.plist')).toContain('<key>EXUpdatesEnabled</key><false/>');
  expect(read('android/app/build.gradle')).not.toContain('google-services');
  expect(globSync('node_modules/expo-{updates,insights,observe,app-metrics}')).toEqual([]);
});

test.each([
  'mipmap-xxhdpi/ic_launcher_foreground.webp',
  'mipmap-xxhdpi/ic_launcher_monochrome.webp',
  'drawable-xxhdpi/notification_icon.png',
  'drawable-night-xxhdpi/splashscreen_logo.png',
])('Android has %s', (path) => {
  expect(existsSync(join(folder, 'android/app/src/main/res', path))).toBe(true);
});
