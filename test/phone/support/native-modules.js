/* global jest */
// Adjusts the preset's mocks of native modules. The libraries' JavaScript runs unchanged.
const { NativeModulesProxy: presetModules } = require("expo-modules-core");
const { NativeModules } = require("react-native");

const expoModules = globalThis.expo.modules;

// The preset simulates Expo Go, where notifications and background tasks are restricted.
delete presetModules.ExpoGo;

// The preset lacks the modules that only Android has.
for (const name of [
  "RNCDatePicker",
  "RNCTimePicker",
  "RNCMaterialDatePicker",
  "RNCMaterialTimePicker",
])
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
expoModules.ExpoNotificationChannelGroupManager = {};
expoModules.ExpoNotificationChannelManager = {
  getNotificationChannelAsync: async () => null,
  setNotificationChannelAsync: async () => null,
};

// Each of the preset's functions returns a promise of undefined, which these callers cannot use.
presetModules.ExpoNotificationsEmitter.getLastNotificationResponse = () => null;
presetModules.ExpoNotificationScheduler.getAllScheduledNotificationsAsync = async () => [];
presetModules.ExpoNotificationPresenter.getPresentedNotificationsAsync = async () => [];
presetModules.ExpoNotificationPermissionsModule.getPermissionsAsync = async () => ({
  status: "granted",
  canAskAgain: true,
});

NativeModules.RNCWebViewModule = {};
expoModules.ExtensionStorage = { setString: jest.fn(), reloadWidget: jest.fn() };
NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(async () => []), drawWidgetById: jest.fn() };
