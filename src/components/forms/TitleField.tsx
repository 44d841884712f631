import { Keyboard } from "react-native";

import { FieldError } from "./FieldError";
import { WrappingField } from "./WrappingField";

type TitleFieldProps = {
  label: string;
  value: string;
  error?: string;
  autoFocus?: boolean;
  onChange(value: string): void;
};

export function TitleField({ error, onChange, ...props }: TitleFieldProps) {
  return (
    <>
      <WrappingField
        {...props}
        onChangeText={onChange}
        onSubmit={Keyboard.dismiss}
        variant="heading"
      />
      <FieldError message={error} />
    </>
  );
}
