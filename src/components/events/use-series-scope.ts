import { t } from "@lingui/core/macro";

import type { SeriesScope } from "@/lib/events/series";

import { useDialog } from "../overlays/use-dialog";

/** Returns a function that asks which occurrences of a repeating event a change applies to. */
export function useSeriesScope() {
  const showDialog = useDialog();
  return (title: string, { allowsSingle = true, isDestructive = false } = {}) => {
    const variant = isDestructive ? "danger" : "tinted";
    const choices: { value: SeriesScope; label: string }[] = [
      { value: "this", label: t`This one` },
      { value: "following", label: t`This and following` },
      { value: "all", label: t`All` },
    ];
    return showDialog({
      title,
      choices: choices
        .filter(({ value }) => allowsSingle || value !== "this")
        .map((choice) => ({ ...choice, variant })),
    });
  };
}
