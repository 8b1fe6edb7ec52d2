import { convertToGrayscale } from './grayscaleImage';

it.each([
  [[0, 0, 0, 255], 0],
  [[255, 255, 255, 255], 255],
  [[255, 0, 0, 255], 76],
  [[0, 0, 0, 0], 255],
  [[0, 0, 0, 51], 204],
])('converts RGBA %j to gray level %d', (rgba, grayLevel) => {
  expect(convertToGrayscale(Uint8Array.from(rgba), 1, 1).pixels[0]).toBe(grayLevel);
});
