const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const lingui = require("eslint-plugin-lingui");

// A layer imports only the layers after it.
const LAYERS = [
  ["device"],
  ["Root.tsx", "headless"],
  ["app"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["store"],
  ["services.ts"],
  ["commands"],
  ["db"],
  ["widgets"],
  ["lib"],
  ["ports", "theme", "locales"],
].map((layer) => layer.map((name) => `./src/${name}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

// The exempt queries, like the table lists in src/db, read only ids and timestamps.
const DIARY_TABLE_OUTSIDERS = [
  "./src/!(db)/**",
  "./src/db/queries/!(active-reminders|imported-items).ts",
];

const HERMES_MESSAGE = "Hermes does not implement this API.";
const MISSING_FROM_HERMES = [
  { property: "getOrInsert" },
  { property: "getOrInsertComputed" },
  { property: "toSorted" },
  // Iterator helpers. This rule cannot tell the others, such as `map`, from array methods.
  { property: "drop" },
  { property: "take" },
  { property: "toArray" },
  // Uint8Array and ArrayBuffer
  { property: "fromBase64" },
  { property: "fromHex" },
  { property: "setFromBase64" },
  { property: "setFromHex" },
  { property: "toBase64" },
  { property: "toHex" },
  { property: "transfer" },
  { property: "transferToFixedLength" },
  // Intl formatters
  { property: "formatRange" },
  { property: "formatRangeToParts" },
  // Globals and static members
  { object: "Atomics" },
  { object: "Buffer" },
  { object: "crypto" },
  { object: "Iterator" },
  { object: "Temporal" },
  { object: "Array", property: "fromAsync" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "RegExp", property: "escape" },
  { object: "Symbol", property: "asyncDispose" },
  { object: "Symbol", property: "dispose" },
  { object: "Intl", property: "DisplayNames" },
  { object: "Intl", property: "DurationFormat" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "Segmenter" },
  { object: "Intl", property: "supportedValuesOf" },
];

module.exports = defineConfig([
  {
    ignores: [
      "**/.expo",
      "*/dist",
      "android",
      "ios",
      "src/db/migrations",
      "src/locales/*/messages.ts",
      "expo-env.d.ts",
    ],
  },
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", "parent", "sibling"],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and each one parses every dependency.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*"],
    plugins: { lingui },
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: "./src", from: ["./dev", "./test", "./e2e", "./bench"] },
            {
              target: DIARY_TABLE_OUTSIDERS,
              from: "./src/db/schema/diary.ts",
              message: "Query the diary in src/db/diary, through a DiaryReader.",
            },
          ],
        },
      ],
      "lingui/t-call-in-function": "error",
      "lingui/no-expression-in-message": "error",
      "react/jsx-no-literals": "error",
      // Database errors quote their parameters, which can hold diary text.
      "no-console": "error",
      "no-restricted-properties": [
        "error",
        ...MISSING_FROM_HERMES.map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ["src/{commands,db,lib}/**/*.ts", "src/services.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "^(react|expo)($|-|/)", message: "Reach the device through a port." },
          ],
        },
      ],
    },
  },
]);
