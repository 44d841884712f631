import type { Services } from "@/services";
import { type PropsWithChildren, useEffect, useState } from "react";

import { DevicePanel } from "./panel/DevicePanel";
import { SystemOverlays } from "./system/SystemOverlays";
import { tabLock } from "./tab-lock";

/** On a reload, the previous page can hold the lock for a moment. */
const TAB_LOCK_GRACE_MS = 500;

function useTabLockStatus() {
  const [status, setStatus] = useState<"pending" | "waiting" | "held">("pending");
  useEffect(() => {
    const timer = setTimeout(() => setStatus("waiting"), TAB_LOCK_GRACE_MS);
    void tabLock.then(() => {
      clearTimeout(timer);
      setStatus("held");
    });
  }, []);
  return status;
}

export function Preview({ services, children }: PropsWithChildren<{ services: Services }>) {
  const lockStatus = useTabLockStatus();
  if (lockStatus === "pending") return null;
  if (lockStatus === "waiting") {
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
