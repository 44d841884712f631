import { t } from "@lingui/core/macro";
import { compact, sortBy } from "es-toolkit";
import { type Href, router } from "expo-router";
import { View } from "react-native";

import { defineStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { formatInstantTime } from "@/lib/date/format";
import type { Instant } from "@/lib/date/time-zone";
import { space } from "@/theme/tokens";

import { Icon, type IconName } from "../basics/Icon";
import { ThemedText } from "../basics/ThemedText";
import { Touchable } from "../basics/Touchable";

import { getRowStyle } from "./row-style";

/** A null `startAt` is all day. */
export type AgendaItem = {
  key: string;
  startAt: Instant | null;
  title: string;
  detail?: string;
  icon: IconName;
  kindLabel: string;
  href: Href;
  isOver?: boolean;
};

function AgendaRow({ item }: { item: AgendaItem }) {
  const { startAt, title, detail, icon, kindLabel, href, isOver } = item;
  const styles = useStyles();
  const region = useTimeContext();
  const time = startAt === null ? t`All day` : formatInstantTime(startAt, region);
  return (
    <Touchable
      aria-label={compact([title, kindLabel, time, detail]).join(", ")}
      onPress={() => router.navigate(href)}
      style={styles.row}
    >
      <ThemedText
        style={region.uses24HourClock ? styles.time : styles.wideTime}
        tone="quietText"
        variant="label"
      >
        {time}
      </ThemedText>
      <View style={styles.title}>
        <ThemedText numberOfLines={2} tone={isOver ? "quietText" : "text"}>
          {title}
        </ThemedText>
        {detail && (
          <ThemedText tone="quietText" variant="detail">
            {detail}
          </ThemedText>
        )}
      </View>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

/** One day's items in time order. */
export function Agenda({ items }: { items: AgendaItem[] }) {
  return sortBy(items, [(item) => item.startAt ?? -Infinity]).map((item) => (
    <AgendaRow item={item} key={item.key} />
  ));
}

const useStyles = defineStyles((palette) => ({
  row: { ...getRowStyle(palette), gap: space.sm },
  time: { minWidth: 46 },
  wideTime: { minWidth: 62 },
  title: { flex: 1, paddingVertical: space.sm },
}));
