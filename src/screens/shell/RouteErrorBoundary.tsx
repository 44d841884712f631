import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";

import { useServices } from "@/hooks/use-services";

import { CrashScreen } from "./CrashScreen";

/** `retry` remounts the root navigator on Today, so the user can always leave a broken screen. */
export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { diaryGate } = useServices();

  // The screen that unlocked the diary has gone with the navigator.
  useEffect(() => diaryGate.lockDiary(), [diaryGate]);

  return <CrashScreen error={error} onReturn={retry} />;
}
