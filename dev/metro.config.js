const path = require("node:path");

const { createMetroConfig } = require("../scripts/create-metro-config");

const config = createMetroConfig(__dirname);

// The app's source is outside this workspace, and expo-sqlite loads SQLite as a WebAssembly asset.
module.exports = {
  ...config,
  watchFolders: [path.dirname(__dirname)],
  resolver: { ...config.resolver, assetExts: [...config.resolver.assetExts, "wasm"] },
};
