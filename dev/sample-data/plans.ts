import { saveEvent } from "@/commands/events/edit-event";
import { saveGoal } from "@/commands/goals";
import { completeTask } from "@/commands/tasks/complete-task";
import { saveTasks } from "@/commands/tasks/edit-task";
import { addCalendarDays } from "@/lib/date/calendar-date";
import { readTimeContext } from "@/lib/date/time-context";
import { toInstant } from "@/lib/date/time-zone";
import type { EventSpan } from "@/lib/events/event";
import { getSpanStart } from "@/lib/events/span";
import { buildRule, createEndlessSeries } from "@/lib/repeat/build-rule";
import { createTaskDraft } from "@/lib/tasks/task";
import type { Services } from "@/services";
import { SWATCHES } from "@/theme/palette";

export async function addSamplePlans(services: Services) {
  const { createId, clock } = services.ports;
  const { today, timeZone } = readTimeContext(clock);

  function createSpan(dayOffset: number, startTime: string, endTime: string): EventSpan {
    const date = addCalendarDays(today, dayOffset);
    return {
      allDay: false,
      startAt: toInstant({ date, time: startTime }, timeZone),
      endAt: toInstant({ date, time: endTime }, timeZone),
      timeZone,
    };
  }

  const visit: EventSpan = {
    allDay: true,
    startDate: addCalendarDays(today, 2),
    endDate: addCalendarDays(today, 3),
  };
  const events = [
    {
      title: "Stats",
      colour: SWATCHES.blue,
      span: createSpan(-3, "09:00", "10:30"),
      isWeekly: true,
    },
    { title: "Lunch", colour: SWATCHES.orange, span: createSpan(-2, "12:30", "13:30") },
    { title: "Lab", colour: SWATCHES.blue, span: createSpan(-1, "15:00", "17:00"), isWeekly: true },
    { title: "Design review", colour: SWATCHES.purple, span: createSpan(0, "11:00", "12:00") },
    {
      title: "Swim",
      colour: SWATCHES.berry,
      span: createSpan(2, "10:00", "12:00"),
      isWeekly: true,
    },
    { title: "Gran visits", colour: SWATCHES.green, span: visit },
  ];
  for (const { isWeekly, ...fields } of events) {
    const start = getSpanStart(fields.span);
    const rule = isWeekly ? buildRule("weekly", createEndlessSeries(start)) : null;
    await saveEvent(services, {
      draft: { ...fields, id: createId(), notes: "", rule, reminders: [] },
      date: start.date,
      scope: "all",
    });
  }

  const firstTask = createTaskDraft(createId(), { title: "Buy running shoes" });
  const secondTask = createTaskDraft(createId(), { title: "Run 5 km without stopping" });
  await saveTasks(services, [secondTask, firstTask]);
  await saveGoal(services, {
    id: createId(),
    title: "Run a 10K",
    targetDate: addCalendarDays(today, 17),
    taskIds: [firstTask.id, secondTask.id],
    newTasks: [],
  });
  await completeTask(services, { id: firstTask.id, openSubtasks: "keep" });
}
