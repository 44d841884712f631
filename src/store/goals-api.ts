import { saveGoal } from "@/commands/goals";
import { selectGoalDetail, selectGoalSummaries, selectGoalTitles } from "@/db/queries/goals";
import { selectTaskChoices } from "@/db/queries/task-choices";

import { api, defineCommand, defineQuery } from "./api";

export const {
  useListGoalsQuery,
  useListGoalTitlesQuery,
  useGetGoalQuery,
  useListTaskChoicesQuery,
  endpoints: goalCommands,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listGoals: build.query(
      defineQuery(["goal", "task"], (reader, _input: void) => selectGoalSummaries(reader)),
    ),
    listGoalTitles: build.query(
      defineQuery(["goal"], (reader, _input: void) => selectGoalTitles(reader)),
    ),
    getGoal: build.query(defineQuery(["goal", "task"], selectGoalDetail)),
    listTaskChoices: build.query(defineQuery(["task"], selectTaskChoices)),
    saveGoal: build.mutation(defineCommand(saveGoal)),
  }),
});
