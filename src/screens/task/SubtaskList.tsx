import { t } from "@lingui/core/macro";
import { type ReactNode, useRef } from "react";
import { I18nManager, Platform, type ScrollView, StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";

import { playLightHaptic } from "@/components/basics/haptics";
import { AddField } from "@/components/forms/AddField";
import { SectionHeading } from "@/components/layout/SectionHeading";
import type { SubtaskDraft } from "@/lib/tasks/task";
import { size, space } from "@/theme/tokens";

import { SubtaskItem } from "./SubtaskItem";
import type { TaskFormState } from "./use-task-form";

/** The column of drag handles. Elsewhere, the list's pan gesture would block the swipe back on iOS. */
const DRAG_AREA = {
  ...(I18nManager.isRTL ? { left: 0 } : { right: 0 }),
  width: size.touchTarget + space.lg,
};

type SubtaskListProps = { form: TaskFormState; header: ReactNode; footer: ReactNode };

/** The form scrolls as this list's header and footer, because a draggable list cannot be nested. */
export function SubtaskList({ form, header, footer }: SubtaskListProps) {
  const listRef = useRef<FlatList<SubtaskDraft>>(null);
  const hasAddedRef = useRef(false);
  const { subtasks, isChecklist } = form.draft;
  const doneIds = subtasks.filter(({ done }) => done).map(({ id }) => id);
  const doneCount = doneIds.length;
  const totalCount = subtasks.length;

  function addSubtasks(text: string) {
    hasAddedRef.current = true;
    form.addSubtasks(text);
  }

  function revealAddField() {
    // The list's own scrollToEnd ignores the keyboard's inset on iOS.
    const scrollView = listRef.current?.getNativeScrollRef() as ScrollView | undefined;
    if (hasAddedRef.current) scrollView?.scrollToEnd();
    hasAddedRef.current = false;
  }

  return (
    <DraggableFlatList
      // A drag needs it in a browser. On a phone it would win against scrolling.
      activationDistance={Platform.select({ web: 1 })}
      automaticallyAdjustKeyboardInsets
      containerStyle={styles.list}
      contentContainerStyle={styles.content}
      data={subtasks}
      dragHitSlop={DRAG_AREA}
      keyboardShouldPersistTaps="handled"
      keyExtractor={(subtask) => subtask.id}
      ListFooterComponent={
        <>
          <AddField
            label={isChecklist ? t`Add item` : t`Add subtask`}
            onChangeText={form.setNewItemText}
            onPasteLines={addSubtasks}
            onSubmit={() => addSubtasks(form.newItemText)}
            value={form.newItemText}
          />
          {footer}
        </>
      }
      ListHeaderComponent={
        <>
          {header}
          <SectionHeading
            action={
              doneCount > 0
                ? { label: t`Untick all`, onPress: () => form.setSubtasksDone(doneIds, false) }
                : undefined
            }
            detail={totalCount > 0 ? t`${doneCount} of ${totalCount}` : undefined}
            title={isChecklist ? t`Items` : t`Subtasks`}
          />
        </>
      }
      onContentSizeChange={revealAddField}
      onDragBegin={playLightHaptic}
      onDragEnd={({ data }) => form.updateDraft({ subtasks: data })}
      ref={listRef}
      removeClippedSubviews={false}
      renderItem={({ item, drag, isActive }) => (
        <SubtaskItem form={form} isDragged={isActive} onDragStart={drag} subtask={item} />
      )}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: space.xl, paddingHorizontal: space.lg },
});
