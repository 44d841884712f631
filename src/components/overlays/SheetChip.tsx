import type { PropsWithChildren } from "react";

import { useOverlay } from "@/hooks/use-overlay";

import { Chip } from "../basics/Chip";
import type { IconName } from "../basics/Icon";

type SheetChipProps = PropsWithChildren<{ label: string; icon?: IconName; value?: string | null }>;

/** A chip that shows `value`, or `label` without one, and opens `children` as a sheet. */
export function SheetChip({ label, icon, value, children }: SheetChipProps) {
  const openOverlay = useOverlay();
  return (
    <Chip
      accessibleName={value ? `${label}, ${value}` : label}
      icon={icon}
      isSelected={Boolean(value)}
      label={value ?? label}
      onPress={() => openOverlay(children)}
      trailingIcon="chevron-down"
    />
  );
}
