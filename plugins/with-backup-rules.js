const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** Points the manifest at the rule files in plugins/android/main/res. */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    return modConfig;
  });
};
