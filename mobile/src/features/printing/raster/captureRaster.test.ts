import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { encode } from 'upng-js';
import { captureRaster } from './captureRaster';
import { decodePng } from './decodePng';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW_REF = { current: {} as View };
const VIEW_SIZE = { width: 320, height: 20 };
const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];

/** Returns a PNG whose left half is `leftColor` and whose right half is white. */
function createPng(width: number, height: number, leftColor = BLACK) {
  const pixels = Array.from({ length: width * height }, (_, index) =>
    index % width < width / 2 ? leftColor : WHITE,
  );
  const png = encode([Uint8Array.from(pixels.flat()).buffer], width, height, 0);
  return Buffer.from(png).toString('base64');
}

/** Returns the ESC/POS job for an image whose left half is black. */
function createExpectedJob(bytesPerRow: number, rowCount: number) {
  const row = Array.from({ length: bytesPerRow }, (_, index) =>
    index < bytesPerRow / 2 ? 0xff : 0,
  );
  const header = [0x1b, 0x40, 0x1d, 0x76, 0x30, 0, bytesPerRow, 0, rowCount, 0];
  return Uint8Array.from([...header, ...Array(rowCount).fill(row).flat(), 0x1b, 0x64, 4]);
}

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  // The native module reads the size as points on iOS and as pixels on Android.
  jest.mocked(captureRef).mockImplementation(async (_view, { width = 0, height = 0 } = {}) => {
    const scale = Platform.OS === 'ios' ? 3 : 1;
    return createPng(Math.ceil(width * scale), Math.ceil(height * scale));
  });
});

it.each([
  [384, 48, 24],
  [576, 72, 36],
])('encodes dotWidth %d as %d bytes by %d rows', async (dotWidth, bytesPerRow, rowCount) => {
  const { bytes } = await captureRaster(VIEW_REF, VIEW_SIZE, dotWidth);

  expect(bytes).toEqual(createExpectedJob(bytesPerRow, rowCount));
});

it('captures one pixel per dot on a 3x screen', async () => {
  const { pngBase64 } = await captureRaster(VIEW_REF, VIEW_SIZE, 384);

  expect(decodePng(pngBase64)).toMatchObject({ width: 384, height: 24 });
});

it('resamples a capture that is larger than requested', async () => {
  jest.mocked(captureRef).mockResolvedValue(createPng(960, 60));

  const { bytes } = await captureRaster(VIEW_REF, VIEW_SIZE, 384);

  expect(bytes).toEqual(createExpectedJob(48, 24));
});

it.each([
  ['white', WHITE],
  ['transparent', TRANSPARENT],
])('throws when the capture is %s', async (_description, color) => {
  jest.mocked(captureRef).mockResolvedValue(createPng(384, 24, color));

  await expect(captureRaster(VIEW_REF, VIEW_SIZE, 384)).rejects.toThrow('blank');
});

it('throws when the native capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('No view found with reactTag: 12'));

  await expect(captureRaster(VIEW_REF, VIEW_SIZE, 384)).rejects.toThrow('No view found');
});

it('throws when the view is not mounted', async () => {
  await expect(captureRaster({ current: null }, VIEW_SIZE, 384)).rejects.toThrow('is null');
});

it('throws when the view has no layout', async () => {
  await expect(captureRaster(VIEW_REF, { width: 0, height: 0 }, 384)).rejects.toThrow('width=0');
});
