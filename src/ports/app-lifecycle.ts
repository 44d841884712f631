type LifecycleState = "active" | "inactive" | "background";

export type AppLifecycle = {
  /** Returns the unsubscribe function. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
};
