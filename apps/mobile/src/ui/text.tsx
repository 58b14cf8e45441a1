import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTextStyle } from './text-scale';
import { TYPOGRAPHY, useColors, type ColorName, type TextVariant } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for values that change in place or line up in columns. */
  isTabular?: boolean;
  /** Limits text scaling inside a control whose size cannot grow. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  maxScale = TYPOGRAPHY[variant].maxScale,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const colors = useColors();
  const textStyle = useTextStyle(variant, maxScale);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        textStyle,
        { color: colors[color], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...nativeProps}
    />
  );
}
