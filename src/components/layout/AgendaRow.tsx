import { type Href, router } from "expo-router";

import { defineStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { space } from "@/theme/tokens";

import { Icon, type IconName } from "../basics/Icon";
import { ThemedText } from "../basics/ThemedText";
import { Touchable } from "../basics/Touchable";

export type AgendaItem = {
  key: string;
  time: string;
  title: string;
  icon: IconName;
  kindLabel: string;
  href: Href;
};

/** One line of a day's timeline. */
export function AgendaRow({ item: { time, title, icon, kindLabel, href } }: { item: AgendaItem }) {
  const styles = useStyles();
  const { uses24HourClock } = useTimeContext();
  return (
    <Touchable
      aria-label={`${title}, ${kindLabel}, ${time}`}
      onPress={() => router.navigate(href)}
      style={styles.row}
    >
      <ThemedText
        style={uses24HourClock ? styles.time : styles.wideTime}
        tone="quietText"
        variant="label"
      >
        {time}
      </ThemedText>
      <ThemedText numberOfLines={2} style={styles.title}>
        {title}
      </ThemedText>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    alignItems: "center",
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    flexDirection: "row",
    gap: space.sm,
  },
  time: { minWidth: 46 },
  wideTime: { minWidth: 62 },
  title: { flex: 1, paddingVertical: space.sm },
}));
