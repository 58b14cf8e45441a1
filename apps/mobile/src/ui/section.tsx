import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING } from './theme';

/** A labelled press handler: a link in a header, a notice or an empty state. */
export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface SectionHeaderProps {
  title: string;
  action?: LabelledAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="captionStrong" color="muted">
        {title}
      </Text>
      {action && <Button variant="plain" style={styles.action} {...action} />}
    </Row>
  );
}

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
  /** A caption under the content. */
  note?: string;
}

export function Section({ children, note, ...headerProps }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeader {...headerProps} />
      {children}
      {note ? (
        <Text variant="caption" color="muted" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  // The negative margin keeps the full touch target without making the header taller.
  action: { marginVertical: -SPACING.md },
  note: { paddingHorizontal: SPACING.xs },
});
