import { t } from "@lingui/core/macro";
import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useGuardedClose } from "@/hooks/use-overlay";
import { defineStyles } from "@/hooks/use-styles";
import { useToastClearance } from "@/hooks/use-toast-clearance";
import { corner, size, space } from "@/theme/tokens";

import { IconButton } from "../basics/IconButton";
import { ThemedText } from "../basics/ThemedText";

import { Backdrop } from "./Backdrop";
import { RISE } from "./transitions";
import { useDiscardDialog } from "./use-discard-dialog";

type SheetProps = PropsWithChildren<{
  title: string;
  /** Adds a Done button. The handler closes the sheet once it accepts the input. */
  onConfirm?(): void;
  /** Makes closing ask first. */
  isDirty?: boolean;
}>;

/** The frame of a bottom sheet. Open it with `useOverlay`. */
export function Sheet({ title, onConfirm, isDirty, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const handleLayout = useToastClearance(0);
  const confirmDiscard = useDiscardDialog();
  const closeOverlay = useGuardedClose(isDirty ? confirmDiscard : undefined);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + space.xl }]}
    >
      <Backdrop onPress={closeOverlay} />
      <Animated.View
        {...RISE}
        aria-label={title}
        aria-modal
        onLayout={handleLayout}
        role="dialog"
        style={styles.panel}
      >
        <View style={styles.header}>
          <IconButton icon="close" label={t`Cancel`} onPress={closeOverlay} variant="strong" />
          <ThemedText numberOfLines={2} role="heading" style={styles.title} variant="heading">
            {title}
          </ThemedText>
          {onConfirm && (
            <IconButton icon="checkmark" label={t`Done`} onPress={onConfirm} variant="filled" />
          )}
        </View>
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { alignItems: "center", flex: 1, justifyContent: "flex-end" },
  panel: {
    backgroundColor: palette.card,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    flexShrink: 1,
    maxWidth: size.maxContentWidth,
    width: "100%",
  },
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: space.xs,
    padding: space.md,
    paddingBottom: space.sm,
    paddingStart: space.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: space.lg },
}));
