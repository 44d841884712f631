import { t } from "@lingui/core/macro";
import { ScrollView, StyleSheet } from "react-native";

import type { EntryChip } from "@/lib/quick-add/entry";
import { size } from "@/theme/tokens";

import { Chip } from "../basics/Chip";
import { ChipGroup } from "../basics/ChipGroup";
import type { IconName } from "../basics/Icon";

const ICONS: Record<EntryChip["kind"], IconName> = {
  date: "calendar-outline",
  time: "time-outline",
  repeat: "repeat",
  repeatEnd: "stop-circle-outline",
  label: "pricetag-outline",
  member: "person-outline",
  priority: "flag-outline",
  reminder: "notifications-outline",
};

type EntryChipsProps = { chips: EntryChip[]; onDismiss(key: string): void };

export function EntryChips({ chips, onDismiss }: EntryChipsProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.scroller}>
      <ChipGroup>
        {chips.map(({ key, kind, label }) => (
          <Chip
            accessibleName={t`Remove ${label}`}
            icon={ICONS[kind]}
            isSelected
            key={key}
            label={label}
            onPress={() => onDismiss(key)}
            trailingIcon="close"
          />
        ))}
      </ChipGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Part of a fourth row shows that the chips scroll.
  scroller: { flexGrow: 0, maxHeight: 3.4 * size.touchTarget },
});
