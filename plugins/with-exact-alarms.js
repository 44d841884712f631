const { withAndroidManifest } = require("expo/config-plugins");

const { setManifestElement } = require("./manifest-element");

/**
 * Without an exact alarm permission, Android can deliver a reminder an hour late. Each of these is
 * granted at install time on its Android versions. app.json cannot express `maxSdkVersion`.
 */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    setManifestElement(manifest, "uses-permission", {
      "android:name": "android.permission.SCHEDULE_EXACT_ALARM",
      "android:maxSdkVersion": "32",
    });
    setManifestElement(manifest, "uses-permission", {
      "android:name": "android.permission.USE_EXACT_ALARM",
    });
    return modConfig;
  });
};
