import { t } from "@lingui/core/macro";

import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { TitleHeader } from "@/components/layout/TitleHeader";
import { TopBar } from "@/components/layout/TopBar";

import { AppearanceSection } from "./AppearanceSection";
import { CrashReportSection } from "./CrashReportSection";
import { DataSection } from "./DataSection";
import { DiarySection } from "./DiarySection";
import { NotificationSection } from "./NotificationSection";
import { OtherAppsSection } from "./OtherAppsSection";

export function SettingsScreen() {
  return (
    <Screen>
      <TopBar />
      <TitleHeader title={t`Settings`} />
      <ScrollBody>
        <AppearanceSection />
        <DiarySection />
        <NotificationSection />
        <DataSection />
        <OtherAppsSection />
        <CrashReportSection />
      </ScrollBody>
    </Screen>
  );
}
