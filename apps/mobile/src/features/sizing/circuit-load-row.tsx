import type { CircuitLoad, CircuitRequirement } from '@drying/domain/circuit-load';
import { formatCount, formatNumber } from '@drying/domain/formatting';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/list';

/** "2 × 15 A" */
function describeCircuits({
  breakerAmps,
  circuitCount,
  oversizedUnitCount,
}: CircuitRequirement): string {
  const circuits = `${circuitCount} × ${breakerAmps} A`;
  return oversizedUnitCount === 0 ? circuits : `${circuits} and ${oversizedUnitCount} larger`;
}

export function CircuitLoadRow({ load }: { load: CircuitLoad }): ReactElement {
  const { totalAmps, circuits, unratedUnitCount } = load;
  const lines = [
    `Circuits at 80 %: ${circuits.map(describeCircuits).join(', or ')}`,
    unratedUnitCount > 0 && `Leaves out ${formatCount(unratedUnitCount, 'unit')} with no rating`,
  ];
  return (
    <ListRow
      icon={Zap}
      tone="neutral"
      title={`Circuit load ${formatNumber(totalAmps, 1)} A`}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}
