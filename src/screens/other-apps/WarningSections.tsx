import { t } from "@lingui/core/macro";
import { Fragment } from "react";

import { SectionHeading } from "@/components/layout/SectionHeading";
import { groupWarnings, type ImportWarning } from "@/lib/import/warnings";

import { WarningItem } from "./WarningItem";

export function WarningSections({ warnings }: { warnings: ImportWarning[] }) {
  const { omissions, changes } = groupWarnings(warnings);
  const sections = [
    { title: t`Left out`, groups: omissions },
    { title: t`Changed to fit`, groups: changes },
  ];
  return sections
    .filter(({ groups }) => groups.length > 0)
    .map(({ title, groups }) => (
      <Fragment key={title}>
        <SectionHeading title={title} />
        {groups.map((group) => (
          <WarningItem key={group.message} {...group} />
        ))}
      </Fragment>
    ));
}
