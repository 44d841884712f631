"use no memo";

import { FlexWidget, TextWidget } from "react-native-android-widget";

import type { WidgetColours, WidgetRow } from "@/lib/widgets/snapshot";
import { font, space, textStyles } from "@/theme/tokens";

import { getLinkProps, getTickProps } from "./click-actions";
import { ROW_STYLE, TOUCH_TARGET_STYLE } from "./styles";
import { WidgetGlyph } from "./WidgetGlyph";

const PRIORITY_GLYPHS = {
  none: null,
  low: { name: "arrowDown", tone: "info" },
  medium: { name: "flagOutline", tone: "warning" },
  high: { name: "flag", tone: "danger" },
} as const;

type WidgetListItemProps = { row: WidgetRow; colours: WidgetColours };

export function WidgetListItem({ row, colours }: WidgetListItemProps) {
  const { title, detail, link, task } = row;
  const overdueColour = task?.isOverdue ? colours.danger : null;
  const priorityGlyph = task && PRIORITY_GLYPHS[task.priority];
  return (
    <FlexWidget
      {...getLinkProps(link)}
      style={{ ...ROW_STYLE, borderColor: colours.hairline, borderTopWidth: 1 }}
    >
      <FlexWidget {...(task && getTickProps(task))} style={TOUCH_TARGET_STYLE}>
        <WidgetGlyph
          colour={overdueColour ?? colours.accent}
          name={task ? "circle" : "bell"}
          size={24}
        />
      </FlexWidget>
      <FlexWidget style={{ flex: 1, paddingVertical: space.xs }}>
        <TextWidget
          maxLines={1}
          style={{
            ...textStyles.detail,
            color: overdueColour ?? colours.text,
            fontFamily: font.medium,
          }}
          text={title}
          truncate="END"
        />
        {detail && (
          <TextWidget
            maxLines={1}
            style={{ ...textStyles.caption, color: overdueColour ?? colours.quietText }}
            text={detail}
          />
        )}
      </FlexWidget>
      {priorityGlyph && (
        <FlexWidget style={TOUCH_TARGET_STYLE}>
          <WidgetGlyph colour={colours[priorityGlyph.tone]} name={priorityGlyph.name} size={18} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
