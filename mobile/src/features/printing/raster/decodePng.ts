import { decode, toRGBA8 } from 'upng-js';
import { convertToGrayscale, type GrayscaleImage } from './grayscaleImage';

export function decodePng(pngBase64: string): GrayscaleImage {
  const pngBytes = Uint8Array.from(atob(pngBase64), (character) => character.charCodeAt(0));
  const png = decode(pngBytes.buffer);
  const [rgba] = toRGBA8(png);
  if (!rgba) throw new Error(`PNG with byteLength=${pngBytes.length} has no frame`);
  return convertToGrayscale(new Uint8Array(rgba), png.width, png.height);
}
