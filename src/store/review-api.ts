import { selectHabitMoods } from "@/db/diary/habit-moods";
import { selectDayActivity, selectWeeklyCompletions } from "@/db/queries/day-activity";

import { api, defineQuery } from "./api";
import { defineDiaryQuery, diaryApi } from "./diary-base-api";

export const { useGetDayActivityQuery, useListWeeklyCompletionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getDayActivity: build.query(defineQuery(["event", "task", "habit", "day"], selectDayActivity)),
    listWeeklyCompletions: build.query(defineQuery(["task", "day"], selectWeeklyCompletions)),
  }),
});

export const { useListHabitMoodsQuery } = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    listHabitMoods: build.query(defineDiaryQuery(["diary", "habit"], selectHabitMoods)),
  }),
});
