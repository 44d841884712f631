import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useOverlay } from "@/hooks/use-overlay";
import { space } from "@/theme/tokens";

import { IconButton } from "../basics/IconButton";
import { MenuSheet } from "../overlays/MenuSheet";
import { NotificationBanner } from "../reminders/NotificationBanner";

import { TitleHeader } from "./TitleHeader";

type TabHeaderProps = PropsWithChildren<{
  title: string;
  subtitle: string;
  hidesCommonButtons?: boolean;
}>;

export function TabHeader({ title, subtitle, hidesCommonButtons, children }: TabHeaderProps) {
  const openOverlay = useOverlay();

  function openMenu() {
    openOverlay(
      <MenuSheet
        items={[
          { icon: "flame-outline", label: t`Habits`, onPress: () => router.push("/habits") },
          { icon: "trophy-outline", label: t`Goals`, onPress: () => router.push("/goals") },
          { icon: "people-outline", label: t`Members`, onPress: () => router.push("/members") },
          { icon: "pricetags-outline", label: t`Labels`, onPress: () => router.push("/labels") },
          { icon: "settings-outline", label: t`Settings`, onPress: () => router.push("/settings") },
        ]}
        title={t`More`}
      />,
    );
  }

  return (
    <View style={styles.header}>
      <TitleHeader subtitle={subtitle} title={title}>
        {children}
        {!hidesCommonButtons && (
          <>
            <IconButton
              icon="search-outline"
              label={t`Search`}
              onPress={() => router.navigate("/search")}
            />
            <IconButton icon="grid-outline" label={t`More`} onPress={openMenu} />
          </>
        )}
      </TitleHeader>
      <NotificationBanner />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.lg } });
