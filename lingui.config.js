const { defineConfig } = require("@lingui/cli");

module.exports = defineConfig({
  sourceLocale: "en",
  locales: ["en"],
  catalogs: [
    {
      path: "<rootDir>/src/locales/{locale}/messages",
      include: ["<rootDir>/src"],
      exclude: ["**/*.test.*", "**/migrations/**"],
    },
  ],
  compileNamespace: "ts",
  formatOptions: { lineNumbers: false },
  // Each macro imports the activated instance, so headless code needs no setup call.
  runtimeConfigModule: { i18n: ["@/locales/i18n", "i18n"] },
});
