import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { QUICK_ACTIONS } from './constants/quickActions';
import { colors } from './constants/theme';
import { version } from './package.json';
import { BLOCKED_PERMISSIONS } from './plugins/blockedPermissions';
import { PRIVACY_MANIFEST } from './plugins/privacyManifest';

const APPLICATION_ID = 'app.kithmap';

function getImagePath(name: string): string {
  return `./assets/generated/${name}.png`;
}

const androidShortcutIcons = Object.fromEntries(
  QUICK_ACTIONS.map(({ androidIcon }) => [
    androidIcon,
    { foregroundImage: getImagePath(androidIcon), backgroundColor: colors.surfaceRaised },
  ]),
);

const config: ExpoConfig = {
  name: 'Kithmap',
  slug: 'kithmap',
  scheme: 'kithmap',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: getImagePath('icon'),
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: getImagePath('icon_foreground'),
      monochromeImage: getImagePath('icon_monochrome'),
      backgroundColor: colors.background,
    },
  },
  plugins: [
    './plugins/withDarkNavigationBar',
    './plugins/withoutDataExtraction',
    './plugins/withoutReleaseNetworkAccess',
    // Mods run in reverse order, so this one must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: getImagePath('notification'), color: colors.accent }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Kithmap lists your contacts so you can choose who to add. It saves only the name, phone and e-mail of those you pick, and only on this phone.',
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Kithmap uses Face ID so that only you can open your map and journal.' },
    ],
    ['expo-quick-actions', { androidIcons: androidShortcutIcons }],
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: getImagePath('splash'), imageWidth: 180, backgroundColor: colors.background },
    ],
  ],
};

export default config;
