import { t } from "@lingui/core/macro";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type PropsWithChildren, useEffect } from "react";

import { Button } from "@/components/basics/Button";
import { EmptyState } from "@/components/layout/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { useStartAppQuery } from "@/store/startup-api";

/** Renders `children` at once, so that they load while the database opens behind the splash screen. */
export function StartupGate({ children }: PropsWithChildren) {
  const { isLoading, isError, refetch } = useStartAppQuery();

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (!isError) return children;
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        message={t`Your data couldn't be opened. Nothing has been changed.`}
      >
        <Button label={t`Try again`} onPress={refetch} variant="filled" />
      </EmptyState>
    </Screen>
  );
}
