"use no memo";

import { SvgWidget } from "react-native-android-widget";

const FLAG_PATH = "M5 21V4c5-2 8 2 14 0v10c-6 2-9-2-14 0";

const SHAPES = {
  add: `<path d="M12 5v14M5 12h14"/>`,
  circle: `<circle cx="12" cy="12" r="10.5" stroke-width="1.5"/>`,
  bell: `<path d="M4.5 17h15L18 14v-4a6 6 0 0 0-12 0v4zM10 20.5h4" stroke-width="1.5"/>`,
  arrowDown: `<path d="M12 5v14M6 13l6 6 6-6"/>`,
  flagOutline: `<path d="${FLAG_PATH}"/>`,
  flag: `<path d="${FLAG_PATH}" fill="currentColor"/>`,
};

type WidgetGlyphProps = { name: keyof typeof SHAPES; colour: string; size: number };

export function WidgetGlyph({ name, colour, size }: WidgetGlyphProps) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <g color="${colour}" fill="none" stroke="${colour}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${SHAPES[name]}</g>
  </svg>`;
  return <SvgWidget style={{ height: size, width: size }} svg={svg} />;
}
