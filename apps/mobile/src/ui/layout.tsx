import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from './theme';

export interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1, minWidth: 0 },
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  align = 'center',
  gap = 'sm',
  wraps = false,
  style,
  ...layoutProps
}: LayoutProps & { wraps?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      gap={gap}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
      {...layoutProps}
    />
  );
}
