import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { TONE_ICONS } from './notice';
import { Text } from './text';
import { createThemedStyles, RADII, SPACING } from './theme';

type ToastTone = 'success' | 'danger' | 'primary';

const VISIBLE_MS: Record<ToastTone, number> = { success: 2500, primary: 4000, danger: 6000 };

export function showToast(tone: ToastTone, title: string, detail?: string): void {
  Toast.show({ type: tone, text1: title, text2: detail, visibilityTime: VISIBLE_MS[tone] });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

interface ToastCardProps {
  tone: ToastTone;
  title?: string;
  detail?: string;
}

function ToastCard({ tone, title, detail }: ToastCardProps): ReactElement | null {
  const styles = useStyles();
  if (!title) return null;
  return (
    <Row gap="md" style={styles.toast}>
      <Icon source={TONE_ICONS[tone]} color={tone} />
      <Column style={styles.text}>
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, text2 }) => <ToastCard tone="success" title={text1} detail={text2} />,
  danger: ({ text1, text2 }) => <ToastCard tone="danger" title={text1} detail={text2} />,
  primary: ({ text1, text2 }) => <ToastCard tone="primary" title={text1} detail={text2} />,
};

/** Draws toasts under the header, so that they cover neither Back nor the primary action. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + 56} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    toast: {
      maxWidth: '92%',
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: '0 8px 24px rgba(10, 17, 30, 0.22)',
    },
    text: { flexShrink: 1 },
  }),
);
