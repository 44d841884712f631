import { saveHabit, setHabitArchived, setHabitDay } from "@/commands/habits";
import { selectHabitDetail, selectHabitDraft, selectHabitSummaries } from "@/db/queries/habits";

import { api, defineCommand, defineQuery } from "./api";

const habitQueries = api.injectEndpoints({
  endpoints: (build) => ({
    listHabits: build.query(
      defineQuery(["habit", "day"], (reader, _input: void, timeContext) =>
        selectHabitSummaries(reader, timeContext),
      ),
    ),
    getHabit: build.query(defineQuery(["habit", "day"], selectHabitDetail)),
    getHabitDraft: build.query(defineQuery(["habit"], selectHabitDraft)),
  }),
});

export const { useListHabitsQuery, useGetHabitQuery, useGetHabitDraftQuery } = habitQueries;

export const habitCommands = api.injectEndpoints({
  endpoints: (build) => ({
    saveHabit: build.mutation(defineCommand(saveHabit)),
    setHabitArchived: build.mutation(defineCommand(setHabitArchived)),
    setHabitDay: build.mutation({
      ...defineCommand(setHabitDay),
      onQueryStarted({ habitId, date, mark }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          habitQueries.util.updateQueryData("listHabits", undefined, (habits) => {
            const marks = habits.find((habit) => habit.id === habitId)?.marks ?? {};
            if (mark) marks[date] = mark;
            else delete marks[date];
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
  }),
}).endpoints;
