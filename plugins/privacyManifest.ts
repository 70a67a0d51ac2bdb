/** Apple's reason codes for the APIs that React Native, the Expo modules and SQLite call. */
const REASONS_BY_API_CATEGORY = {
  // Metadata of files in the app's container, and of files that the user picked.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  // Whether there is enough space to write a file.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  // Elapsed time between events in the app.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  // Preferences that only this app reads.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: category,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
