const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const config = getDefaultConfig(__dirname);

// The app's source is outside this workspace, and expo-sqlite loads SQLite as a WebAssembly asset.
module.exports = {
  ...config,
  watchFolders: [path.dirname(__dirname)],
  resolver: { ...config.resolver, assetExts: [...config.resolver.assetExts, "wasm"] },
};
