import { formatCount, formatList, formatNumber } from '@drying/domain/formatting';
import { getOpenPlacements } from '@drying/domain/placements';
import {
  comparePlacements,
  selectUnits,
  type EquipmentComparison,
  type Recommendation,
} from '@drying/domain/recommendations';
import type { Row } from '@drying/protocol/tables';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import type { ChamberProps } from '../chambers/chamber-loader';
import { useAvailableUnits } from './use-available-units';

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

/** The recommendation as a count of the company's available units. */
export function UnitCountSection({
  records,
  chamber,
  recommendation,
}: ChamberProps & { recommendation: Recommendation }): ReactElement {
  const { dehumidifiers, isCapacityShort, airMovers, missingAirMoverCount } = selectUnits(
    recommendation,
    useAvailableUnits(),
  );
  const placements = getOpenPlacements(records).filter((unit) => unit.chamber_id === chamber.id);
  const dehumidifierNotes = [
    formatList(dehumidifiers.map(describeDehumidifier)),
    isCapacityShort && 'Not enough is available. Add a rental when you place them.',
  ];
  return (
    <Section
      title="From your available units"
      note={describePlacedUnits(comparePlacements(recommendation, placements))}
    >
      <ListGroup>
        <ListRow
          icon={Droplets}
          tone={isCapacityShort ? 'warning' : 'primary'}
          title={formatCount(dehumidifiers.length, 'dehumidifier')}
          subtitle={dehumidifierNotes.filter(Boolean).join('. ')}
        />
        <ListRow
          icon={Fan}
          tone={missingAirMoverCount > 0 ? 'warning' : 'primary'}
          title={formatCount(airMovers.length, 'air mover')}
          subtitle={
            missingAirMoverCount > 0
              ? `${missingAirMoverCount} short. Add rentals when you place them.`
              : 'Enough are available'
          }
        />
      </ListGroup>
    </Section>
  );
}
