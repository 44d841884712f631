import { t } from "@lingui/core/macro";
import { sortBy } from "es-toolkit";
import { type Href, router } from "expo-router";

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
  icon: IconName;
  kindLabel: string;
  href: Href;
  isOver?: boolean;
};

function AgendaRow({ startAt, title, icon, kindLabel, href, isOver }: Omit<AgendaItem, "key">) {
  const styles = useStyles();
  const region = useTimeContext();
  const time = startAt === null ? t`All day` : formatInstantTime(startAt, region);
  return (
    <Touchable
      aria-label={`${title}, ${kindLabel}, ${time}`}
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
      <ThemedText numberOfLines={2} style={styles.title} tone={isOver ? "quietText" : "text"}>
        {title}
      </ThemedText>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

/** One day's items in time order. */
export function Agenda({ items }: { items: AgendaItem[] }) {
  return sortBy(items, [(item) => item.startAt ?? -Infinity]).map(({ key, ...item }) => (
    <AgendaRow key={key} {...item} />
  ));
}

const useStyles = defineStyles((palette) => ({
  row: { ...getRowStyle(palette), gap: space.sm },
  time: { minWidth: 46 },
  wideTime: { minWidth: 62 },
  title: { flex: 1, paddingVertical: space.sm },
}));
