import { View } from "react-native";

import { Chip } from "../basics/Chip";
import { ChipGroup } from "../basics/ChipGroup";

type ChipChoiceProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

export function ChipChoice<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: ChipChoiceProps<Value>) {
  return (
    <View aria-label={label} role="radiogroup">
      <ChipGroup>
        {options.map((option) => (
          <Chip
            isSelected={option.value === value}
            key={option.label}
            label={option.label}
            onPress={() => onChange(option.value)}
            role="radio"
          />
        ))}
      </ChipGroup>
    </View>
  );
}
