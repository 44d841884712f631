import { t } from "@lingui/core/macro";

import { SegmentedControl } from "@/components/basics/SegmentedControl";
import { SwatchPicker } from "@/components/forms/SwatchPicker";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useCommand } from "@/hooks/use-command";
import { useAppSelector } from "@/hooks/use-store";
import { usePalette } from "@/hooks/use-styles";
import { settingsCommands } from "@/store/settings-api";
import { getPalette, THEME_NAMES } from "@/theme/palette";

export function AppearanceSection() {
  const settings = useAppSelector((state) => state.settings);
  const { scheme } = usePalette();
  const saveAppearance = useCommand(settingsCommands.saveAppearance);
  const themeLabels = {
    forest: t`Forest`,
    ocean: t`Ocean`,
    plum: t`Plum`,
    clay: t`Clay`,
    berry: t`Berry`,
    slate: t`Slate`,
  };
  return (
    <>
      <SectionHeading detail={themeLabels[settings.theme]} title={t`Theme`} />
      <SwatchPicker
        checkTone="onAccent"
        label={t`Theme`}
        onChange={(theme) => saveAppearance({ theme })}
        swatches={THEME_NAMES.map((theme) => ({
          value: theme,
          label: themeLabels[theme],
          colour: getPalette(theme, scheme).accent,
        }))}
        value={settings.theme}
      />
      <SegmentedControl
        label={t`Light or dark`}
        onChange={(mode) => saveAppearance({ mode })}
        options={[
          { value: "light", label: t`Light` },
          { value: "dark", label: t`Dark` },
          { value: "system", label: t`System` },
        ]}
        role="radio"
        value={settings.mode}
      />
    </>
  );
}
