import type { MonochromeBitmap } from './thresholdImage';

// At 576 dots a band is 3,456 bytes, which fits a 4 KB receive buffer. The row count must also
// stay below 256, because some firmware ignores its high byte.
const MAX_BAND_ROWS = 48;
// About 15 mm, which moves the last row past the tear bar.
const FEED_LINE_COUNT = 4;

const INITIALIZE_COMMAND = [0x1b, 0x40]; // ESC @
const RASTER_COMMAND = [0x1d, 0x76, 0x30, 0x00]; // GS v 0, at normal scale
const FEED_COMMAND = [0x1b, 0x64, FEED_LINE_COUNT]; // ESC d n

/** Encodes a complete print job: initialization, raster bands and a paper feed. */
export function encodeEscPos({ bytesPerRow, rowCount, data }: MonochromeBitmap): Uint8Array {
  const bands: number[][] = [];
  for (let startRow = 0; startRow < rowCount; startRow += MAX_BAND_ROWS) {
    const endRow = Math.min(startRow + MAX_BAND_ROWS, rowCount);
    bands.push([
      ...RASTER_COMMAND,
      ...encodeUint16LittleEndian(bytesPerRow),
      ...encodeUint16LittleEndian(endRow - startRow),
      ...data.subarray(startRow * bytesPerRow, endRow * bytesPerRow),
    ]);
  }
  return Uint8Array.from([INITIALIZE_COMMAND, ...bands, FEED_COMMAND].flat());
}

function encodeUint16LittleEndian(value: number): number[] {
  return [value & 0xff, value >> 8];
}
