import { useSyncExternalStore } from "react";

import { useServices } from "./use-services";

export function useReminderStatus() {
  const { reminderReconciler } = useServices();
  return useSyncExternalStore(reminderReconciler.subscribe, reminderReconciler.getStatus);
}
