import { type GrayscaleImage, WHITE } from './grayscaleImage';

/** One bit per dot in row-major order. The high bit is leftmost, and 1 is black. */
export type MonochromeBitmap = { bytesPerRow: number; rowCount: number; data: Uint8Array };

const DOTS_PER_BYTE = 8;
const LEFTMOST_DOT_MASK = 0x80;
// The midpoint keeps the black and white modules of a QR code equally wide.
const BLACK_THRESHOLD = 128;

export function thresholdImage({ width, height, pixels }: GrayscaleImage): MonochromeBitmap {
  const bytesPerRow = Math.ceil(width / DOTS_PER_BYTE);
  const data = new Uint8Array(bytesPerRow * height);

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if ((pixels[y * width + x] ?? WHITE) >= BLACK_THRESHOLD) continue;
      const byteIndex = y * bytesPerRow + Math.floor(x / DOTS_PER_BYTE);
      data[byteIndex] = (data[byteIndex] ?? 0) | (LEFTMOST_DOT_MASK >> (x % DOTS_PER_BYTE));
    }
  }
  return { bytesPerRow, rowCount: height, data };
}
