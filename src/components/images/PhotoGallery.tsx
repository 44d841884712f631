import { t } from "@lingui/core/macro";
import { clamp } from "es-toolkit";
import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useCommand } from "@/hooks/use-command";
import { useOverlay } from "@/hooks/use-overlay";
import type { ImageOwner, StoredImage } from "@/lib/images/image";
import { writingCommands } from "@/store/writing-api";
import { space } from "@/theme/tokens";

import { Touchable } from "../basics/Touchable";

import { PhotoViewer } from "./PhotoViewer";
import { StoredPhoto } from "./StoredPhoto";

type PhotoButtonsProps = {
  images: StoredImage[];
  height?: number;
  onRemove?(image: StoredImage): void;
};

/** Each image as a button that opens the viewer. Without `height`, an image fills the width. */
export function PhotoButtons({ images, height, onRemove }: PhotoButtonsProps) {
  const openOverlay = useOverlay();
  const imageCount = images.length;
  return images.map((image, index) => {
    const position = index + 1;
    return (
      <Touchable
        aria-label={t`Image ${position} of ${imageCount}`}
        key={image.id}
        onPress={() =>
          openOverlay(<PhotoViewer images={images} initialIndex={index} onRemove={onRemove} />)
        }
      >
        <StoredPhoto
          fileName={image.fileName}
          style={{ aspectRatio: clamp(image.width / image.height, 0.75, 1.8), height }}
        />
      </Touchable>
    );
  });
}

/** An editor's images. It shrinks while the keyboard is open, to leave room for the text. */
export function PhotoStrip({ owner, images = [] }: { owner: ImageOwner; images?: StoredImage[] }) {
  const removeImage = useCommand(writingCommands.removeImage);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (images.length === 0) return null;
  return (
    <View>
      <ScrollView
        contentContainerStyle={styles.strip}
        horizontal
        keyboardShouldPersistTaps="always"
      >
        <PhotoButtons
          height={isKeyboardVisible ? 48 : 96}
          images={images}
          onRemove={(image) => removeImage({ owner, imageId: image.id })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
