export const THEME_NAMES = ["forest", "ocean", "plum", "clay", "berry", "slate"] as const;
export const NOTE_COLOURS = [
  "plain",
  "red",
  "orange",
  "yellow",
  "green",
  "teal",
  "blue",
  "purple",
] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
export type NoteColour = (typeof NOTE_COLOURS)[number];
export type ColourScheme = "light" | "dark";

/** Colours for labels, members and events. Each has 4.5:1 contrast with `onSwatch`. */
export const SWATCHES = {
  blue: "#2767A0",
  berry: "#A8356E",
  green: "#2F7353",
  orange: "#A65420",
  purple: "#7A4E96",
  teal: "#17737A",
  red: "#B5362C",
  grey: "#5B6673",
} as const;

const ACCENTS: Record<ThemeName, Record<ColourScheme, { accent: string; tint: string }>> = {
  forest: {
    light: { accent: "#2C5745", tint: "#E8F0EB" },
    dark: { accent: "#8FC3AA", tint: "#22322A" },
  },
  ocean: {
    light: { accent: "#1F5580", tint: "#E6EFF6" },
    dark: { accent: "#92BFE3", tint: "#1E2E3B" },
  },
  plum: {
    light: { accent: "#663F7E", tint: "#F1EAF5" },
    dark: { accent: "#CBABE0", tint: "#30273A" },
  },
  clay: {
    light: { accent: "#8F4A22", tint: "#F7ECE4" },
    dark: { accent: "#E8AF8A", tint: "#382A20" },
  },
  berry: {
    light: { accent: "#962F62", tint: "#F8E9F0" },
    dark: { accent: "#EDA3C6", tint: "#39242F" },
  },
  slate: {
    light: { accent: "#414B57", tint: "#EBEEF1" },
    dark: { accent: "#B4BFCC", tint: "#282E35" },
  },
};

const LIGHT = {
  page: "#FFFEFA",
  card: "#FFFFFF",
  well: "#F6F8F3",
  text: "#161B18",
  quietText: "#5C655D",
  hairline: "#D5DDD3",
  outline: "#869087",
  onAccent: "#FFFFFF",
  onSwatch: "#FFFFFF",
  danger: "#B42318",
  warning: "#8A5A00",
  info: "#1F5580",
  scrim: "#161B1866",
  shadow: "#161B1824",
  note: {
    plain: "#FFFFFF",
    red: "#FCE4E1",
    orange: "#FDEAD7",
    yellow: "#FBF2CB",
    green: "#DFF1DE",
    teal: "#DAF0EE",
    blue: "#E0ECFA",
    purple: "#EDE4F6",
  },
  mood: { 1: "#B5362C", 2: "#C0652A", 3: "#A5822A", 4: "#5A9169", 5: "#2A7654" },
};

const DARK: typeof LIGHT = {
  page: "#121614",
  card: "#1B201D",
  well: "#252B27",
  text: "#F1F4F1",
  quietText: "#A2ACA5",
  hairline: "#333B36",
  outline: "#6E7972",
  onAccent: "#121614",
  onSwatch: "#FFFFFF",
  danger: "#FF8A7E",
  warning: "#EDBA55",
  info: "#92BFE3",
  scrim: "#00000099",
  shadow: "#00000066",
  note: {
    plain: "#1B201D",
    red: "#3D2523",
    orange: "#3C2C1C",
    yellow: "#37321A",
    green: "#203523",
    teal: "#1A3433",
    blue: "#1E2E42",
    purple: "#31283F",
  },
  mood: { 1: "#FF8A7E", 2: "#EFA570", 3: "#DFC36E", 4: "#A5CF9E", 5: "#63C698" },
};

export function getPalette(theme: ThemeName, scheme: ColourScheme) {
  return { scheme, ...(scheme === "dark" ? DARK : LIGHT), ...ACCENTS[theme][scheme] };
}

export type Palette = ReturnType<typeof getPalette>;

/** Palette entries that text and icons are drawn in. */
export type Tone =
  | "text"
  | "quietText"
  | "accent"
  | "onAccent"
  | "onSwatch"
  | "danger"
  | "warning"
  | "info"
  | "page";

/** Cycles through the swatches, so that consecutive new tags differ. */
export function getSwatchAt(index: number): string {
  const colours = Object.values(SWATCHES);
  return colours[index % colours.length] ?? SWATCHES.blue;
}
