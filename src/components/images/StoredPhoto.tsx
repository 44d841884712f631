import { t } from "@lingui/core/macro";
import { Image } from "expo-image";
import { useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { useGetImageUriQuery } from "@/store/writing-api";
import { corner } from "@/theme/tokens";

import { Icon } from "../basics/Icon";

type StoredPhotoProps = {
  fileName: string;
  fit?: "cover" | "contain";
  style: StyleProp<ViewStyle>;
};

/** Shows a placeholder if the file is missing or unreadable. */
export function StoredPhoto({ fileName, fit = "cover", style }: StoredPhotoProps) {
  const styles = useStyles();
  const { currentData: uri } = useGetImageUriQuery(fileName);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isMissing = uri === null || uri === failedUri;
  return (
    <View style={[joinStyles(styles, "frame", { thumbnail: fit === "cover" }), style]}>
      {isMissing && (
        <View accessible aria-label={t`Missing image`} role="img">
          <Icon name="image-outline" size={26} />
        </View>
      )}
      {uri && !isMissing && (
        // A disk cache would keep copies of diary photos after they are deleted.
        <Image
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit={fit}
          onError={() => setFailedUri(uri)}
          recyclingKey={fileName}
          source={uri}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: { alignItems: "center", justifyContent: "center" },
  thumbnail: { backgroundColor: palette.well, borderRadius: corner.sm, overflow: "hidden" },
}));
