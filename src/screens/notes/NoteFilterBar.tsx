import { t } from "@lingui/core/macro";
import { router } from "expo-router";

import { ColourDot } from "@/components/basics/Avatar";
import { Chip } from "@/components/basics/Chip";
import { ChipScroller } from "@/components/basics/ChipGroup";
import { ChoiceSheet } from "@/components/overlays/ChoiceSheet";
import { SheetChip } from "@/components/overlays/SheetChip";
import { useTags } from "@/components/tags/use-tags";
import { usePalette } from "@/hooks/use-styles";
import type { NoteView } from "@/lib/notes/note-view";

import { getNoteColourName, listNoteSwatches } from "./note-colours";

type NoteFilterBarProps = { view: NoteView; onChange(changes: Partial<NoteView>): void };

export function NoteFilterBar({ view, onChange }: NoteFilterBarProps) {
  const { tags: categories } = useTags("category");
  const colourChoices = listNoteSwatches(usePalette()).map((swatch) => ({
    ...swatch,
    leading: <ColourDot colour={swatch.colour} isLarge />,
  }));
  return (
    <ChipScroller>
      <SheetChip
        icon="color-palette-outline"
        label={t`Colour`}
        value={view.colour && getNoteColourName(view.colour)}
      >
        <ChoiceSheet
          choices={[{ value: null, label: t`Any colour` }, ...colourChoices]}
          onChange={(colour) => onChange({ colour })}
          title={t`Colour`}
          value={view.colour}
        />
      </SheetChip>
      {[{ id: null, name: t`All` }, ...categories].map(({ id, name }) => (
        <Chip
          isSelected={view.categoryId === id}
          key={String(id)}
          label={name}
          onPress={() => onChange({ categoryId: id })}
          role="radio"
        />
      ))}
      <Chip
        icon="folder-outline"
        label={t`Categories`}
        onPress={() => router.navigate("/categories")}
      />
    </ChipScroller>
  );
}
