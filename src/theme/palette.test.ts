import { getPalette, SWATCHES, THEME_NAMES } from "./palette";

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColour) {
  const [red, green, blue] = hexColour.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colours) {
  const luminances = colours.map((colour) => getLuminance(colour) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(["light", "dark"])("in %s mode", (scheme) => {
  test.each(THEME_NAMES)("all text in the %s theme meets WCAG AA", (theme) => {
    const palette = getPalette(theme, scheme);
    const surfaces = [
      palette.page,
      palette.card,
      palette.well,
      palette.tint,
      ...Object.values(palette.note),
    ];
    const pairs = [
      ...[palette.text, palette.quietText, palette.accent, palette.danger].flatMap((text) =>
        surfaces.map((surface) => [text, surface]),
      ),
      ...Object.values(SWATCHES).map((swatch) => [palette.onSwatch, swatch]),
      [palette.onAccent, palette.accent],
      [palette.onAccent, palette.danger],
    ];

    expect(pairs.filter((pair) => getContrast(pair) < MIN_TEXT_CONTRAST)).toEqual([]);
  });
});
