import type { Services } from "@/services";
import { type PropsWithChildren, useEffect, useState } from "react";

import { DevicePanel } from "./panel/DevicePanel";
import { SystemOverlays } from "./system/SystemOverlays";

const TAB_LOCK_NAME = "do-list-diary";
/** On a reload, the previous page can hold the lock for a moment. */
const TAB_LOCK_GRACE_MS = 500;

/** Browser SQLite allows one tab. A further tab waits here until the first one closes. */
function useTabLock() {
  const [status, setStatus] = useState<"pending" | "waiting" | "held">("pending");
  useEffect(() => {
    const timer = setTimeout(() => setStatus("waiting"), TAB_LOCK_GRACE_MS);
    const release = Promise.withResolvers<void>();
    void navigator.locks.request(TAB_LOCK_NAME, () => {
      clearTimeout(timer);
      setStatus("held");
      return release.promise;
    });
    return () => release.resolve();
  }, []);
  return status;
}

export function Preview({ services, children }: PropsWithChildren<{ services: Services }>) {
  const tabLock = useTabLock();
  if (tabLock === "pending") return null;
  if (tabLock === "waiting") {
    return (
      <p className="notice" role="alert">
        Do List Diary is open in another tab. Close that tab to continue here.
      </p>
    );
  }
  return (
    <div className="preview">
      <main className="phone">
        {children}
        <SystemOverlays />
      </main>
      <DevicePanel services={services} />
    </div>
  );
}
