import { t } from "@lingui/core/macro";

import { TagChoiceSheet } from "@/components/tags/TagChoiceSheet";

type AssigneeSheetProps = {
  value: string | null;
  noneLabel?: string;
  onChange(id: string | null): void;
};

export function AssigneeSheet({ noneLabel, ...props }: AssigneeSheetProps) {
  return (
    <TagChoiceSheet
      {...props}
      canCreate
      kind="member"
      noneLabel={noneLabel ?? t`Nobody`}
      title={t`Assignee`}
    />
  );
}
