import { t } from "@lingui/core/macro";

import { ItemFallback } from "@/components/layout/ItemFallback";
import { useNewId } from "@/hooks/use-services";
import type { CalendarDate } from "@/lib/date/calendar-date";
import { createTaskDraft } from "@/lib/tasks/task";
import { useGetTaskQuery } from "@/store/tasks-api";

import { TaskForm } from "./TaskForm";

export function NewTaskScreen({ dueDate }: { dueDate: CalendarDate | null }) {
  const id = useNewId();
  return <TaskForm saved={createTaskDraft(id, { dueDate })} status="new" />;
}

type TaskScreenProps = {
  id: string;
  projectedDate: CalendarDate | null;
  startsCompletion: boolean;
};

export function TaskScreen({ id, projectedDate, startsCompletion }: TaskScreenProps) {
  const query = useGetTaskQuery(id);
  const detail = query.currentData;
  if (!detail) return <ItemFallback query={query} title={t`Task`} />;
  return (
    <TaskForm
      continuesSeries={detail.continuesSeries}
      key={id}
      projectedDate={projectedDate}
      saved={detail.draft}
      startsCompletion={startsCompletion}
      status={detail.completedAt === null ? "open" : "completed"}
    />
  );
}
