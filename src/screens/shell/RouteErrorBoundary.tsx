import type { ErrorBoundaryProps } from "expo-router";

import { CrashScreen } from "./CrashScreen";

/** `retry` mounts the root navigator afresh, on Today, so a broken screen cannot trap the user. */
export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return <CrashScreen error={error} onReturn={retry} />;
}
