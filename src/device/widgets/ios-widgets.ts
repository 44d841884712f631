import { ExtensionStorage } from "@bacons/apple-targets";

import type { Widgets } from "@/ports/home-screen";

// targets/widgets/Snapshot.swift reads from the same group and key.
const APP_GROUP = "group.app.dolistdiary";
const STORAGE_KEY = "widgetSnapshot";

export const iosWidgets: Widgets = {
  async publishSnapshot(snapshotJson) {
    new ExtensionStorage(APP_GROUP).set(STORAGE_KEY, snapshotJson);
    ExtensionStorage.reloadWidget();
  },
};
