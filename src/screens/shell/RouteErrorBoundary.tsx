import type { ErrorBoundaryProps } from "expo-router";

import { CrashScreen } from "./CrashScreen";

/** `retry` remounts the root navigator on Today, so the user can always leave a broken screen. */
export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return <CrashScreen error={error} onReturn={retry} />;
}
