const { withDangerousMod } = require("expo/config-plugins");
const fs = require("node:fs/promises");
const path = require("node:path");

/** Copies the source sets in plugins/android into the generated app module. */
module.exports = function withAndroidSources(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src");
      await fs.cp(path.join(__dirname, "android"), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
};
