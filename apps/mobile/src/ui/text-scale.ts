import { createContext, useContext } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';
import { TYPOGRAPHY, type TextVariant } from './theme';

const LARGE_TEXT_SCALE = 1.35;

/** A text scale that an entry point applies where the system has no text size setting. */
export const TextScaleContext = createContext(1);

/** The factor by which the user has enlarged text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * useContext(TextScaleContext);
}

/** True when text is so large that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}

export function useTextStyle(variant: TextVariant, maxScale: number): TextStyle {
  const { font, size, lineHeight, tracking } = TYPOGRAPHY[variant];
  const scale = Math.min(useContext(TextScaleContext), maxScale);
  return {
    fontFamily: font,
    fontSize: size * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: tracking,
  };
}
