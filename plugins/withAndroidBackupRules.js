// Android stops its automatic cloud backup of an app whose data exceeds 25 MB. These rules exclude the attachments, so
// that the database stays in it. A transfer between two devices has no quota, and on Android 12 and later keeps them.
const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');
const { join } = require('node:path');

/** The `file` domain is the document directory of expo-file-system. */
const CLOUD_BACKUP_RULES = { exclude: [{ $: { domain: 'file', path: 'attachments/' } }] };

const XML_RESOURCES = {
  // Android 11 and earlier.
  full_backup_content: { 'full-backup-content': CLOUD_BACKUP_RULES },
  // Android 12 and later.
  data_extraction_rules: { 'data-extraction-rules': { 'cloud-backup': [CLOUD_BACKUP_RULES] } },
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.entries(XML_RESOURCES)) {
        await XML.writeXMLAsync({ path: join(resourceDirectory, `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRuleReferences = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withRuleReferences(withRuleFiles(config));
