const { getDefaultConfig } = require("expo/metro-config");

/** Expo's default, with each module evaluated on first use instead of at start-up. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // The default is one worker on two cores.
  config.maxWorkers = Math.max(2, config.maxWorkers);
  return config;
}

module.exports = { createMetroConfig };
