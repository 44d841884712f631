import Ionicons from "@expo/vector-icons/Ionicons";

import { usePalette } from "@/hooks/use-styles";
import type { Tone } from "@/theme/palette";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: Tone };

/** Decorative: the enclosing control or text carries the label. */
export function Icon({ name, size = 22, tone = "quietText" }: IconProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden color={palette[tone]} name={name} size={size} />;
}
