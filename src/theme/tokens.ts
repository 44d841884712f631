export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { sm: 8, md: 10, lg: 12, xl: 20, round: 999 } as const;

export const size = {
  touchTarget: 44,
  row: 52,
  tabBar: 60,
  /** Content stops growing here on tablets. */
  maxContentWidth: 720,
} as const;

export const font = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semiBold: "Inter-SemiBold",
  bold: "Inter-Bold",
  italic: "Inter-Italic",
  boldItalic: "Inter-BoldItalic",
} as const;

export const textStyles = {
  title: { fontFamily: font.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  heading: { fontFamily: font.semiBold, fontSize: 20, lineHeight: 28 },
  section: { fontFamily: font.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 24 },
  item: { fontFamily: font.medium, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: font.semiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 17 },
} as const;

/** Multiples of the text styles' sizes, which the system's font setting chooses. */
export const fontScales = { large: 1.5, max: 2 } as const;

export const motion = { enterMs: 260, exitMs: 160 } as const;
