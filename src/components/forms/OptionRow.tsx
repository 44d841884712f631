import { Icon } from "../basics/Icon";
import { Touchable } from "../basics/Touchable";

import { FieldRow, type FieldRowProps } from "./FieldRow";

type OptionRowProps = FieldRowProps & {
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress(): void;
};

const ICONS = {
  radio: { selected: "radio-button-on", unselected: "radio-button-off" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
} as const;

export function OptionRow({ role, isSelected, onPress, ...row }: OptionRowProps) {
  return (
    <Touchable
      aria-checked={isSelected}
      aria-label={row.label}
      onPress={() => onPress()}
      role={role}
    >
      <FieldRow {...row}>
        <Icon
          name={ICONS[role][isSelected ? "selected" : "unselected"]}
          tone={isSelected ? "accent" : "quietText"}
        />
      </FieldRow>
    </Touchable>
  );
}
