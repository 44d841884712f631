import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { View, type ViewStyle } from "react-native";

import { ThemedText } from "@/components/basics/ThemedText";
import { Touchable } from "@/components/basics/Touchable";
import { describeItemKind, describeSpanTimes } from "@/components/calendar/describe-item";
import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { useTimeContext } from "@/hooks/use-time-context";
import { type CalendarItem, getCalendarItemPath } from "@/lib/calendar/calendar-item";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { formatDate } from "@/lib/date/format";
import { size } from "@/theme/tokens";

import { CalendarTaskCheckbox } from "./CalendarTaskCheckbox";
import { ItemTitle, useItemFrameStyle } from "./ItemAppearance";

type BlockProps = { date: CalendarDate; height: number; isCompact: boolean };

function ItemBlock({ item, date, height, isCompact }: BlockProps & { item: CalendarItem }) {
  const styles = useStyles();
  const region = useTimeContext();
  const frameStyle = useItemFrameStyle(item);
  const times = describeSpanTimes(item.span, region);
  const showsTimes = !isCompact && !item.span.allDay && height >= size.touchTarget;
  const lineCount = Math.max(
    1,
    Math.floor((height - 6) / (isCompact ? 14 : 18)) - Number(showsTimes),
  );
  return (
    <View style={[frameStyle, styles.item]}>
      {!isCompact && <CalendarTaskCheckbox isCentered item={item} />}
      <Touchable
        aria-label={[
          item.title,
          describeItemKind(item),
          formatDate(date, "short", region),
          times,
        ].join(", ")}
        onPress={() => router.navigate(getCalendarItemPath(item))}
        style={joinStyles(styles, "target", { topAligned: !item.span.allDay })}
      >
        <ItemTitle isCompact={isCompact} item={item} lineCount={lineCount} />
        {showsTimes && (
          <ThemedText
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            style={styles.times}
            variant="caption"
          >
            {times}
          </ThemedText>
        )}
      </Touchable>
    </View>
  );
}

export type ShowItems = (date: CalendarDate, items: CalendarItem[]) => void;

type GridBlockProps = BlockProps & {
  items: CalendarItem[];
  position: Pick<ViewStyle, "top" | "start" | "width">;
  onShowItems: ShowItems;
};

/** Draws one item, or a "+N more" button for several. */
export function GridBlock({ items, position, onShowItems, ...block }: GridBlockProps) {
  const styles = useStyles();
  const [item] = items;
  const count = items.length;
  return (
    <View style={[styles.slot, position, { height: block.height }]}>
      {item && count === 1 ? (
        <ItemBlock {...block} item={item} />
      ) : (
        <Touchable
          aria-label={t`+${count} more`}
          onPress={() => onShowItems(block.date, items)}
          style={[styles.target, styles.more]}
        >
          <ThemedText
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            style={block.isCompact && styles.compactCount}
            tone="accent"
            variant="label"
          >
            {block.isCompact ? `+${count}` : t`+${count} more`}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  slot: { padding: 1, position: "absolute" },
  item: { flex: 1, flexDirection: "row" },
  target: { flex: 1, minHeight: 0, minWidth: 0 },
  topAligned: { justifyContent: "flex-start", paddingTop: 2 },
  times: { paddingHorizontal: 6 },
  more: { alignItems: "center", backgroundColor: palette.tint, borderRadius: 5 },
  compactCount: { fontSize: 11 },
}));
