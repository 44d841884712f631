import { plural, t } from "@lingui/core/macro";
import { uniq } from "es-toolkit";

import type { PastedList } from "@/lib/quick-add/pasted-list";
import { truncateText } from "@/lib/text/truncate";

import { useDialog } from "../overlays/use-dialog";

const MAX_HEADING_LENGTH = 60;

function describeItems({ items }: PastedList): string {
  const tickedCount = items.filter(({ done }) => done).length;
  const names = uniq(
    items.flatMap(({ assignee }) => (assignee?.id === null ? assignee.name : [])),
  ).join(", ");
  return [
    plural(items.length, { one: "# item.", other: "# items." }),
    tickedCount > 0 && plural(tickedCount, { one: "# is ticked.", other: "# are ticked." }),
    names && t`Adds ${names} to your members.`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** Returns a function that asks how to add a pasted list, and resolves to null on Cancel. */
export function usePasteDialog() {
  const showDialog = useDialog();

  return (list: PastedList) => {
    const heading = list.heading && truncateText(list.heading, MAX_HEADING_LENGTH);
    const checklist = { value: "checklist", label: t`One checklist` } as const;
    const separate = { value: "separate", label: t`Separate tasks` } as const;
    return showDialog({
      title: heading ? t`Add “${heading}”?` : t`Add the pasted lines?`,
      message: describeItems(list),
      // Only a checklist can keep the ticks.
      choices: list.items.some(({ done }) => done) ? [checklist] : [separate, checklist],
    });
  };
}
