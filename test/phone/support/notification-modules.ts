import { Platform } from "react-native";

/** The preset copies a module's own properties, so the event methods are closures. */
function installModule(name, members) {
  const events = new globalThis.expo.EventEmitter();
  globalThis.expo.modules[name] = {
    ...members,
    __expo_module_name__: name,
    addListener: (eventName, listener) => events.addListener(eventName, listener),
    removeAllListeners: (eventName) => events.removeAllListeners(eventName),
    emit: (eventName, event) => events.emit(eventName, event),
  };
  return globalThis.expo.modules[name];
}

/** Android's native side returns a notification's data as a JSON string, and iOS's as an object. */
export function serializeRequest(identifier, { data, ...content }) {
  const dataField = Platform.OS === "android" ? { dataString: JSON.stringify(data) } : { data };
  return { identifier, content: { ...content, ...(data && dataField) } };
}

const requestById = new Map();
const emitter = installModule("ExpoNotificationsEmitter", {
  lastResponse: null,
  getLastNotificationResponse: () => emitter.lastResponse,
  clearLastNotificationResponse: () => (emitter.lastResponse = null),
});

/** The native side of expo-notifications, expo-background-task and expo-task-manager. */
export const native = {
  requestById,
  emitter,
  scheduler: installModule("ExpoNotificationScheduler", {
    scheduleNotificationAsync: jest.fn(async (identifier, content) => {
      requestById.set(identifier, serializeRequest(identifier, content));
      return identifier;
    }),
    cancelScheduledNotificationAsync: async (identifier) => requestById.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...requestById.values()],
  }),
  presenter: installModule("ExpoNotificationPresenter", {
    getPresentedNotificationsAsync: jest.fn(async () => []),
    dismissNotificationAsync: jest.fn(),
  }),
  permissions: installModule("ExpoNotificationPermissionsModule", {
    getPermissionsAsync: jest.fn(async () => ({ status: "granted", canAskAgain: true })),
    requestPermissionsAsync: jest.fn(),
  }),
  channels: installModule("ExpoNotificationChannelManager", {
    getNotificationChannelAsync: jest.fn(async () => null),
    setNotificationChannelAsync: jest.fn(),
  }),
  categories: installModule("ExpoNotificationCategoriesModule", {
    setNotificationCategoryAsync: jest.fn(),
  }),
  handler: installModule("ExpoNotificationsHandlerModule", { handleNotificationAsync: jest.fn() }),
  buttonTasks: installModule("ExpoBackgroundNotificationTasksModule", {
    registerTaskAsync: jest.fn(),
  }),
  backgroundTasks: installModule("ExpoBackgroundTask", {
    // BackgroundTaskStatus.Available
    getStatusAsync: async () => 2,
    registerTaskAsync: jest.fn(),
  }),
  taskManager: installModule("ExpoTaskManager", {
    EVENT_NAME: "TaskManager.executeTask",
    isTaskRegisteredAsync: async () => false,
    notifyTaskFinishedAsync: jest.fn(),
  }),
};
