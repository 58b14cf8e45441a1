import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { SPACING } from './theme';

interface ScreenHeaderProps {
  /** Text, or a control that stands in the title's position. */
  title?: ReactNode;
  onBack?: () => void;
  /** Controls or status at the trailing edge. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  onBack = navigateBack,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <Column isFlexible style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="heading" numberOfLines={1} maxScale={1.4}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      <Row>{children}</Row>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown beside the title. */
  status?: ReactNode;
  children?: ReactNode;
}

/** The large header of a tab's root screen. */
export function TabHeader({ title, subtitle, status, children }: TabHeaderProps): ReactElement {
  return (
    <Row style={styles.tabHeader}>
      <Column isFlexible>
        <Row wraps gap="md" style={{ rowGap: 0 }}>
          <Text role="heading" variant="display" numberOfLines={1}>
            {title}
          </Text>
          {status}
        </Row>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={2} maxScale={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  title: { marginLeft: -SPACING.sm },
  tabHeader: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
