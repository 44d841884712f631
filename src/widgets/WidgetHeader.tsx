"use no memo";

import { FlexWidget, TextWidget } from "react-native-android-widget";

import type { WidgetColours, WidgetEntry } from "@/lib/widgets/snapshot";
import { size, space, textStyles } from "@/theme/tokens";

import { getLinkProps } from "./click-actions";
import { ROW_STYLE, TOUCH_TARGET_STYLE } from "./styles";
import { WidgetGlyph } from "./WidgetGlyph";

type WidgetHeaderProps = { title: string; entry: WidgetEntry; colours: WidgetColours };

export function WidgetHeader({ title, entry: { subtitle, addLink }, colours }: WidgetHeaderProps) {
  return (
    <FlexWidget style={{ ...ROW_STYLE, marginBottom: space.xs }}>
      <FlexWidget
        {...getLinkProps({ label: title, path: "/" })}
        style={{
          alignItems: "center",
          flex: 1,
          flexDirection: "row",
          flexGap: space.sm,
          height: size.touchTarget,
          paddingLeft: space.md,
        }}
      >
        <TextWidget
          maxLines={1}
          style={{ ...textStyles.section, color: colours.text }}
          text={title}
        />
        {subtitle && (
          <TextWidget
            maxLines={1}
            style={{ ...textStyles.detail, color: colours.quietText }}
            text={subtitle}
            truncate="END"
          />
        )}
      </FlexWidget>
      {addLink && (
        <FlexWidget
          {...getLinkProps(addLink)}
          style={{ ...TOUCH_TARGET_STYLE, backgroundColor: colours.tint }}
        >
          <WidgetGlyph colour={colours.accent} name="add" size={22} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
