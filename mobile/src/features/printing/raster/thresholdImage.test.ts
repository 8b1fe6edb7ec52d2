import { thresholdImage } from './thresholdImage';

it('sets a bit for each pixel below 128, with the leftmost pixel in the high bit', () => {
  const pixels = Uint8Array.of(0, 127, 128, 255, 255, 255, 255, 0);

  expect(thresholdImage({ width: 8, height: 1, pixels }).data).toEqual(Uint8Array.of(0b11000001));
});

it('pads each row with white to a whole number of bytes', () => {
  const bitmap = thresholdImage({ width: 9, height: 2, pixels: new Uint8Array(18) });

  expect(bitmap.data).toEqual(Uint8Array.of(0xff, 0x80, 0xff, 0x80));
});
