import { t } from "@lingui/core/macro";
import { useWindowDimensions, View } from "react-native";

import { defineStyles, joinStyles } from "@/hooks/use-styles";
import { SWATCHES, type Tone } from "@/theme/palette";
import { corner, size, space } from "@/theme/tokens";

import { Icon } from "../basics/Icon";
import { Touchable } from "../basics/Touchable";

type Swatch<Value> = { value: Value; label: string; colour: string };

type SwatchPickerProps<Value> = {
  label: string;
  swatches: Swatch<Value>[];
  value: Value;
  checkTone: Tone;
  onChange(value: Value): void;
};

export function SwatchPicker<Value extends string>({
  label,
  swatches,
  value,
  checkTone,
  onChange,
}: SwatchPickerProps<Value>) {
  const styles = useStyles();
  const fitsOneRow =
    useWindowDimensions().width >= swatches.length * size.touchTarget + 2 * space.lg;
  return (
    <View aria-label={label} role="radiogroup" style={styles.group}>
      {swatches.map((swatch) => {
        const isSelected = swatch.value === value;
        return (
          <Touchable
            aria-checked={isSelected}
            aria-label={swatch.label}
            key={swatch.value}
            onPress={() => onChange(swatch.value)}
            role="radio"
            style={joinStyles(styles, "target", { quarterWidth: !fitsOneRow })}
          >
            <View
              style={[
                joinStyles(styles, "swatch", { selected: isSelected }),
                { backgroundColor: swatch.colour },
              ]}
            >
              {isSelected && <Icon name="checkmark" size={20} tone={checkTone} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Picks the hex colour of a label, member or event. */
export function ColourPicker(props: Pick<SwatchPickerProps<string>, "value" | "onChange">) {
  const swatches = [
    { colour: SWATCHES.blue, label: t`Blue` },
    { colour: SWATCHES.teal, label: t`Teal` },
    { colour: SWATCHES.green, label: t`Green` },
    { colour: SWATCHES.orange, label: t`Orange` },
    { colour: SWATCHES.red, label: t`Red` },
    { colour: SWATCHES.berry, label: t`Berry` },
    { colour: SWATCHES.purple, label: t`Purple` },
    { colour: SWATCHES.grey, label: t`Grey` },
  ].map((swatch) => ({ ...swatch, value: swatch.colour }));
  return <SwatchPicker {...props} checkTone="onSwatch" label={t`Colour`} swatches={swatches} />;
}

const useStyles = defineStyles((palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", paddingVertical: space.sm },
  target: { alignItems: "center", flexGrow: 1, maxWidth: 60 },
  quarterWidth: { flexBasis: "25%", maxWidth: "25%" },
  swatch: {
    alignItems: "center",
    borderColor: palette.hairline,
    borderRadius: corner.round,
    borderWidth: 1,
    height: 36,
    justifyContent: "center",
    width: 36,
  },
  selected: { borderColor: palette.text },
}));
