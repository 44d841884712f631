import { usePalette } from "@/hooks/use-styles";
import { calendarDateSchema, timeOfDaySchema } from "@/lib/validation/fields";
import type { DateTimeInputProps } from "@/ports/views";
import { corner, font } from "@/theme/tokens";
import { useState } from "react";

export function BrowserDateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const palette = usePalette();
  // Unlike a phone's picker, the field holds invalid values while one is being typed.
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function handleChange(text: string) {
    const { success } = (mode === "date" ? calendarDateSchema : timeOfDaySchema).safeParse(text);
    setInvalidText(success ? null : text);
    if (success) onChange(text);
  }

  return (
    <input
      aria-label={label}
      className="picker"
      onBlur={() => setInvalidText(null)}
      onChange={(event) => handleChange(event.target.value)}
      required
      style={{
        background: palette.well,
        border: 0,
        borderRadius: corner.sm,
        color: palette.text,
        colorScheme: palette.scheme,
        font: `14px ${font.regular}`,
        height: 40,
        padding: "0 4px 0 6px",
      }}
      type={mode}
      value={invalidText ?? value}
    />
  );
}
