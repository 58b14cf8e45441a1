import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from './button';
import { IconTile, type IconSource } from './icon';
import { Column } from './layout';
import type { LabelledAction } from './section';
import { Text } from './text';
import { SPACING, useColors, type Tone } from './theme';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  action?: LabelledAction;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      <IconTile source={icon} tone={tone} size={72} />
      <Column align="center" gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button variant="tinted" style={styles.action} {...action} />}
    </Column>
  );
}

interface FailureStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureState({ title, message, onRetry }: FailureStateProps): ReactElement {
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  const colors = useColors();
  return (
    <Column align="center" justify="center" gap="md" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="muted" align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  text: { maxWidth: 320 },
  action: { paddingHorizontal: SPACING.xl },
});
