/** One byte per pixel in row-major order, from 0 (black) to 255 (white). */
export type GrayscaleImage = { width: number; height: number; pixels: Uint8Array };

export const WHITE = 255;

const OPAQUE_ALPHA = 255;
const RGBA_CHANNEL_COUNT = 4;
// ITU-R BT.601 luma coefficients.
const RED_WEIGHT = 0.299;
const GREEN_WEIGHT = 0.587;
const BLUE_WEIGHT = 0.114;

/** Composites `rgba` over white, so that transparent pixels are not printed. */
export function convertToGrayscale(
  rgba: Uint8Array,
  width: number,
  height: number,
): GrayscaleImage {
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const offset = index * RGBA_CHANNEL_COUNT;
    const luma =
      (rgba[offset] ?? 0) * RED_WEIGHT +
      (rgba[offset + 1] ?? 0) * GREEN_WEIGHT +
      (rgba[offset + 2] ?? 0) * BLUE_WEIGHT;
    const opacity = (rgba[offset + 3] ?? 0) / OPAQUE_ALPHA;
    pixels[index] = Math.round(luma * opacity + WHITE * (1 - opacity));
  }
  return { width, height, pixels };
}
