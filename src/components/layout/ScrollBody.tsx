import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { space } from "@/theme/tokens";

/** A screen's padded, scrolling content. It keeps the focused field above the keyboard. */
export function ScrollBody({ children }: PropsWithChildren) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={space.xxl}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xxl, paddingHorizontal: space.lg },
});
