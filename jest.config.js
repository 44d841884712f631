const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  // Metro takes this package's source. Its CommonJS build uses the outdated JSX transform.
  "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
  // Jest 29 cannot resolve this package's export pattern.
  "^chrono-node/en$": require.resolve("chrono-node/en"),
};

// Jest loads CommonJS, so Babel has to convert these packages.
const ES_MODULE_PACKAGES = [
  "htmlparser2",
  "dom-serializer",
  "domelementtype",
  "domhandler",
  "domutils",
  "entities",
  "uuid",
].join("|");

function createPhoneProject(displayName, preset) {
  return {
    displayName,
    preset: `jest-expo/${displayName}`,
    testMatch: ["<rootDir>/test/phone/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["<rootDir>/test/phone/setup.js"],
    moduleNameMapper,
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace(
        ".pnpm",
        `.pnpm|immer|react-redux|@reduxjs|@formatjs|@shopify|@10play|${ES_MODULE_PACKAGES}`,
      ),
    ),
  };
}

module.exports = {
  maxWorkers: "100%",
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      // Global lookups in Jest's sandbox are slow enough to dominate the simulation.
      sandboxInjectedGlobals: ["Array", "Date", "JSON", "Math", "Number", "Object", "Symbol"],
      testMatch: ["<rootDir>/{src,test}/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/test/phone/"],
      setupFiles: ["<rootDir>/test/support/seed-property-tests.ts"],
      moduleNameMapper,
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
    },
    createPhoneProject("ios", iosPreset),
    createPhoneProject("android", androidPreset),
  ],
};
