import { t } from "@lingui/core/macro";
import { clamp } from "es-toolkit";
import { useState } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { SafeAreaView } from "react-native-safe-area-context";

import { useCloseOverlay } from "@/hooks/use-overlay";
import { defineStyles } from "@/hooks/use-styles";
import type { StoredImage } from "@/lib/images/image";
import { space } from "@/theme/tokens";

import { IconButton } from "../basics/IconButton";
import { ThemedText } from "../basics/ThemedText";
import { SwipePager } from "../layout/SwipeArea";
import { FADE } from "../overlays/transitions";
import { useDialog } from "../overlays/use-dialog";

import { StoredPhoto } from "./StoredPhoto";

type PhotoViewerProps = {
  images: StoredImage[];
  initialIndex: number;
  onRemove?(image: StoredImage): void;
};

export function PhotoViewer({ images, initialIndex, onRemove }: PhotoViewerProps) {
  const styles = useStyles();
  const closeOverlay = useCloseOverlay();
  const showDialog = useDialog();
  const [index, setIndex] = useState(initialIndex);
  const image = images[index];
  const position = index + 1;
  const imageCount = images.length;
  const stepImage = (direction: number) => setIndex(clamp(index + direction, 0, imageCount - 1));

  async function confirmRemoval() {
    const choice = await showDialog({
      title: t`Remove this image?`,
      choices: [{ value: "remove", label: t`Remove`, variant: "danger" }],
    });
    if (!choice || !image) return;
    closeOverlay();
    onRemove?.(image);
  }

  return (
    <Animated.View
      {...FADE}
      aria-label={t`Image viewer`}
      aria-modal
      role="dialog"
      style={styles.viewer}
    >
      <SafeAreaView style={styles.fill}>
        <View style={styles.bar}>
          <IconButton icon="close" label={t`Close`} onPress={closeOverlay} variant="strong" />
          {onRemove && (
            <IconButton icon="trash-outline" label={t`Remove image`} onPress={confirmRemoval} />
          )}
        </View>
        <SwipePager onStep={stepImage}>
          {image && <StoredPhoto fileName={image.fileName} fit="contain" style={styles.photo} />}
        </SwipePager>
        <View style={styles.bar}>
          <IconButton
            disabled={index === 0}
            icon="chevron-back"
            label={t`Previous image`}
            onPress={() => stepImage(-1)}
          />
          <ThemedText
            aria-live="polite"
            tone="quietText"
            variant="label"
          >{t`Image ${position} of ${imageCount}`}</ThemedText>
          <IconButton
            disabled={position === imageCount}
            icon="chevron-forward"
            label={t`Next image`}
            onPress={() => stepImage(1)}
          />
        </View>
      </SafeAreaView>
    </Animated.View>
  );
}

const useStyles = defineStyles((palette) => ({
  viewer: { backgroundColor: palette.page, flex: 1 },
  fill: { flex: 1 },
  photo: { flex: 1, pointerEvents: "none" },
  bar: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
    padding: space.sm,
  },
}));
