import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { QUICK_ACTIONS } from '../constants/quickActions';
import { dependencies, version } from '../package.json';
import { generateNativeProjects } from '../test/generateNativeProjects';

let outputDirectory: string;

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'kithmap-prebuild-'));
  generateNativeProjects(outputDirectory);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  function getSourcePath(relativePath: string) {
    return path.join(outputDirectory, 'android/app/src', relativePath);
  }

  /** Applies the manifest merger's rule for permissions to the app's and its packages' manifests. */
  async function listMergedPermissions(buildType: 'debug' | 'release') {
    const manifestPaths = [
      getSourcePath(`${buildType}/AndroidManifest.xml`),
      getSourcePath('main/AndroidManifest.xml'),
      ...Object.keys(dependencies)
        .map((name) =>
          path.join(outputDirectory, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
        )
        .filter(existsSync),
    ];
    const manifests = await Promise.all(
      manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
    );
    const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

    const names = new Set(elements.map(({ $ }) => $['android:name']));
    for (const { $ } of elements) if ($['tools:node'] === 'remove') names.delete($['android:name']);
    return [...names].sort();
  }

  it('requests only the permissions in use in a release build', async () => {
    expect(await listMergedPermissions('release')).toEqual([
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CONTACTS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  it('keeps INTERNET in a debug build, for Metro', async () => {
    expect(await listMergedPermissions('debug')).toContain('android.permission.INTERNET');
  });

  it('disables backups', async () => {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      getSourcePath('main/AndroidManifest.xml'),
    );

    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the app’s files from %s', async (mode) => {
    const rules = await XML.readXMLAsync({
      path: getSourcePath('main/res/xml/data_extraction_rules.xml'),
    });

    expect(rules).toHaveProperty(
      ['data-extraction-rules', mode, 0, 'exclude'],
      expect.arrayContaining([{ $: { domain: 'file', path: '.' } }]),
    );
  });

  it('launches on a dark splash screen and window', async () => {
    const resources = await AndroidConfig.Resources.readResourcesXMLAsync({
      path: getSourcePath('main/res/values/colors.xml'),
    });

    expect(AndroidConfig.Colors.getColorsAsObject(resources)).toMatchObject({
      splashscreen_background: '#0A0A0F',
      activityBackground: '#0A0A0F',
    });
  });

  it.each(QUICK_ACTIONS)('has an icon resource for the $id shortcut', ({ androidIcon }) => {
    expect(existsSync(getSourcePath(`main/res/mipmap-anydpi-v26/${androidIcon}.xml`))).toBe(true);
  });
});

// Expo generates no iOS project on Windows.
const describeUnlessWindows = process.platform === 'win32' ? describe.skip : describe;

describeUnlessWindows('iOS', () => {
  function readPropertyList(fileName: string) {
    return plist.parse(readFileSync(path.join(outputDirectory, 'ios/Kithmap', fileName), 'utf8'));
  }

  it('has no entitlement', () => {
    expect(readPropertyList('Kithmap.entitlements')).toEqual({});
  });

  it.each(['NSContactsUsageDescription', 'NSFaceIDUsageDescription'])(
    'replaces the default %s',
    (key) => {
      expect(readPropertyList('Info.plist')[key]).toMatch(/^Kithmap /);
    },
  );

  it.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('does not declare %s', (key) => {
    expect(readPropertyList('Info.plist')).not.toHaveProperty(key);
  });

  it('adopts the scene life cycle', () => {
    expect(readPropertyList('Info.plist')).toHaveProperty('UIApplicationSceneManifest');
  });

  it('takes its version from package.json', () => {
    expect(readPropertyList('Info.plist').CFBundleShortVersionString).toBe(version);
  });

  it('declares no tracking and no collected data', () => {
    expect(readPropertyList('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});
