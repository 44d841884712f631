import { t } from "@lingui/core/macro";
import { useRef } from "react";
import { type TextInput, View } from "react-native";

import { useOverlay } from "@/hooks/use-overlay";
import { defineStyles } from "@/hooks/use-styles";
import { space } from "@/theme/tokens";

import { IconButton } from "../basics/IconButton";
import { FieldError } from "../forms/FieldError";
import { WrappingField } from "../forms/WrappingField";

import { EntryChips } from "./EntryChips";
import { QuickAddSheet } from "./QuickAddSheet";
import { type EntryFormOptions, useEntryForm } from "./use-entry-form";

export function EntryBar({ defaults, onAddTasks }: EntryFormOptions) {
  const styles = useStyles();
  const openOverlay = useOverlay();
  const inputRef = useRef<TextInput>(null);
  const form = useEntryForm({ defaults, onAddTasks });

  function dismissChip(key: string) {
    form.dismissChip(key);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <FieldError message={form.error} />
      {form.chips.length > 0 && (
        <View style={styles.chips}>
          <EntryChips chips={form.chips} onDismiss={dismissChip} />
        </View>
      )}
      <View style={styles.bar}>
        <IconButton
          icon="add"
          label={t`Quick add`}
          onPress={() => openOverlay(<QuickAddSheet dueDate={defaults.dueDate} />)}
          variant="tinted"
        />
        <WrappingField
          label={t`Add a task`}
          onChangeText={form.changeText}
          onFocus={form.preloadParser}
          onPasteLines={form.pasteLines}
          onSubmit={form.submitEntry}
          ref={inputRef}
          style={styles.input}
          value={form.text}
        />
        <IconButton
          disabled={!form.hasText}
          icon="arrow-up"
          label={t`Add`}
          onPress={form.submitEntry}
          variant="filled"
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { paddingBottom: space.sm, paddingHorizontal: space.md },
  chips: { borderColor: palette.hairline, borderTopWidth: 1 },
  bar: {
    alignItems: "center",
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderRadius: 28,
    borderWidth: 1,
    boxShadow: `0 2px 10px ${palette.shadow}`,
    flexDirection: "row",
    gap: space.md,
    padding: 5,
  },
  input: { flex: 1, maxHeight: 120 },
}));
