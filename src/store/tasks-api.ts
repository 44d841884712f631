import { addTasks } from "@/commands/tasks/add-tasks";
import { catchUpTasks } from "@/commands/tasks/catch-up";
import { completeTask, reopenTask } from "@/commands/tasks/complete-task";
import { saveTasks, setSubtasksDone } from "@/commands/tasks/edit-task";
import { skipOccurrence } from "@/commands/tasks/skip-occurrence";
import { undoTaskMove } from "@/commands/tasks/task-move-undo";
import type { Page } from "@/db/page";
import { countTasks, selectTodayProgress } from "@/db/queries/task-counts";
import { selectTaskDetail } from "@/db/queries/task-detail";
import { selectTaskPage, selectTodayTaskPage, type TaskCursor } from "@/db/queries/task-lists";
import type { TaskSummary } from "@/lib/tasks/task";
import type { TaskFilters } from "@/lib/tasks/task-filters";

import { api, type CacheTag, defineCommand, definePaging, defineQuery } from "./api";

type TaskPage = Page<TaskSummary, TaskCursor>;

const TASK_TAGS: CacheTag[] = ["task", "label", "member", "day"];

const taskQueries = api.injectEndpoints({
  endpoints: (build) => ({
    listTodayTasks: build.infiniteQuery<TaskPage, void, TaskCursor>({
      infiniteQueryOptions: definePaging<TaskCursor>([]),
      ...defineQuery([...TASK_TAGS, "minute"], (reader, { pageParam }, timeContext) =>
        selectTodayTaskPage(reader, pageParam, timeContext),
      ),
    }),
    listTasks: build.infiniteQuery<TaskPage, TaskFilters, TaskCursor>({
      infiniteQueryOptions: definePaging<TaskCursor>([]),
      ...defineQuery(TASK_TAGS, (reader, { queryArg, pageParam }, timeContext) =>
        selectTaskPage(reader, queryArg, pageParam, timeContext),
      ),
    }),
    countTasks: build.query(defineQuery(TASK_TAGS, countTasks)),
    getTodayProgress: build.query(
      defineQuery(["task", "day"], (reader, _input: void, timeContext) =>
        selectTodayProgress(reader, timeContext),
      ),
    ),
    getTask: build.query(defineQuery([...TASK_TAGS, "goal"], selectTaskDetail)),
  }),
});

export const {
  useListTodayTasksInfiniteQuery,
  useListTasksInfiniteQuery,
  useCountTasksQuery,
  useGetTodayProgressQuery,
  useGetTaskQuery,
} = taskQueries;

export const taskCommands = api.injectEndpoints({
  endpoints: (build) => ({
    saveTasks: build.mutation(defineCommand(saveTasks)),
    addTasks: build.mutation(defineCommand(addTasks)),
    catchUpTasks: build.mutation(defineCommand(catchUpTasks)),
    skipOccurrence: build.mutation(defineCommand(skipOccurrence)),
    undoTaskMove: build.mutation(defineCommand(undoTaskMove)),
    completeTask: build.mutation(defineCommand(completeTask)),
    reopenTask: build.mutation(defineCommand(reopenTask)),
    setSubtasksDone: build.mutation({
      ...defineCommand(setSubtasksDone),
      onQueryStarted({ taskId, subtaskIds, done }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          taskQueries.util.updateQueryData("getTask", taskId, (detail) => {
            for (const subtask of detail?.draft.subtasks ?? []) {
              if (subtaskIds.includes(subtask.id)) subtask.done = done;
            }
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
  }),
}).endpoints;
