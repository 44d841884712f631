export type Widgets = {
  /** Redraws every widget from `snapshotJson`, a serialized `WidgetSnapshot`. */
  publishSnapshot(snapshotJson: string): Promise<void>;
};

export type LauncherShortcuts = {
  /**
   * Calls `listener` with the route of each shortcut that does not arrive as a deep link. Returns
   * the unsubscribe function.
   */
  subscribe(listener: (path: string) => void): () => void;
};
