import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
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

const linking = (command: string) =>
  JSON.parse(run('expo/bin/autolinking', command, '--platform', 'android', '--json'));

/** What Gradle's merge would give: the app's own, and those of Expo's and React Native's libraries. */
function androidPermissions(): string[] {
  const folders = [
    ...linking('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(linking('react-native-config').dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
  const manifests = [path.join(project, 'android/app'), ...folders]
    .flatMap((folder) => ['', 'New'].map((kind) => path.join(folder, `src/main/AndroidManifest${kind}.xml`)))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8'));
  const tags = manifests.join().match(/<uses-permission[^>]*>/g)!;
  const nameOf = (tag: string) => /permission\.(\w+)/.exec(tag)![1];
  const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !blocked.includes(name)).sort();
}

const iosPermissions = () =>
  read('InspectionCamera/Info.plist')
    .match(/NS\w+UsageDescription/g)!
    .sort();

test('the privacy page names each permission', () => {
  const page = readFileSync(path.join(ROOT, 'docs/privacy.md'), 'utf8');
  const permissions = Platform.OS === 'android' ? androidPermissions() : iosPermissions();
  expect(permissions.filter((name) => !page.includes(name))).toEqual([]);
});

if (Platform.OS === 'android') {
  test('Android asks for no microphone, background location or gallery reading', () => {
    expect(androidPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android has no backup, and its libraries report nothing to Google', () => {
    const manifest = read('app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/no_extraction"');
    expect(read('app/src/main/res/xml/no_extraction.xml')).toContain(
      '<device-transfer><exclude domain="root"',
    );
    expect(manifest).toContain('"com.google.mlkit.vision.DEPENDENCIES" tools:node="remove"');
    expect(manifest).toContain('WebView.MetricsOptOut" android:value="true"');
    expect(manifest).toContain('WebView.EnableSafeBrowsing" android:value="false"');
    expect(linking('resolve').configuration.buildFromSource).toEqual(['expo-camera']);
    expect(read('gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
  });
} else {
  test('iOS has the three strings that it shows, and the two that the App Store demands for linked code', () => {
    expect(iosPermissions()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('iOS starts through a scene, without which a build by Xcode 27 crashes at launch', () => {
    expect(read('InspectionCamera/Info.plist')).toMatch(
      /UIApplicationSceneManifest[^]+EXExpoAppSceneDelegate/,
    );
    const delegate = read('InspectionCamera/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('UIWindow(frame:');
  });

  test('iOS shares no files, and keeps the data out of iCloud from the start of each launch', () => {
    expect(read('InspectionCamera/Info.plist')).not.toMatch(/UIBackgroundModes|UIFileSharingEnabled/);
    expect(read('InspectionCamera/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^{]+-> Bool \{\s+var documents[^}]+isExcludedFromBackup = true/,
    );
  });
}
