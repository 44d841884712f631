import { t } from "@lingui/core/macro";
import { useState } from "react";

import { useCloseOverlay } from "@/hooks/use-overlay";
import type { CalendarDate } from "@/lib/date/calendar-date";

import { Button } from "../basics/Button";
import { PickerRow } from "../forms/DateTimeRow";
import { Sheet } from "../overlays/Sheet";

type DateSheetProps = {
  title: string;
  value: CalendarDate;
  onChange(date: CalendarDate): void;
  onClear?(): void;
};

export function DateSheet({ title, value, onChange, onClear }: DateSheetProps) {
  const closeOverlay = useCloseOverlay();
  const [date, setDate] = useState(value);

  function confirmDate() {
    closeOverlay();
    onChange(date);
  }

  function clearDate() {
    closeOverlay();
    onClear?.();
  }

  return (
    <Sheet isDirty={date !== value} onConfirm={confirmDate} title={title}>
      <PickerRow label={t`Date`} mode="date" onChange={setDate} value={date} />
      {onClear && <Button label={t`No date`} onPress={clearDate} />}
    </Sheet>
  );
}
