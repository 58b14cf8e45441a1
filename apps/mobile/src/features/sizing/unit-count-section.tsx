import { formatCount, formatList, formatNumber } from '@drying/domain/formatting';
import { getOpenPlacements } from '@drying/domain/placements';
import {
  comparePlacements,
  selectUnits,
  type EquipmentComparison,
  type Recommendation,
  type UnitSelection,
} from '@drying/domain/recommendations';
import type { Row } from '@drying/protocol/tables';
import Check from 'lucide-react-native/icons/check';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import type { ChamberProps } from '../chambers/chamber-loader';
import { useInventory } from '../inventory/use-inventory';

const RENTAL_HINT = 'You can place rentals next.';

function describeDehumidifier(unit: Row<'equipment'>): string {
  const capacity =
    unit.technology === 'desiccant' ? `${unit.capacity_cfm} CFM` : `${unit.capacity_ppd} pints`;
  return `${unit.serial} (${capacity})`;
}

function describePlacedUnits(comparison: EquipmentComparison): string | undefined {
  const { dehumidifierCount, placedPintsPerDay, placedCfm, airMoverCount } = comparison;
  if (dehumidifierCount === 0 && airMoverCount === 0) return undefined;
  const amounts = [
    `${formatNumber(placedPintsPerDay)} pints/day`,
    ...(placedCfm > 0 ? [`${formatNumber(placedCfm)} CFM`] : []),
    formatCount(airMoverCount, 'air mover'),
  ];
  return `Already in this chamber: ${formatList(amounts)}.`;
}

interface SelectionProps {
  selection: UnitSelection<Row<'equipment'>>;
}

function DehumidifierRow({
  selection: { dehumidifiers, isCapacityShort },
}: SelectionProps): ReactElement {
  if (dehumidifiers.length === 0) {
    return isCapacityShort ? (
      <ListRow
        icon={Droplets}
        tone="warning"
        title="No dehumidifier available"
        subtitle={RENTAL_HINT}
      />
    ) : (
      <ListRow icon={Check} tone="success" title="Enough dehumidifiers placed" />
    );
  }
  const units = formatList(dehumidifiers.map(describeDehumidifier));
  return (
    <ListRow
      icon={Droplets}
      tone={isCapacityShort ? 'warning' : 'primary'}
      title={`Add ${formatCount(dehumidifiers.length, 'dehumidifier')}`}
      subtitle={isCapacityShort ? `${units}. That still falls short. ${RENTAL_HINT}` : units}
    />
  );
}

function AirMoverRow({
  selection: { airMovers, missingAirMoverCount },
}: SelectionProps): ReactElement {
  const neededCount = airMovers.length + missingAirMoverCount;
  if (neededCount === 0)
    return <ListRow icon={Check} tone="success" title="Enough air movers placed" />;
  const isShort = missingAirMoverCount > 0;
  return (
    <ListRow
      icon={Fan}
      tone={isShort ? 'warning' : 'primary'}
      title={`Add ${formatCount(neededCount, 'air mover')}`}
      subtitle={isShort ? `${airMovers.length} available. ${RENTAL_HINT}` : 'Enough are available'}
    />
  );
}

/** What the recommendation still needs, as a count of the company's available units. */
export function UnitCountSection({
  records,
  chamber,
  recommendation,
}: ChamberProps & { recommendation: Recommendation }): ReactElement {
  const availableUnits = useInventory()
    .filter(({ unit, placement }) => unit.retired_at === null && !placement)
    .map(({ unit }) => unit);
  const placements = getOpenPlacements(records).filter((unit) => unit.chamber_id === chamber.id);
  const selection = selectUnits(recommendation, availableUnits, placements);
  return (
    <Section
      title="From your available units"
      note={describePlacedUnits(comparePlacements(recommendation, placements))}
    >
      <ListGroup>
        <DehumidifierRow selection={selection} />
        <AirMoverRow selection={selection} />
      </ListGroup>
    </Section>
  );
}
