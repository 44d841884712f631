import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useHasLargeText } from "@/hooks/use-has-large-text";
import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { corner, size, space } from "@/theme/tokens";

import { Icon, type IconName } from "../basics/Icon";
import { ThemedText } from "../basics/ThemedText";
import { getRowStyle } from "../layout/row-style";

export type FieldRowProps = {
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  label: string;
  description?: string;
  /** Greys the icon of a field that has no value. */
  isUnset?: boolean;
};

/** A flat row over a hairline. `children` are its value or control. */
export function FieldRow({
  icon,
  leading,
  label,
  description,
  isUnset,
  children,
}: PropsWithChildren<FieldRowProps>) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={joinStyles(styles, "row", { wrappingRow: hasLargeText })}>
      {leading}
      {icon && (
        <View style={joinStyles(styles, "badge", { unsetBadge: isUnset })}>
          <Icon name={icon} size={19} tone={isUnset ? "quietText" : "accent"} />
        </View>
      )}
      <View style={joinStyles(styles, "texts", { wideTexts: hasLargeText })}>
        <ThemedText>{label}</ThemedText>
        {description !== undefined && (
          <ThemedText tone="quietText" variant="detail">
            {description}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { ...getRowStyle(palette), gap: space.md, minHeight: size.row },
  badge: {
    alignItems: "center",
    backgroundColor: palette.tint,
    borderRadius: corner.round,
    height: 36,
    justifyContent: "center",
    width: 36,
  },
  unsetBadge: { backgroundColor: palette.well },
  // A wide control moves beneath the label.
  wrappingRow: { flexWrap: "wrap", justifyContent: "flex-end", paddingBottom: space.xs, rowGap: 0 },
  wideTexts: { minWidth: "60%" },
  texts: { flex: 1, minWidth: 76, paddingVertical: space.sm },
}));
