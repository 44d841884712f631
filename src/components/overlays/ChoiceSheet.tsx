import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useCloseOverlay } from "@/hooks/use-overlay";

import { OptionRow } from "../forms/OptionRow";

import { Sheet } from "./Sheet";

type Choice<Value> = { value: Value; label: string; leading?: ReactNode };

type ChoiceSheetProps<Value> = PropsWithChildren<{
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}>;

/** Picks one value and closes. `children` follow the choices. */
export function ChoiceSheet<Value extends string | null>({
  title,
  choices,
  value,
  onChange,
  children,
}: ChoiceSheetProps<Value>) {
  const closeOverlay = useCloseOverlay();
  return (
    <Sheet title={title}>
      <View aria-label={title} role="radiogroup">
        {choices.map((choice) => (
          <OptionRow
            isSelected={choice.value === value}
            key={String(choice.value)}
            label={choice.label}
            leading={choice.leading}
            onPress={() => {
              closeOverlay();
              onChange(choice.value);
            }}
            role="radio"
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
