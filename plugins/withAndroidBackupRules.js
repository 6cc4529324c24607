const fs = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

function referenceRules(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return config;
}

function copyRules(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res');
  fs.cpSync(path.join(__dirname, 'androidBackupRules'), outputDirectory, { recursive: true });
  return config;
}

/** Excludes the diary from Android's cloud backup, and includes it in phone-to-phone transfer. */
module.exports = function withAndroidBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, referenceRules), ['android', copyRules]);
};
