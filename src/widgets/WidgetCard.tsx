// Widget components are called as plain functions, so React Compiler must not add hooks to them.
"use no memo";

import { FlexWidget, ListWidget, TextWidget } from "react-native-android-widget";

import type { WidgetColours, WidgetEntry } from "@/lib/widgets/snapshot";
import { corner, space, textStyles } from "@/theme/tokens";

import { getLinkProps } from "./click-actions";
import { WidgetHeader } from "./WidgetHeader";
import { WidgetListItem } from "./WidgetListItem";

type WidgetCardProps = { title: string; entry: WidgetEntry; colours: WidgetColours };

export function WidgetCard({ title, entry, colours }: WidgetCardProps) {
  return (
    <FlexWidget
      style={{
        backgroundColor: colours.card,
        borderRadius: corner.xl,
        height: "match_parent",
        padding: space.sm,
        width: "match_parent",
      }}
    >
      <WidgetHeader colours={colours} entry={entry} title={title} />
      {entry.rows.length > 0 ? (
        <ListWidget>
          {entry.rows.map((row, index) => (
            <WidgetListItem colours={colours} key={index} row={row} />
          ))}
        </ListWidget>
      ) : (
        <FlexWidget
          {...getLinkProps({ label: entry.emptyText, path: "/" })}
          style={{
            alignItems: "center",
            height: "match_parent",
            justifyContent: "center",
            paddingHorizontal: space.md,
            width: "match_parent",
          }}
        >
          <TextWidget
            style={{ ...textStyles.detail, color: colours.quietText, textAlign: "center" }}
            text={entry.emptyText}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
