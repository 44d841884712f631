import { createAction, createReducer } from "@reduxjs/toolkit";

import type { TimeContext } from "@/lib/date/time-context";

export const timeChanged = createAction<TimeContext>("time/changed");

export function createTimeReducer(initialState: TimeContext) {
  return createReducer(initialState, (builder) =>
    builder.addCase(timeChanged, (_state, action) => action.payload),
  );
}
