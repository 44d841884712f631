import AsyncStorage from "@react-native-async-storage/async-storage";
import { combineReducers, configureStore } from "@reduxjs/toolkit";
import { PERSIST, persistReducer, persistStore, REHYDRATE } from "redux-persist";

import { readTimeContext } from "@/lib/date/time-context";
import type { Services } from "@/services";

import { api } from "./api";
import { diaryApi } from "./diary-base-api";
import { settingsSlice } from "./settings-slice";
import { loadSettings, subscribeToServices } from "./subscriptions";
import { createTimeReducer } from "./time-slice";
import { viewSlice } from "./view-slice";

// With a timeout, a slow read would rehydrate the defaults and then persist them.
const SETTINGS_PERSISTENCE = { key: "settings", storage: AsyncStorage, timeout: 0 };

export function createStore(services: Services) {
  const store = configureStore({
    reducer: combineReducers({
      api: api.reducer,
      diaryApi: diaryApi.reducer,
      settings: persistReducer(SETTINGS_PERSISTENCE, settingsSlice.reducer),
      time: createTimeReducer(readTimeContext(services.ports.clock)),
      view: viewSlice.reducer,
    }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] },
      }).concat(api.middleware, diaryApi.middleware),
    // The default batches until the next animation frame, which delays each result by a frame.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: "tick" } }),
    devTools: __DEV__,
  });
  const persistor = persistStore(store, null, () => loadSettings(services, store.dispatch));
  subscribeToServices(services, store.dispatch);
  return { store, persistor };
}

type Store = ReturnType<typeof createStore>["store"];

export type RootState = ReturnType<Store["getState"]>;
export type AppDispatch = Store["dispatch"];
