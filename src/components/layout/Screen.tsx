import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { defineStyles } from "@/hooks/use-styles";
import { size } from "@/theme/tokens";

type ScreenProps = PropsWithChildren<{
  /** The tab bar covers the bottom inset. */
  isTab?: boolean;
  /** Shrinks the screen to the space above the keyboard. */
  avoidsKeyboard?: boolean;
  backgroundColor?: string;
}>;

export function Screen({ isTab, avoidsKeyboard = false, backgroundColor, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = isTab ? 0 : insets.bottom;
  const safeArea = {
    paddingBottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      keyboardVerticalOffset={-paddingBottom}
      style={[styles.page, backgroundColor !== undefined && { backgroundColor }]}
    >
      <View style={[styles.content, safeArea]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((palette) => ({
  page: { backgroundColor: palette.page, flex: 1 },
  content: { alignSelf: "center", flex: 1, maxWidth: size.maxContentWidth, width: "100%" },
}));
