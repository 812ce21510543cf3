import { File } from 'expo-file-system';
import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

/** Draws a view into a PNG of exactly `size` pixels, at any screen density. */
export async function capturePng(
  view: RefObject<View | null>,
  size: { width: number; height: number },
): Promise<Uint8Array> {
  // captureRef takes points on iOS and pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const path = await captureRef(view, {
    format: 'png',
    width: size.width / pixelsPerUnit,
    height: size.height / pixelsPerUnit,
  });
  try {
    // iOS returns a bare path, and Android a URI.
    return await new File(path.startsWith('file:') ? path : `file://${path}`).bytes();
  } finally {
    releaseCapture(path);
  }
}
