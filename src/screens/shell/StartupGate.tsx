import { t } from "@lingui/core/macro";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type PropsWithChildren, useEffect } from "react";

import { Button } from "@/components/basics/Button";
import { useStartAppQuery } from "@/store/startup-api";

import { ProblemScreen } from "./ProblemScreen";
import { RecoveryScreen } from "./RecoveryScreen";

/** Renders `children` at once, so that they load while the database opens behind the splash screen. */
export function StartupGate({ children }: PropsWithChildren) {
  const { data: startup, isLoading, refetch } = useStartAppQuery();

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading || startup?.status === "ready") return children;
  if (startup?.status === "damaged") {
    return <RecoveryScreen onRestart={refetch} snapshot={startup.snapshot} />;
  }
  if (startup?.status === "newer") {
    return (
      <ProblemScreen
        message={t`Your data was saved by a newer version of Do List Diary. It hasn't been changed, and will open once the app is updated.`}
        title={t`Update the app`}
      />
    );
  }
  return (
    <ProblemScreen
      message={t`Nothing has been changed. Check that this device has free storage, then try again.`}
      title={t`Your data couldn't be opened`}
    >
      <Button label={t`Try again`} onPress={refetch} variant="filled" />
    </ProblemScreen>
  );
}
