export type Widgets = {
  /** Redraws every widget from `snapshotJson`, a serialized `WidgetSnapshot`. */
  publishSnapshot(snapshotJson: string): Promise<void>;
};

export type LauncherShortcuts = {
  /**
   * Calls `listener` with the route of each chosen shortcut. Also delivers the shortcut that
   * launched the app, once. Returns the unsubscribe function.
   */
  subscribe(listener: (path: string) => void): () => void;
};
