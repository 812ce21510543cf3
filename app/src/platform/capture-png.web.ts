import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function capturePng(
  view: RefObject<View | null>,
  size: { width: number; height: number },
): Promise<Uint8Array> {
  const base64 = await captureRef(view, { format: 'png', result: 'base64', ...size });
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
