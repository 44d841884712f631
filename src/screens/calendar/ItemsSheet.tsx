import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/basics/Button";
import { describeItemKind, describeSpanTimes } from "@/components/calendar/describe-item";
import { ButtonRow } from "@/components/forms/ButtonRow";
import { Sheet } from "@/components/overlays/Sheet";
import { PAGE_SIZE } from "@/db/page";
import { useTimeContext } from "@/hooks/use-time-context";
import { type CalendarItem, getCalendarItemPath } from "@/lib/calendar/calendar-item";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { formatDayHeading } from "@/lib/date/format";
import { useListCalendarItemsQuery } from "@/store/calendar-api";

import { CalendarTaskCheckbox } from "./CalendarTaskCheckbox";
import { getItemIcon } from "./ItemAppearance";

/** Lists the items behind a "+N more" block. */
export function ItemsSheet({ date, items }: { date: CalendarDate; items: CalendarItem[] }) {
  const timeContext = useTimeContext();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  // `items` is fixed when the sheet opens, so each task's status comes from a query.
  const { data: currentItems } = useListCalendarItemsQuery({
    range: { firstDate: date, lastDate: date },
    includesCompleted: true,
  });
  const shownItems = items
    .slice(0, shownCount)
    .map((item) => currentItems?.find(({ key }) => key === item.key) ?? item);
  return (
    <Sheet title={formatDayHeading(date, timeContext)}>
      {shownItems.map((item) => (
        <View key={item.key} style={styles.row}>
          <CalendarTaskCheckbox item={item} />
          <View style={styles.link}>
            <ButtonRow
              description={`${describeItemKind(item)} · ${describeSpanTimes(item.span, timeContext)}`}
              icon={
                item.type === "task" && item.status !== "projected" ? undefined : getItemIcon(item)
              }
              label={item.title}
              onPress={() => router.navigate(getCalendarItemPath(item))}
            />
          </View>
        </View>
      ))}
      {items.length > shownCount && (
        <Button label={t`Show more`} onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row" }, link: { flex: 1 } });
