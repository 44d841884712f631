import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { useSeriesScope } from "@/components/events/use-series-scope";
import { useCommand } from "@/hooks/use-command";
import { useTimeContext } from "@/hooks/use-time-context";
import { useToast } from "@/hooks/use-toast";
import type { GridDrop } from "@/lib/calendar/grid-drag";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { canSeriesFollowMove } from "@/lib/events/edit-event";
import type { EventSpan } from "@/lib/events/event";
import { getSpanStart } from "@/lib/events/span";
import type { RepeatRule } from "@/lib/repeat/rule";
import { formatDue } from "@/lib/tasks/due";
import type { TaskDue } from "@/lib/tasks/task";
import { calendarCommands } from "@/store/calendar-api";
import { taskCommands } from "@/store/tasks-api";

function getStartAsDue(span: EventSpan): TaskDue {
  return span.allDay
    ? { dueAt: null, dueDate: span.startDate }
    : { dueAt: span.startAt, dueDate: null };
}

export function useItemMoves() {
  const timeContext = useTimeContext();
  const showToast = useToast();
  const askForScope = useSeriesScope();
  const rescheduleTask = useCommand(calendarCommands.rescheduleTask);
  const undoTaskMove = useCommand(taskCommands.undoTaskMove);
  const moveEvent = useCommand(calendarCommands.moveEvent);
  const undoEventChange = useCommand(calendarCommands.undoEventChange);

  function offerUndo(start: TaskDue, undo: () => void) {
    const time = formatDue(start, timeContext) ?? t`No date`;
    showToast({
      key: "item-moved",
      message: t`Moved to ${time}`,
      action: { label: t`Undo`, onPress: undo },
    });
  }

  async function moveTask(id: string, due: TaskDue) {
    const result = await rescheduleTask({ ...due, id });
    if (result.ok) offerUndo(due, () => undoTaskMove(result.value));
  }

  function chooseScope(rule: RepeatRule | null, fromDate: CalendarDate, toDate: CalendarDate) {
    if (!rule) return "all";
    return canSeriesFollowMove(rule, fromDate, toDate)
      ? askForScope(t`Move which events?`)
      : "this";
  }

  async function handleDrop({ item, span }: GridDrop) {
    const start = getStartAsDue(span);
    if (!item) return router.navigate(`/event/new?startAt=${start.dueAt}`);
    if (item.type !== "event") return moveTask(item.id, start);

    const scope = await chooseScope(item.rule, item.date, getSpanStart(span).date);
    const result = scope && (await moveEvent({ id: item.id, date: item.date, scope, span }));
    if (result?.ok) offerUndo(start, () => undoEventChange(result.value));
  }

  return { moveTask, handleDrop };
}
