/** Red, green and blue, from 0 to 255. */
type Rgb = number[];

/** WCAG's level AAA. */
export const MIN_TEXT_CONTRAST = 7;

function luminance(color: Rgb) {
  const [red, green, blue] = color
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The ratio that WCAG defines, from 1 to 21. */
export function contrast(one: Rgb, other: Rgb) {
  const levels = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

export function rgbOf(hex: string): Rgb {
  return [...Buffer.from(hex.slice(1), 'hex')];
}
