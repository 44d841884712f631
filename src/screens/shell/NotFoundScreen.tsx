import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { Button } from "@/components/basics/Button";
import { EmptyState } from "@/components/layout/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { TopBar } from "@/components/layout/TopBar";

export function NotFoundScreen() {
  return (
    <Screen>
      <TopBar title={t`Not found`} />
      <EmptyState icon="compass-outline" message={t`That link doesn't lead anywhere in this app.`}>
        <Button label={t`Go to Today`} onPress={() => router.dismissTo("/")} variant="tinted" />
      </EmptyState>
    </Screen>
  );
}
