import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { NO_TASK_FILTERS, type TaskFilters } from "@/lib/tasks/task";

import { tagCommands } from "./tags-api";

/** What each tab is showing. */
export const viewSlice = createSlice({
  name: "view",
  initialState: { taskFilters: NO_TASK_FILTERS },
  reducers: {
    taskFiltersChanged(state, action: PayloadAction<Partial<TaskFilters>>) {
      Object.assign(state.taskFilters, action.payload);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(tagCommands.deleteTag.matchFulfilled, ({ taskFilters }, action) => {
      const { id } = action.meta.arg.originalArgs;
      if (taskFilters.labelId === id) taskFilters.labelId = null;
      if (taskFilters.memberId === id) taskFilters.memberId = null;
    }),
});

export const { taskFiltersChanged } = viewSlice.actions;
