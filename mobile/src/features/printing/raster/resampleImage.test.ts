import { resampleImage } from './resampleImage';

function createImage(...rows: number[][]) {
  return {
    width: rows.flat().length / rows.length,
    height: rows.length,
    pixels: Uint8Array.from(rows.flat()),
  };
}

it('averages the source pixels when it halves the width', () => {
  const source = createImage([0, 0, 200, 100], [0, 0, 100, 200]);

  expect(resampleImage(source, 2)).toEqual(createImage([0, 150]));
});

it('weights partly covered pixels at a fractional scale', () => {
  const source = createImage([0, 90, 240], [0, 90, 240], [0, 90, 240]);

  expect(resampleImage(source, 2)).toEqual(createImage([30, 190], [30, 190]));
});

it('repeats pixels when it doubles the width', () => {
  const source = createImage([0, 255]);

  expect(resampleImage(source, 4)).toEqual(createImage([0, 0, 255, 255], [0, 0, 255, 255]));
});
