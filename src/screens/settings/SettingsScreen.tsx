import { t } from "@lingui/core/macro";

import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { TitleHeader } from "@/components/layout/TitleHeader";
import { TopBar } from "@/components/layout/TopBar";

import { AppearanceSection } from "./AppearanceSection";
import { NotificationSection } from "./NotificationSection";

export function SettingsScreen() {
  return (
    <Screen>
      <TopBar />
      <TitleHeader title={t`Settings`} />
      <ScrollBody>
        <AppearanceSection />
        <NotificationSection />
      </ScrollBody>
    </Screen>
  );
}
