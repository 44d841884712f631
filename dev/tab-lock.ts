/** Browser SQLite allows one tab. Resolves when no other tab has the app open. */
export const tabLock = new Promise<void>((resolve) => {
  void navigator.locks.request("do-list-diary", () => {
    resolve();
    // The browser releases the lock when the page closes.
    return new Promise(() => {});
  });
});
