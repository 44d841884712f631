import { compact } from "es-toolkit";
import { useWindowDimensions } from "react-native";

import { Icon, type IconName } from "@/components/basics/Icon";
import { ThemedText } from "@/components/basics/ThemedText";
import { defineStyles, joinStyles, usePalette } from "@/hooks/use-styles";
import type { CalendarItem } from "@/lib/calendar/calendar-item";
import { font } from "@/theme/tokens";

const TASK_ICONS = {
  open: "ellipse-outline",
  completed: "checkmark-circle",
  projected: "repeat",
} as const;
/** In a narrower window, a day's column holds about one word, and has no room for an icon. */
const WIDE_WINDOW_WIDTH = 600;
/** Two hex digits of opacity. */
const EVENT_FILL_ALPHA = { light: "2E", dark: "66" };

export function getItemIcon(item: CalendarItem): IconName {
  if (item.type === "task") return TASK_ICONS[item.status];
  return item.type === "goal" ? "trophy" : "calendar-outline";
}

/** An event is filled and has a bar, a task is outlined, and a coming repeat is dashed. */
export function useItemFrameStyle(item: CalendarItem) {
  const styles = useStyles();
  const { scheme } = usePalette();
  if (item.type === "event") {
    return [
      styles.frame,
      styles.event,
      { backgroundColor: item.colour + EVENT_FILL_ALPHA[scheme], borderColor: item.colour },
    ];
  }
  return joinStyles(styles, "frame", {
    goal: item.type === "goal",
    task: item.type === "task",
    projected: item.type === "task" && item.status === "projected",
  });
}

/** One word per line. The last line takes the rest. */
function splitIntoLines(title: string, lineCount: number): string[] {
  const words = title.split(/\s+/);
  return compact([...words.slice(0, lineCount - 1), words.slice(lineCount - 1).join(" ")]);
}

type ItemTitleProps = { item: CalendarItem; lineCount: number; isCompact: boolean };

/** A compact title is one in a day's column of a week or a month. */
export function ItemTitle({ item, lineCount, isCompact }: ItemTitleProps) {
  const styles = useStyles();
  const status = item.type === "task" ? item.status : "open";
  const isNarrow = useWindowDimensions().width < WIDE_WINDOW_WIDTH && isCompact;
  const hasIcon = isCompact
    ? item.type === "goal" || (item.type === "task" && !isNarrow)
    : item.type === "goal" || status === "projected";
  // Wrapping in a narrow column would break inside words, so each line is clipped instead.
  const lines = isNarrow ? splitIntoLines(item.title, lineCount) : [item.title];
  return lines.map((line, index) => (
    <ThemedText
      ellipsizeMode={isNarrow ? "clip" : "tail"}
      key={index}
      maxFontSizeMultiplier={1.3}
      numberOfLines={isNarrow ? 1 : lineCount}
      style={joinStyles(styles, "title", {
        compactTitle: isCompact,
        completedTitle: status === "completed",
      })}
      tone={status === "open" ? "text" : "quietText"}
      variant="label"
    >
      {hasIcon && index === 0 && (
        <Icon name={getItemIcon(item)} size={isCompact ? 9 : 13} tone="accent" />
      )}
      {hasIcon && index === 0 ? ` ${line}` : line}
    </ThemedText>
  ));
}

const useStyles = defineStyles((palette) => ({
  frame: { borderRadius: 5, overflow: "hidden" },
  event: { borderStartWidth: 3 },
  goal: { backgroundColor: palette.tint },
  task: { backgroundColor: palette.card, borderColor: palette.accent, borderWidth: 1 },
  projected: { backgroundColor: palette.page, borderColor: palette.outline, borderStyle: "dashed" },
  title: { paddingHorizontal: 6 },
  compactTitle: {
    fontFamily: font.medium,
    fontSize: 11,
    letterSpacing: -0.2,
    lineHeight: 14,
    paddingHorizontal: 2,
  },
  completedTitle: { textDecorationLine: "line-through" },
}));
