import { t } from "@lingui/core/macro";

import { NOTE_COLOURS, type NoteColour, type Palette } from "@/theme/palette";

export function getNoteColourName(colour: NoteColour): string {
  return {
    plain: t`Plain`,
    red: t`Red`,
    orange: t`Orange`,
    yellow: t`Yellow`,
    green: t`Green`,
    teal: t`Teal`,
    blue: t`Blue`,
    purple: t`Purple`,
  }[colour];
}

export function listNoteSwatches(palette: Palette) {
  return NOTE_COLOURS.map((value) => ({
    value,
    label: getNoteColourName(value),
    colour: palette.note[value],
  }));
}
