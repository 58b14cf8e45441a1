import type { CircuitLoad, CircuitRequirement } from '@drying/domain/circuit-load';
import { formatCount, formatNumber } from '@drying/domain/formatting';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/list';

function describeCircuits(requirement: CircuitRequirement): string {
  const { breakerAmps, usableAmps, circuitCount, oversizedUnitCount } = requirement;
  const circuits = `${formatCount(circuitCount, 'circuit')} of ${breakerAmps} A (${usableAmps} A usable)`;
  if (oversizedUnitCount === 0) return circuits;
  return `${circuits}, and a larger one for ${formatCount(oversizedUnitCount, 'unit')}`;
}

export function CircuitLoadRow({ load }: { load: CircuitLoad }): ReactElement {
  const { totalAmps, circuits, unratedUnitCount } = load;
  const unratedNote =
    unratedUnitCount > 0
      ? `\nLeaves out ${formatCount(unratedUnitCount, 'unit')} with no rating`
      : '';
  return (
    <ListRow
      icon={Zap}
      tone="neutral"
      title={`Circuit load ${formatNumber(totalAmps, 1)} A`}
      subtitle={circuits.map(describeCircuits).join(', or\n') + unratedNote}
    />
  );
}
