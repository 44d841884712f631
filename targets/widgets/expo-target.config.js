const APP_GROUPS_KEY = "com.apple.security.application-groups";

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "DoListDiaryWidgets",
  displayName: config.name,
  bundleIdentifier: ".widgets",
  // The app's own minimum. The default for a target is iOS 18.
  deploymentTarget: "16.4",
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
