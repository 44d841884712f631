import { t } from "@lingui/core/macro";
import { View } from "react-native";

import { defineStyles, usePalette } from "@/hooks/use-styles";
import { size } from "@/theme/tokens";

import { Icon } from "../basics/Icon";
import { IconButton } from "../basics/IconButton";
import { getRowStyle } from "../layout/row-style";

import { FieldError } from "./FieldError";
import { WrappingField } from "./WrappingField";

type AddFieldProps = {
  label: string;
  value: string;
  error?: string;
  onChangeText(text: string): void;
  onSubmit(): void;
  onPasteLines?(text: string): void;
};

/** The last row of a list, for adding entries one after another. */
export function AddField({ value, error, onSubmit, ...props }: AddFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const hasText = value.trim() !== "";
  return (
    <>
      <View style={styles.row}>
        <View style={styles.icon}>
          <Icon name="add" size={26} tone="accent" />
        </View>
        <WrappingField
          {...props}
          enterKeyHint="next"
          onSubmit={hasText ? onSubmit : undefined}
          placeholderTextColor={palette.accent}
          style={styles.input}
          value={value}
        />
        {hasText && (
          <IconButton icon="arrow-up" label={t`Add`} onPress={onSubmit} variant="tinted" />
        )}
      </View>
      <FieldError message={error} />
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { ...getRowStyle(palette), minHeight: size.row },
  icon: { paddingStart: 2, width: size.touchTarget },
  input: { flex: 1 },
}));
