const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** The file of src/adapters/sqlite-row-storage.ts. */
const STORE_RULE = '<include domain="file" path="SQLite/store.db" />';

/** Android 11 and earlier read the first resource, and later versions read the second. */
const RULE_RESOURCES = {
  backup_rules: `<full-backup-content>${STORE_RULE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${STORE_RULE}</cloud-backup>
  <device-transfer>${STORE_RULE}</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleResources(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(xmlDirectory, { recursive: true });
  for (const [name, xml] of Object.entries(RULE_RESOURCES)) {
    await writeFile(path.join(xmlDirectory, `${name}.xml`), xml);
  }
  return config;
}

function setRuleAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/**
 * Limits Android's backup to the store. By default it includes MapLibre's tile cache, which grows
 * to 50 MB, and Android backs up nothing of an app that exceeds 25 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRuleResources]), setRuleAttributes);
