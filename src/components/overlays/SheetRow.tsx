import { t } from "@lingui/core/macro";
import type { PropsWithChildren } from "react";

import { useOverlay } from "@/hooks/use-overlay";

import type { IconName } from "../basics/Icon";
import { ButtonRow } from "../forms/ButtonRow";

type SheetRowProps = PropsWithChildren<{ icon: IconName; label: string; value?: string | null }>;

/** A form row that shows `value` and opens `children` as a sheet. */
export function SheetRow({ icon, label, value, children }: SheetRowProps) {
  const openOverlay = useOverlay();
  return (
    <ButtonRow
      icon={icon}
      isUnset={!value}
      label={label}
      onPress={() => openOverlay(children)}
      value={value || t`None`}
    />
  );
}
