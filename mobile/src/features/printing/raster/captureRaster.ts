import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { decodePng } from './decodePng';
import { encodeEscPos } from './encodeEscPos';
import { resampleImage } from './resampleImage';
import { thresholdImage } from './thresholdImage';

/**
 * Captures a view as an ESC/POS job that is `dotWidth` dots wide, and as a PNG. `size` is the
 * view's layout size in points. The view must be mounted, with `collapsable={false}`.
 */
export async function captureRaster(
  viewRef: RefObject<View | null>,
  size: { width: number; height: number },
  dotWidth: number,
): Promise<{ bytes: Uint8Array; pngBase64: string }> {
  if (!viewRef.current) throw new Error('Cannot capture a view while viewRef.current is null');
  if (size.width <= 0 || size.height <= 0) {
    throw new Error(`Cannot capture a view with width=${size.width}, height=${size.height}`);
  }

  const dotHeight = Math.round((size.height * dotWidth) / size.width);
  const pngBase64 = await capturePng(viewRef, dotWidth, dotHeight);
  const bitmap = thresholdImage(resampleImage(decodePng(pngBase64), dotWidth));
  // iOS can report success for a capture that drew nothing.
  if (bitmap.data.every((byte) => byte === 0)) {
    throw new Error(`Captured image is blank at dotWidth=${dotWidth}, dotHeight=${dotHeight}`);
  }
  return { bytes: encodeEscPos(bitmap), pngBase64 };
}

/**
 * Scales natively, because a 3x capture has nine times the pixels to decode in JavaScript. That
 * excludes `useRenderInContext`, with which iOS crops to the requested size instead of scaling.
 */
function capturePng(
  viewRef: RefObject<View | null>,
  pixelWidth: number,
  pixelHeight: number,
): Promise<string> {
  // The width and height options are points on iOS and pixels elsewhere.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(viewRef, {
    format: 'png',
    result: 'base64',
    width: pixelWidth / pixelsPerUnit,
    height: pixelHeight / pixelsPerUnit,
  });
}
