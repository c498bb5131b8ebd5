import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fromRoot } from '../../scripts/lib/paths.js';

const COPIED = [
  'package.json',
  'app.json',
  'app.config.js',
  'plugins',
  'assets/icon.png',
  'assets/emblem.png',
];
const ANDROID_MAIN = 'android/app/src/main';
const NETWORK_STATE = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET'];

const projects = [];
afterAll(() => projects.forEach((folder) => rmSync(folder, { recursive: true })));

/** Generates the native projects in a scratch folder, and returns a reader of their files. */
function prebuild(mapsKey) {
  const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
  projects.push(folder);
  COPIED.forEach((name) => cpSync(fromRoot(name), join(folder, name), { recursive: true }));
  symlinkSync(fromRoot('node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [fromRoot('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: folder,
      stdio: 'pipe',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        GOOGLE_MAPS_API_KEY: mapsKey,
      },
    },
  );
  return (file) => readFileSync(join(folder, file), 'utf8');
}

const permissionsIn = (manifest, isWanted = () => true) =>
  [...manifest.matchAll(/<uses-permission[^>]*android\.permission\.(\w+)[^>]*>/g)]
    .filter(([tag]) => isWanted(tag))
    .map(([, name]) => name);

/** Libraries' manifests are merged in when Android builds, so prebuild's alone is not the whole list. */
function libraryPermissions() {
  const { dependencies } = JSON.parse(readFileSync(fromRoot('package.json')));
  return Object.keys(dependencies)
    .map((name) => fromRoot('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => permissionsIn(readFileSync(file, 'utf8')));
}

describe('with no Maps key', () => {
  let read;
  beforeAll(() => (read = prebuild('')));

  test('Android asks only for the camera, location in use and the network', () => {
    const manifest = read(`${ANDROID_MAIN}/AndroidManifest.xml`);
    const removed = permissionsIn(manifest, (tag) => tag.includes('tools:node="remove"'));
    const asked = new Set(
      [...permissionsIn(manifest), ...libraryPermissions()].filter(
        (name) => !removed.includes(name),
      ),
    );
    expect([...asked].sort()).toEqual(
      ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', ...NETWORK_STATE].sort(),
    );
    expect(manifest).not.toContain('com.google.android.geo.API_KEY');
    expect(read('android/gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false',
    );
  });

  test('Android backs up the user database and nothing else', () => {
    const manifest = read(`${ANDROID_MAIN}/AndroidManifest.xml`);
    expect(manifest).toContain('android:allowBackup="true"');
    const rules = ['fullBackupContent', 'dataExtractionRules'].map((attribute) => {
      const [, name] = manifest.match(new RegExp(`android:${attribute}="@xml/(\\w+)"`));
      return read(`${ANDROID_MAIN}/res/xml/${name}.xml`);
    });
    expect(rules.join().match(/<include [^>]+>/g)).toEqual(
      Array(3).fill('<include domain="file" path="SQLite/" />'),
    );
  });

  test('iOS marks the folder of kept downloads to stay out of backups, as the app starts', () => {
    expect(read('ios/HistoricPlacesAtlas/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]*"kept"[^}]*isExcludedFromBackup = true/,
    );
  });

  test("iOS asks only for the camera, location in use and photos, in the app's own words", () => {
    const plist = read('ios/HistoricPlacesAtlas/Info.plist');
    const reasons = Object.fromEntries(
      [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g)].map(
        ([, name, reason]) => [name, reason],
      ),
    );
    expect(reasons).toEqual({
      Camera: expect.stringContaining('your AI provider'),
      LocationWhenInUse: expect.stringContaining('near you'),
      PhotoLibrary: expect.stringContaining('old photograph'),
    });
    expect(read('ios/Podfile')).not.toContain('react-native-maps/Google');
  });
});

test('a Maps key from the environment reaches both projects', () => {
  const read = prebuild('key-for-this-test');
  expect(read(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain('key-for-this-test');
  expect(read('ios/Podfile')).toContain('react-native-maps/Google');
});
