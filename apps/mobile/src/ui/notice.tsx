import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AnnouncedText } from './announced-text';
import { Button } from './button';
import { Icon, type IconSource } from './icon';
import { Column, Row } from './layout';
import type { LabelledAction } from './section';
import { Text } from './text';
import { useIsLargeText } from './text-scale';
import { RADII, SPACING, TONE_COLORS, useColors, type Tone } from './theme';

export const TONE_ICONS: Record<Tone, IconSource> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  /** `neutral` has the screen's background colour, so it belongs on a card. */
  tone?: Tone;
  icon?: IconSource;
  action?: LabelledAction;
}

/** A tinted note with an optional action. A `danger` notice is announced when it appears. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  const textColor = tone === 'neutral' || tone === 'primary' ? 'text' : foreground;
  const MessageText = tone === 'danger' ? AnnouncedText : Text;
  const button = action && <Button variant="plain" style={styles.action} {...action} />;
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon source={icon} color={foreground} />
      <Column isFlexible align="flex-start" gap={isLargeText ? 'sm' : undefined}>
        {title ? (
          <Text variant="label" color={textColor}>
            {title}
          </Text>
        ) : null}
        <MessageText
          role={tone === 'danger' ? 'alert' : undefined}
          variant={title ? 'caption' : 'note'}
          color={textColor}
        >
          {message}
        </MessageText>
        {isLargeText && button}
      </Column>
      {!isLargeText && button}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.control },
  action: { marginVertical: -SPACING.md },
});
