/* global jest */
require("react-native-gesture-handler/jestSetup");
require("./support/native-modules");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare", expoConfig: require("../../app.json").expo },
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-sqlite", () => require("./support/expo-sqlite"));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB" }],
  getCalendars: () => [{ timeZone: "Europe/London", uses24hourClock: true, firstWeekday: 2 }],
}));
// `require.context` is a Metro feature.
jest.mock("@/routes", () => ({
  routes: require("expo-router/testing-library").getMockContext("./src/app"),
}));
