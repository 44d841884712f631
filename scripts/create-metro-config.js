const { getDefaultConfig } = require("expo/metro-config");

/** Expo's default, with each module evaluated on first use instead of at start-up. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
