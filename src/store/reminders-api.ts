import { REMINDER_SOURCE_KINDS } from "@/commands/reminders/reconciler";
import { respondToNotification } from "@/commands/reminders/respond";
import { saveReminders } from "@/commands/reminders/save-reminders";
import { selectReminderDrafts } from "@/db/queries/reminder-drafts";
import { selectTodayReminders } from "@/db/queries/today-reminders";

import { api, defineCommand, defineQuery } from "./api";

export const {
  useListRemindersQuery,
  useListTodayRemindersQuery,
  endpoints: reminderCommands,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listReminders: build.query(defineQuery(["reminder"], selectReminderDrafts)),
    listTodayReminders: build.query(
      defineQuery([...REMINDER_SOURCE_KINDS, "minute"], (reader, _input: void, timeContext) =>
        selectTodayReminders(reader, timeContext),
      ),
    ),
    saveReminders: build.mutation(defineCommand(saveReminders)),
    respondToNotification: build.mutation(defineCommand(respondToNotification)),
  }),
});
