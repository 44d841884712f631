export const HOUR_HEIGHT = 60;
export const GUTTER_WIDTH = 44;

export function toPercent(fraction: number) {
  return `${fraction * 100}%` as const;
}
