import { useCloseOverlay } from "@/hooks/use-overlay";

import type { IconName } from "../basics/Icon";
import { ButtonRow } from "../forms/ButtonRow";

import { Sheet } from "./Sheet";

type MenuItem = { icon: IconName; label: string; isHidden?: boolean; onPress(): void };

type MenuSheetProps = { title: string; items: MenuItem[] };

export function MenuSheet({ title, items }: MenuSheetProps) {
  const closeOverlay = useCloseOverlay();
  return (
    <Sheet title={title}>
      {items
        .filter((item) => !item.isHidden)
        .map((item) => (
          <ButtonRow
            icon={item.icon}
            key={item.label}
            label={item.label}
            onPress={() => {
              closeOverlay();
              item.onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
