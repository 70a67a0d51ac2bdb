import { AndroidConfig, withAndroidManifest, XML, type ConfigPlugin } from 'expo/config-plugins';

import { withAndroidSourceFile } from './withAndroidSourceFile';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup: false` no longer stops phone-to-phone transfer; these rules do. */
const withoutDataExtraction: ConfigPlugin = (config) => {
  const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const configWithRules = withAndroidSourceFile(config, {
    relativePath: `main/res/xml/${RESOURCE_NAME}.xml`,
    contents: XML.format({
      'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules },
    }),
  });

  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};

export default withoutDataExtraction;
