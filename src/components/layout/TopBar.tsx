import { t } from "@lingui/core/macro";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { navigateBack } from "@/hooks/use-screen-exit";
import { space } from "@/theme/tokens";

import { IconButton } from "../basics/IconButton";
import { ThemedText } from "../basics/ThemedText";
import { NotificationBanner } from "../reminders/NotificationBanner";

type TopBarProps = PropsWithChildren<{
  title?: string;
  /** Small text, such as an editor's save state. */
  status?: { text: string; isError: boolean };
  /** Makes this a form's bar, with Close and Save buttons. */
  onSave?(): void;
}>;

/** The bar of a stacked screen. `children` are its buttons. */
export function TopBar({ title, status, onSave, children }: TopBarProps) {
  return (
    <>
      <View style={styles.bar}>
        <IconButton
          icon={onSave ? "close" : "chevron-back"}
          label={onSave ? t`Close` : t`Back`}
          onPress={navigateBack}
          variant="strong"
        />
        <View style={styles.title}>
          {title !== undefined && (
            <ThemedText numberOfLines={1} role="heading" variant="heading">
              {title}
            </ThemedText>
          )}
          {status !== undefined && (
            <ThemedText
              numberOfLines={1}
              tone={status.isError ? "danger" : "quietText"}
              variant={status.isError ? "label" : "caption"}
            >
              {status.text}
            </ThemedText>
          )}
        </View>
        {children}
        {onSave && (
          <IconButton icon="checkmark" label={t`Save`} onPress={onSave} variant="filled" />
        )}
      </View>
      <NotificationBanner />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: "center",
    flexDirection: "row",
    gap: space.xs,
    paddingEnd: space.md,
    paddingStart: space.xs,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
});
