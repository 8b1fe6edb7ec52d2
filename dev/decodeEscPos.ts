type RgbaImage = { width: number; height: number; data: Uint8ClampedArray<ArrayBuffer> };

const INITIALIZE = [0x1b, 0x40];
const FEED_LINES = [0x1b, 0x64];
const RASTER_BAND = [0x1d, 0x76, 0x30, 0x00];
const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];

/** Reads a print job as a printer would, and returns what would be on the paper. */
export function decodeEscPos(bytes: Uint8Array): RgbaImage {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const channels: number[] = [];
  let width = 0;
  let height = 0;
  let offset = 0;

  function consumeCommand(command: number[]): boolean {
    const isMatch = command.every((byte, index) => bytes[offset + index] === byte);
    if (isMatch) offset += command.length;
    return isMatch;
  }

  function readBand(): void {
    const bytesPerRow = view.getUint16(offset, true);
    const rowCount = view.getUint16(offset + 2, true);
    offset += 4;
    for (const end = offset + bytesPerRow * rowCount; offset < end; offset += 1) {
      for (let bitMask = 0x80; bitMask > 0; bitMask >>= 1) {
        channels.push(...(view.getUint8(offset) & bitMask ? BLACK : WHITE));
      }
    }
    width = bytesPerRow * 8;
    height += rowCount;
  }

  while (offset < bytes.length) {
    if (consumeCommand(RASTER_BAND)) readBand();
    else if (consumeCommand(FEED_LINES)) offset += 1;
    else if (!consumeCommand(INITIALIZE)) throw new Error(`unknown command at offset=${offset}`);
  }
  return { width, height, data: Uint8ClampedArray.from(channels) };
}
