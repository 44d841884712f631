import { plural, t } from "@lingui/core/macro";
import { clamp } from "es-toolkit";

import type { DeletedItem } from "@/db/queries/deleted-items";
import { useCommand } from "@/hooks/use-command";
import { useTimeContext } from "@/hooks/use-time-context";
import { useToast } from "@/hooks/use-toast";
import { DAY_MS } from "@/lib/date/calendar-date";
import { formatDate } from "@/lib/date/format";
import { DELETED_ITEM_RETENTION_DAYS } from "@/lib/items/item";
import { truncateText } from "@/lib/text/truncate";
import { trashCommands } from "@/store/trash-api";

import { RestorableRow } from "./RestorableRow";

const TITLE_LENGTH = 60;

export function DeletedItemRow({ item }: { item: DeletedItem }) {
  const timeContext = useTimeContext();
  const restoreItem = useCommand(trashCommands.restoreItem);
  const purgeItem = useCommand(trashCommands.purgeItem);
  const showToast = useToast();
  const { type, id } = item;
  const title = truncateText(item.title.replace(/\s+/g, " ").trim(), TITLE_LENGTH) || t`No text`;

  async function handleRestore() {
    const { ok } = await restoreItem({ type, id });
    // A toast outlives the screen, and so the unlocked diary: it must not quote an entry.
    if (ok) showToast({ message: type === "diary" ? t`Restored` : t`Restored “${title}”` });
  }

  const date = item.date ? formatDate(item.date, "dayMonthYear", timeContext) : "";
  const typeLabel = {
    task: t`Task`,
    event: t`Event, ${date}`,
    goal: t`Goal`,
    habit: t`Habit`,
    note: t`Note`,
    diary: t`Diary, ${date}`,
  }[type];
  const elapsedDayCount = Math.floor((timeContext.now - item.deletedAt) / DAY_MS);
  const dayCount = clamp(
    DELETED_ITEM_RETENTION_DAYS - elapsedDayCount,
    1,
    DELETED_ITEM_RETENTION_DAYS,
  );
  const timeLeft = plural(dayCount, { one: "# day left", other: "# days left" });

  return (
    <RestorableRow
      description={`${typeLabel} · ${timeLeft}`}
      onDelete={() => purgeItem({ type, id })}
      onRestore={handleRestore}
      title={title}
    />
  );
}
