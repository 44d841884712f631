import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme/tokens";

/** Applies the screen's side margins. */
export function Gutter({ children }: PropsWithChildren) {
  return <View style={styles.gutter}>{children}</View>;
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: space.lg } });
