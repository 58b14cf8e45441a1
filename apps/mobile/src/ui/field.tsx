import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AnnouncedText } from './announced-text';
import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label over a control, with its hint or its error underneath. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column style={{ gap: 6 }}>
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <AnnouncedText role="alert" variant="note" color="danger">
          {error}
        </AnnouncedText>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The outlined box that text, date and search fields share. */
export const useFieldBoxStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    box: {
      minHeight: MIN_TOUCH_SIZE + 2,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  }),
);
