import type { EquipmentType } from '@drying/domain/vocabulary';
import type { ReactElement, ReactNode } from 'react';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING } from '../../ui/theme';
import { EQUIPMENT_TYPE_ICONS } from './equipment-icons';

interface UnitHeadingProps {
  type: EquipmentType;
  title: string;
  subtitle: string;
  /** Status badges. */
  children: ReactNode;
}

/** Opens a screen about one unit. */
export function UnitHeading({ type, title, subtitle, children }: UnitHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="lg" align="flex-start">
      {!isLargeText && <IconTile source={EQUIPMENT_TYPE_ICONS[type]} size={64} />}
      <Column isFlexible>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{subtitle}</Text>
        <Row wraps gap="xs" style={{ paddingTop: SPACING.sm }}>
          {children}
        </Row>
      </Column>
    </Row>
  );
}
