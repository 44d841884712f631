import { TaskCheckbox } from "@/components/tasks/TaskCheckbox";
import type { CalendarItem } from "@/lib/calendar/calendar-item";

/** Renders nothing unless `item` is a task that exists. */
export function CalendarTaskCheckbox({
  item,
  isCentered,
}: {
  item: CalendarItem;
  isCentered?: boolean;
}) {
  if (item.type !== "task" || item.status === "projected") return null;
  return (
    <TaskCheckbox
      id={item.id}
      isCentered={isCentered}
      isCompleted={item.status === "completed"}
      openSubtaskCount={item.openSubtaskCount}
      title={item.title}
    />
  );
}
