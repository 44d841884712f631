const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  XML,
} = require("expo/config-plugins");
const { join } = require("node:path");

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
    withAndroidLabels,
    withAndroidShortcutList,
    withAndroidManifestEntries,
  ]);
};
