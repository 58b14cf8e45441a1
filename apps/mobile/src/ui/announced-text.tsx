import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type TextProps } from './text';

/**
 * Text that a screen reader speaks when it appears or changes. React Native's `Text` ignores
 * `aria-live`, and iOS has no live regions.
 */
export function AnnouncedText(props: TextProps & { children: string }): ReactElement {
  const message = props.children;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Text {...props} />;
}
