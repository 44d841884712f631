import { t } from "@lingui/core/macro";

import { defineStyles } from "@/hooks/use-styles";

import { FieldError } from "./FieldError";
import { TextField } from "./TextField";

type NotesFieldProps = { value: string; error?: string; onChange(value: string): void };

export function NotesField({ value, error, onChange }: NotesFieldProps) {
  const styles = useStyles();
  return (
    <>
      <TextField
        label={t`Notes`}
        multiline
        onChangeText={onChange}
        style={styles.input}
        value={value}
      />
      <FieldError message={error} />
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  input: { borderBottomWidth: 1, borderColor: palette.hairline, maxHeight: 240 },
}));
