import { calculateCircuitLoad } from '@drying/domain/circuit-load';
import type { EquipmentDays } from '@drying/domain/equipment-days';
import { formatCount } from '@drying/domain/formatting';
import {
  comparePlacements,
  getRecommendation,
  RECOMMENDATION_SOURCE_LABELS,
} from '@drying/domain/recommendations';
import type { JobRecords, Row as TableRow } from '@drying/protocol/tables';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Calculator from 'lucide-react-native/icons/calculator';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionMenu } from '../../ui/action-menu';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { joinDetails } from '../inventory/describe-unit';
import { CircuitLoadRow } from '../sizing/circuit-load-row';
import { OpenPlacementRow } from './placement-row';
import { RecommendationMeters } from './recommendation-meters';
import { useCappedList } from './use-capped-list';

const VISIBLE_UNIT_COUNT = 10;

interface ChamberMenuProps {
  chamber: TableRow<'chambers'>;
  hasUnits: boolean;
}

function ChamberMenu({ chamber, hasUnits }: ChamberMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const jobPath = `/jobs/${chamber.job_id}`;
  const openScreen = (name: string): void =>
    router.push(`${jobPath}/${name}?chamberId=${chamber.id}`);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="text"
        label={`Equipment actions for ${chamber.name}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          title={chamber.name}
          onClose={() => setIsOpen(false)}
          actions={[
            { label: 'Place units here', icon: Plus, onPress: () => openScreen('place-equipment') },
            hasUnits && {
              label: 'Move units',
              icon: ArrowRightLeft,
              onPress: () => openScreen('move-equipment'),
            },
            hasUnits && {
              label: 'Pick up units',
              icon: Truck,
              onPress: () => openScreen('pick-up'),
            },
            {
              label: 'Recommend equipment',
              icon: Calculator,
              onPress: () => router.push(`${jobPath}/chambers/${chamber.id}/sizing`),
            },
          ]}
        />
      )}
    </>
  );
}

interface ChamberEquipmentProps {
  records: JobRecords;
  chamber: TableRow<'chambers'>;
  /** The chamber's open placements. */
  placements: TableRow<'placements'>[];
  equipmentDays: EquipmentDays;
  /** A dry chamber needs no equipment, so it is not compared with its recommendation. */
  isDry: boolean;
}

export function ChamberEquipment({
  records,
  chamber,
  placements,
  equipmentDays,
  isDry,
}: ChamberEquipmentProps): ReactElement {
  const { visibleItems, showAllButton } = useCappedList(placements, VISIBLE_UNIT_COUNT);
  const recommendation = isDry ? null : getRecommendation(records, chamber.id);
  const load = calculateCircuitLoad(placements);
  return (
    <ListGroup>
      <Column style={styles.header}>
        <Row>
          <Column isFlexible>
            <Text role="heading" variant="heading">
              {chamber.name}
            </Text>
            <Text variant="caption" color="muted">
              {joinDetails([
                placements.length === 0 ? 'No units' : formatCount(placements.length, 'unit'),
                isDry && 'every point is dry',
                recommendation && RECOMMENDATION_SOURCE_LABELS[recommendation.source],
              ])}
            </Text>
          </Column>
          <ChamberMenu chamber={chamber} hasUnits={placements.length > 0} />
        </Row>
        {recommendation && (
          <Column style={styles.meters}>
            <RecommendationMeters comparison={comparePlacements(recommendation, placements)} />
          </Column>
        )}
      </Column>
      {visibleItems.map((placement) => (
        <OpenPlacementRow
          key={placement.id}
          records={records}
          placement={placement}
          equipmentDays={equipmentDays}
        />
      ))}
      {showAllButton}
      {load && <CircuitLoadRow load={load} />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  meters: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, paddingRight: SPACING.md },
});
