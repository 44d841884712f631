import { useOverlay } from "@/hooks/use-overlay";
import type { CalendarItem } from "@/lib/calendar/calendar-item";
import type { DateRange } from "@/lib/date/calendar-date";

import { AllDayRow } from "./AllDayRow";
import type { ShowItems } from "./GridBlock";
import { HourGrid } from "./HourGrid";
import { ItemsSheet } from "./ItemsSheet";
import { useItemMoves } from "./use-item-moves";

/** The Day and Week views, which differ only in `range`. */
export function TimeGrid(props: { range: DateRange; items: CalendarItem[] }) {
  const openOverlay = useOverlay();
  const { handleDrop } = useItemMoves();
  const showItems: ShowItems = (date, items) =>
    openOverlay(<ItemsSheet date={date} items={items} />);
  return (
    <>
      <AllDayRow {...props} onDrop={handleDrop} onShowItems={showItems} />
      <HourGrid {...props} onDrop={handleDrop} onShowItems={showItems} />
    </>
  );
}
