import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/basics/Button";
import { IconButton } from "@/components/basics/IconButton";
import { FieldRow } from "@/components/forms/FieldRow";
import { useDialog } from "@/components/overlays/use-dialog";

type RestorableRowProps = {
  title: string;
  description: string;
  onRestore?(): void;
  /** Called after the user has confirmed. */
  onDelete(): void;
};

export function RestorableRow({ title, description, onRestore, onDelete }: RestorableRowProps) {
  const showDialog = useDialog();

  async function confirmDeletion() {
    const choice = await showDialog({
      title: t`Delete “${title}” now?`,
      message: t`You won't be able to restore it from here.`,
      choices: [{ value: "delete", label: t`Delete`, variant: "danger" }],
    });
    if (choice) onDelete();
  }

  return (
    <View aria-label={`${title}, ${description}`} role="group">
      <FieldRow description={description} label={title}>
        <View style={styles.buttons}>
          {onRestore && <Button label={t`Restore`} onPress={onRestore} variant="tinted" />}
          <IconButton icon="trash-outline" label={t`Delete now`} onPress={confirmDeletion} />
        </View>
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row" } });
