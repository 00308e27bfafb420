import { useSyncExternalStore } from 'react';
import type { TextStyle } from 'react-native';

const USUAL_FONT_SIZE = 16;

const fontSetting = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  USUAL_FONT_SIZE;

/** The setting is changed in another tab or window. */
function onReturn(listener: () => void): () => void {
  window.addEventListener('focus', listener);
  return () => window.removeEventListener('focus', listener);
}

export function useSystemTextScale(): number {
  return useSyncExternalStore(onReturn, fontSetting);
}

export function enlarged(
  { fontSize, lineHeight }: TextStyle,
  scale: number,
): TextStyle | null {
  if (scale === 1) return null;
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}
