import { type PropsWithChildren, useEffect } from "react";
import { AccessibilityInfo, ScrollView, StyleSheet, View } from "react-native";

import { Icon } from "@/components/basics/Icon";
import { ThemedText } from "@/components/basics/ThemedText";
import { Screen } from "@/components/layout/Screen";
import { space } from "@/theme/tokens";

type ProblemScreenProps = PropsWithChildren<{ title: string; message: string }>;

/** Stands in for the whole app, so it needs no navigator. `children` are its buttons. */
export function ProblemScreen({ title, message, children }: ProblemScreenProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <Icon name="alert-circle-outline" size={44} tone="accent" />
        <ThemedText role="heading" variant="title">
          {title}
        </ThemedText>
        <ThemedText tone="quietText">{message}</ThemedText>
        <View style={styles.buttons}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, justifyContent: "center", padding: space.xl },
  buttons: { gap: space.sm, paddingTop: space.md },
});
