import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/basics/Button";
import { ThemedText } from "@/components/basics/ThemedText";
import { SwitchRow } from "@/components/forms/SwitchRow";
import { Sheet } from "@/components/overlays/Sheet";
import { useTags } from "@/components/tags/use-tags";
import { useCloseOverlay } from "@/hooks/use-overlay";
import { usePorts } from "@/hooks/use-services";
import { defineStyles } from "@/hooks/use-styles";
import { useToast } from "@/hooks/use-toast";
import { formatChecklistText } from "@/lib/tasks/checklist-text";
import type { TaskDraft } from "@/lib/tasks/task";
import { corner, space } from "@/theme/tokens";

export function ShareSheet({ checklist }: { checklist: TaskDraft }) {
  const styles = useStyles();
  const { shareText } = usePorts();
  const { tags: members } = useTags("member");
  const closeOverlay = useCloseOverlay();
  const showToast = useToast();
  const [remainingOnly, setRemainingOnly] = useState(false);
  const text = formatChecklistText(checklist, members, { remainingOnly });

  function shareChecklist() {
    shareText(text).then(closeOverlay, () =>
      showToast({ message: t`Couldn't share — try again`, isError: true }),
    );
  }

  return (
    <Sheet title={t`Share checklist`}>
      <View style={styles.content}>
        <SwitchRow
          icon="square-outline"
          label={t`Remaining only`}
          onChange={setRemainingOnly}
          value={remainingOnly}
        />
        <Button icon="share-outline" label={t`Share`} onPress={shareChecklist} variant="filled" />
        <ThemedText selectable style={styles.preview}>
          {text}
        </ThemedText>
      </View>
    </Sheet>
  );
}

const useStyles = defineStyles((palette) => ({
  content: { gap: space.md },
  preview: { backgroundColor: palette.well, borderRadius: corner.lg, padding: space.lg },
}));
