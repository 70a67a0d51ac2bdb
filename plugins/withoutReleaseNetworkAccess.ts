import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidSourceFile } from './withAndroidSourceFile';

const RELEASE_MANIFEST = `<manifest
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
</manifest>
`;

/** `android.blockedPermissions` applies to every build type and would disconnect Metro. */
const withoutReleaseNetworkAccess: ConfigPlugin = (config) =>
  withAndroidSourceFile(config, {
    relativePath: 'release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });

export default withoutReleaseNetworkAccess;
