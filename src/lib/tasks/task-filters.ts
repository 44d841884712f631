import type { Priority } from "./priority";

export type TaskFilters = {
  labelId: string | null;
  priority: Priority | null;
  memberId: string | null;
  completed: boolean;
};

export const NO_TASK_FILTERS: TaskFilters = {
  labelId: null,
  priority: null,
  memberId: null,
  completed: false,
};
