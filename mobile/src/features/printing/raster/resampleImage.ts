import { type GrayscaleImage, WHITE } from './grayscaleImage';

/**
 * Scales `source` to `width` and keeps its aspect ratio. Each output pixel is the mean of the area
 * it covers, because nearest-neighbor sampling gives QR modules and strokes uneven widths.
 */
export function resampleImage(source: GrayscaleImage, width: number): GrayscaleImage {
  if (source.width === width) return source;
  const height = Math.max(1, Math.round((source.height * width) / source.width));
  const pixels = new Uint8Array(width * height);

  for (let y = 0; y < height; y++) {
    const top = (y * source.height) / height;
    const bottom = ((y + 1) * source.height) / height;
    for (let x = 0; x < width; x++) {
      const left = (x * source.width) / width;
      const right = ((x + 1) * source.width) / width;
      pixels[y * width + x] = computeAreaMean(source, { left, top, right, bottom });
    }
  }
  return { width, height, pixels };
}

/** Edges in source pixels. They can be fractional. */
type Area = { left: number; top: number; right: number; bottom: number };

function computeAreaMean(source: GrayscaleImage, { left, top, right, bottom }: Area): number {
  let weightedSum = 0;
  for (let y = Math.floor(top); y < bottom; y++) {
    const rowWeight = Math.min(y + 1, bottom) - Math.max(y, top);
    for (let x = Math.floor(left); x < right; x++) {
      const columnWeight = Math.min(x + 1, right) - Math.max(x, left);
      weightedSum += (source.pixels[y * source.width + x] ?? WHITE) * rowWeight * columnWeight;
    }
  }
  return Math.round(weightedSum / ((right - left) * (bottom - top)));
}
