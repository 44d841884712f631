import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type CalendarView, DEFAULT_CALENDAR_VIEW } from "@/lib/calendar/period";
import { DEFAULT_NOTE_VIEW, type NoteView } from "@/lib/notes/note-view";
import { NO_TASK_FILTERS, type TaskFilters } from "@/lib/tasks/task-filters";

import { tagCommands } from "./tags-api";

/** What each tab is showing. */
export const viewSlice = createSlice({
  name: "view",
  initialState: {
    taskFilters: NO_TASK_FILTERS,
    notes: DEFAULT_NOTE_VIEW,
    calendar: DEFAULT_CALENDAR_VIEW,
  },
  reducers: {
    calendarViewChanged(state, action: PayloadAction<Partial<CalendarView>>) {
      Object.assign(state.calendar, action.payload);
    },
    taskFiltersChanged(state, action: PayloadAction<Partial<TaskFilters>>) {
      Object.assign(state.taskFilters, action.payload);
    },
    noteViewChanged(state, action: PayloadAction<Partial<NoteView>>) {
      Object.assign(state.notes, action.payload);
    },
  },
  // Drops a filter whose tag no longer exists.
  extraReducers: (builder) =>
    builder.addMatcher(tagCommands.listTags.matchFulfilled, ({ taskFilters, notes }, action) => {
      const kind = action.meta.arg.originalArgs;
      const keepExisting = (id: string | null) =>
        action.payload.find((tag) => tag.id === id)?.id ?? null;
      if (kind === "label") taskFilters.labelId = keepExisting(taskFilters.labelId);
      if (kind === "member") taskFilters.memberId = keepExisting(taskFilters.memberId);
      if (kind === "category") notes.categoryId = keepExisting(notes.categoryId);
    }),
});

export const { taskFiltersChanged, noteViewChanged, calendarViewChanged } = viewSlice.actions;
