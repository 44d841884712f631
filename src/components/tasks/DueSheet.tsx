import { t } from "@lingui/core/macro";
import { useState } from "react";

import { useCloseOverlay } from "@/hooks/use-overlay";
import { useTimeContext } from "@/hooks/use-time-context";
import { addCalendarDays, getWeekStart } from "@/lib/date/calendar-date";
import { getNextFullHour } from "@/lib/date/time-context";
import { createDue, getDueDate, getDueTime } from "@/lib/tasks/due";
import type { TaskDue } from "@/lib/tasks/task";

import { Button } from "../basics/Button";
import { Chip } from "../basics/Chip";
import { ChipGroup } from "../basics/ChipGroup";
import { PickerRow } from "../forms/DateTimeRow";
import { SwitchRow } from "../forms/SwitchRow";
import { Sheet } from "../overlays/Sheet";

const MONDAY = 1;

type DueSheetProps = { title: string; value: TaskDue; onChange(value: TaskDue): void };

export function DueSheet({ title, value, onChange }: DueSheetProps) {
  const timeContext = useTimeContext();
  const { today, timeZone } = timeContext;
  const closeOverlay = useCloseOverlay();
  const initialDate = getDueDate(value, timeZone) ?? today;
  const initialTime = getDueTime(value, timeZone);
  const [date, setDate] = useState(initialDate);
  const [time, setTime] = useState(initialTime);

  const shortcuts = [
    { label: t`Today`, date: today },
    { label: t`Tomorrow`, date: addCalendarDays(today, 1) },
    { label: t`Next week`, date: addCalendarDays(getWeekStart(today, MONDAY), 7) },
  ];

  function confirmDue(due: TaskDue) {
    closeOverlay();
    onChange(due);
  }

  return (
    <Sheet
      isDirty={date !== initialDate || time !== initialTime}
      onConfirm={() => confirmDue(createDue(date, time, timeZone))}
      title={title}
    >
      <ChipGroup>
        {shortcuts.map((shortcut) => (
          <Chip
            isSelected={shortcut.date === date}
            key={shortcut.label}
            label={shortcut.label}
            onPress={() => setDate(shortcut.date)}
          />
        ))}
      </ChipGroup>
      <PickerRow label={t`Date`} mode="date" onChange={setDate} value={date} />
      <SwitchRow
        icon="sunny-outline"
        label={t`All day`}
        onChange={(isAllDay) => setTime(isAllDay ? null : getNextFullHour(timeContext).time)}
        value={time === null}
      />
      {time !== null && <PickerRow label={t`Time`} mode="time" onChange={setTime} value={time} />}
      <Button label={t`No date`} onPress={() => confirmDue({ dueAt: null, dueDate: null })} />
    </Sheet>
  );
}
