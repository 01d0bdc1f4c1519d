import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

// Generates the native project from Expo's template, which needs no SDK, and reads it.

const ROOT = path.join(__dirname, '..');
let project: string;
const read = (file: string) => readFileSync(path.join(project, Platform.OS, file), 'utf8');
const run = (program: string, ...args: string[]) =>
  execFileSync(process.execPath, [require.resolve(program), ...args], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
    stdio: 'pipe',
  }).toString();

beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), 'native-config-'));
  for (const entry of ['app.json', 'package.json', 'plugins', 'src/assets']) {
    cpSync(path.join(ROOT, entry), path.join(project, entry), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  run('expo/bin/cli', 'prebuild', '--no-install', '--platform', Platform.OS);
});
afterAll(() => rmSync(project, { recursive: true }));

if (Platform.OS === 'android') {
  test('Android asks for no microphone, background location or gallery reading, and has no backup', () => {
    const manifest = read('app/src/main/AndroidManifest.xml');
    const linked = JSON.parse(run('expo/bin/autolinking', 'resolve', '--platform', 'android', '--json'));
    const libraries = linked.modules
      .flatMap(({ projects }) => projects)
      .map(({ sourceDir }) => {
        try {
          return readFileSync(path.join(sourceDir, 'src/main/AndroidManifest.xml'), 'utf8');
        } catch {
          return '';
        }
      });
    const tags = [manifest, ...libraries].join().match(/<uses-permission[^>]*>/g)!;
    const nameOf = (tag: string) => /permission\.(\w+)/.exec(tag)![1];
    const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
    expect([...new Set(tags.map(nameOf))].filter((name) => !blocked.includes(name)).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/no_extraction"');
    expect(read('app/src/main/res/xml/no_extraction.xml')).toContain(
      '<device-transfer><exclude domain="root"',
    );
    expect(manifest).toContain('"com.google.mlkit.vision.DEPENDENCIES" tools:node="remove"');
    expect(manifest).toContain('WebView.MetricsOptOut" android:value="true"');
    expect(manifest).toContain('WebView.EnableSafeBrowsing" android:value="false"');
    expect(linked.configuration.buildFromSource).toEqual(['expo-camera']);
    expect(read('gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
  });
} else {
  test('iOS asks for three things only, shares no files, and keeps the data out of iCloud', () => {
    const plist = read('InspectionCamera/Info.plist');
    expect(plist.match(/NS\w+UsageDescription/g)!.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
    expect(plist).not.toMatch(/UIBackgroundModes|UIFileSharingEnabled/);
    expect(read('InspectionCamera/AppDelegate.swift')).toMatch(
      /-> Bool \{\s+var documents[^}]+isExcludedFromBackup = true/,
    );
  });
}
