import { type EditorBridge, useBridgeState } from "@10play/tentap-editor";
import { t } from "@lingui/core/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { corner, font, space } from "@/theme/tokens";

import { Icon, type IconName } from "../basics/Icon";
import { ThemedText } from "../basics/ThemedText";
import { Touchable } from "../basics/Touchable";

type ToolProps = {
  label: string;
  icon?: IconName;
  glyph?: string;
  fontFamily?: string;
  isActive?: boolean;
  onPress(): void;
};

function Tool({ label, icon, glyph, fontFamily = font.bold, isActive, onPress }: ToolProps) {
  const styles = useStyles();
  const tone = isActive ? "accent" : "quietText";
  return (
    <Touchable
      aria-checked={isActive}
      aria-label={label}
      onPress={() => onPress()}
      role={isActive === undefined ? "button" : "switch"}
      style={joinStyles(styles, "tool", { activeTool: isActive })}
    >
      {icon ? (
        <Icon name={icon} tone={tone} />
      ) : (
        <ThemedText allowFontScaling={false} style={{ fontFamily }} tone={tone}>
          {glyph}
        </ThemedText>
      )}
    </Touchable>
  );
}

export type ToolbarOptions = {
  onAddImages(): void;
  /** Adds a tool that shows or hides this picker. */
  colourPicker?: ReactNode;
};

export function EditorToolbar({
  editor,
  onAddImages,
  colourPicker,
}: ToolbarOptions & { editor: EditorBridge }) {
  const styles = useStyles();
  const {
    isBoldActive = false,
    isItalicActive = false,
    isBulletListActive = false,
    headingLevel,
  } = useBridgeState(editor);
  const [showsColours, setShowsColours] = useState(false);
  return (
    <View style={styles.panel}>
      {showsColours && colourPicker}
      <View aria-label={t`Formatting`} role="toolbar" style={styles.tools}>
        <Tool glyph={t`B`} isActive={isBoldActive} label={t`Bold`} onPress={editor.toggleBold} />
        <Tool
          fontFamily={font.boldItalic}
          glyph={t`I`}
          isActive={isItalicActive}
          label={t`Italic`}
          onPress={editor.toggleItalic}
        />
        <Tool
          glyph={t`H1`}
          isActive={headingLevel === 1}
          label={t`Heading 1`}
          onPress={() => editor.toggleHeading(1)}
        />
        <Tool
          glyph={t`H2`}
          isActive={headingLevel === 2}
          label={t`Heading 2`}
          onPress={() => editor.toggleHeading(2)}
        />
        <Tool
          icon="list"
          isActive={isBulletListActive}
          label={t`Bullet list`}
          onPress={editor.toggleBulletList}
        />
        <Tool icon="image-outline" label={t`Insert image`} onPress={onAddImages} />
        {colourPicker && (
          <Tool
            icon="color-palette-outline"
            isActive={showsColours}
            label={t`Note colour`}
            onPress={() => setShowsColours(!showsColours)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  panel: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderRadius: corner.xl,
    borderWidth: 1,
    margin: space.xs,
  },
  tools: { flexDirection: "row", justifyContent: "space-evenly", paddingVertical: space.xs },
  tool: {
    alignItems: "center",
    borderColor: "transparent",
    borderRadius: corner.lg,
    borderWidth: 1,
  },
  activeTool: { backgroundColor: palette.tint, borderColor: palette.accent },
}));
