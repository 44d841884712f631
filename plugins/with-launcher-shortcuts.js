const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  XML,
} = require("expo/config-plugins");
const { join } = require("node:path");

const { insertCode } = require("./insert-code");
const shortcuts = require("./launcher-shortcuts.json");
const { setManifestElement } = require("./manifest-element");

const TRAMPOLINE_CLASS = "app.dolistdiary.ShortcutActivity";

function withIosActionsAndAndroidIcons(config) {
  const { backgroundColor } = config.android.adaptiveIcon;
  const androidIcons = Object.fromEntries(
    shortcuts.map(({ id, androidIcon }) => [id, { foregroundImage: androidIcon, backgroundColor }]),
  );
  const iosActions = shortcuts.map(({ id, title, path, iosSymbol }) => ({
    id,
    title,
    icon: `symbol:${iosSymbol}`,
    params: { path },
  }));
  return withPlugins(config, [["expo-quick-actions", { androidIcons, iosActions }]]);
}

/**
 * In the scene life cycle, expo-quick-actions emits the shortcut that launches the app before
 * JavaScript listens. That shortcut becomes a link, which expo-linking stores for the router.
 */
function withIosLaunchLink(config) {
  const code = `
  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    let isSceneConnecting = window?.windowScene?.activationState == .unattached
    guard isSceneConnecting,
      let path = shortcutItem.userInfo?["path"] as? String,
      let url = URL(string: "${config.scheme}://" + path)
    else {
      super.application(application, performActionFor: shortcutItem, completionHandler: completionHandler)
      return
    }
    completionHandler(self.application(application, open: url, options: [:]))
  }`;
  return withAppDelegate(config, (modConfig) => {
    insertCode(modConfig.modResults, { tag: "launch-shortcut", anchor: /\/\/ Linking API/, code });
    return modConfig;
  });
}

function withAndroidLabels(config) {
  return withStringsXml(config, (modConfig) => {
    const labels = shortcuts.map(({ id, title }) => ({ $: { name: id }, _: title }));
    modConfig.modResults = AndroidConfig.Strings.setStringItem(labels, modConfig.modResults);
    return modConfig;
  });
}

function withAndroidShortcutList(config) {
  const shortcut = shortcuts.map(({ id, path }) => ({
    $: {
      "android:shortcutId": id,
      "android:icon": `@mipmap/${id}`,
      "android:shortcutShortLabel": `@string/${id}`,
    },
    intent: {
      $: {
        "android:action": "android.intent.action.VIEW",
        "android:data": `${config.scheme}://${path}`,
        "android:targetPackage": config.android.package,
        "android:targetClass": TRAMPOLINE_CLASS,
      },
    },
  }));
  const namespace = { "xmlns:android": "http://schemas.android.com/apk/res/android" };
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml/shortcuts.xml"),
        xml: { shortcuts: { $: namespace, shortcut } },
      });
      return modConfig;
    },
  ]);
}

function withAndroidManifestEntries(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    setManifestElement(getMainActivityOrThrow(modConfig.modResults), "meta-data", {
      "android:name": "android.app.shortcuts",
      "android:resource": "@xml/shortcuts",
    });
    setManifestElement(getMainApplicationOrThrow(modConfig.modResults), "activity", {
      "android:name": TRAMPOLINE_CLASS,
      "android:excludeFromRecents": "true",
      "android:exported": "false",
      "android:taskAffinity": "",
      "android:theme": "@android:style/Theme.NoDisplay",
    });
    return modConfig;
  });
}

/**
 * Android gets static deep-link shortcuts. expo-quick-actions reads its launch action once per
 * JavaScript runtime, so it would lose the tap whenever a headless task had started the runtime.
 */
module.exports = function withLauncherShortcuts(config) {
  return withPlugins(config, [
    withIosActionsAndAndroidIcons,
    withIosLaunchLink,
    withAndroidLabels,
    withAndroidShortcutList,
    withAndroidManifestEntries,
  ]);
};
