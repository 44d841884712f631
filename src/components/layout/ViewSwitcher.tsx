import { StyleSheet, View } from "react-native";

import { space } from "@/theme/tokens";

import { SegmentedControl, type SegmentedControlProps } from "../basics/SegmentedControl";

/** The segments beneath a tab's header. */
export function ViewSwitcher<Value extends string>(
  props: Omit<SegmentedControlProps<Value>, "role">,
) {
  return (
    <View style={styles.container}>
      <SegmentedControl {...props} role="tab" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: space.md, paddingHorizontal: space.lg },
});
