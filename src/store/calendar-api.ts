import { deleteEvent, moveEvent, saveEvent } from "@/commands/events/edit-event";
import { undoEventChange } from "@/commands/events/event-undo";
import { rescheduleTask } from "@/commands/tasks/reschedule-task";
import { selectCalendarItems } from "@/db/queries/calendar";
import { selectEventItems, selectEventOccurrence } from "@/db/queries/events";
import { selectUnscheduledTasks } from "@/db/queries/task-choices";

import { api, defineCommand, defineQuery } from "./api";

export const {
  useListCalendarItemsQuery,
  useListEventsQuery,
  useGetEventOccurrenceQuery,
  useListUnscheduledTasksQuery,
  endpoints: calendarCommands,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listCalendarItems: build.query(
      defineQuery(["event", "task", "goal", "day"], selectCalendarItems),
    ),
    listEvents: build.query(defineQuery(["event", "day"], selectEventItems)),
    getEventOccurrence: build.query(defineQuery(["event"], selectEventOccurrence)),
    listUnscheduledTasks: build.query(defineQuery(["task", "minute"], selectUnscheduledTasks)),
    saveEvent: build.mutation(defineCommand(saveEvent)),
    moveEvent: build.mutation(defineCommand(moveEvent)),
    deleteEvent: build.mutation(defineCommand(deleteEvent)),
    undoEventChange: build.mutation(defineCommand(undoEventChange)),
    rescheduleTask: build.mutation(defineCommand(rescheduleTask)),
  }),
});
