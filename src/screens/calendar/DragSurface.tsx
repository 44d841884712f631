import { isEqual } from "es-toolkit";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from "react-native-gesture-handler";

import { playLightHaptic } from "@/components/basics/haptics";
import type { GridDrop, GridPoint } from "@/lib/calendar/grid-drag";

const LONG_PRESS_MS = 350;

type DragSurfaceProps = PropsWithChildren<{
  dayCount: number;
  rowCount: number;
  rowHeight: number;
  resolveDrop(origin: GridPoint, point: GridPoint): GridDrop | null;
  renderPreview(drop: GridDrop): ReactNode;
  onDrop(drop: GridDrop): void;
  testID?: string;
}>;

/** One long-press-and-drag gesture for a whole grid, which costs far less than one per item. */
export function DragSurface({
  dayCount,
  rowCount,
  rowHeight,
  resolveDrop,
  renderPreview,
  onDrop,
  testID,
  children,
}: DragSurfaceProps) {
  const [width, setWidth] = useState(1);
  const [preview, setPreview] = useState<GridDrop | null>(null);

  function findDrop({ x, y, translationX, translationY }: PanGestureHandlerEventPayload) {
    const toGridPoint = (left: number, top: number) => ({
      x: (left / width) * dayCount,
      y: top / rowHeight,
    });
    return resolveDrop(toGridPoint(x - translationX, y - translationY), toGridPoint(x, y));
  }

  const drag = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart((event) => {
      const drop = findDrop(event);
      if (drop) playLightHaptic();
      setPreview(drop);
    })
    .onUpdate((event) => {
      const drop = findDrop(event);
      setPreview((current) => (isEqual(current, drop) ? current : drop));
    })
    .onEnd((event, isCompleted) => {
      const drop = findDrop(event);
      if (isCompleted && drop && !isEqual(drop.span, drop.item?.span)) onDrop(drop);
      setPreview(null);
    });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.surface, { height: rowCount * rowHeight }]}
        testID={testID}
      >
        {children}
        {preview && renderPreview(preview)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, flexDirection: "row" } });
