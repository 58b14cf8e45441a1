import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge';
import { CheckRow } from '../../ui/list';
import { describeUnit } from '../inventory/describe-unit';
import type { InventoryItem } from '../inventory/inventory-items';

interface UnitCheckRowProps {
  item: InventoryItem;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function UnitCheckRow({ item, isSelected, onChange }: UnitCheckRowProps): ReactElement {
  const { unit, job } = item;
  const jobLine = job ? `\n${isSelected ? 'Ends its days on ' : ''}${job.name}` : '';
  return (
    <CheckRow
      title={unit.serial}
      subtitle={describeUnit(unit) + jobLine}
      value={isSelected}
      onChange={onChange}
      trailing={job && <Badge tone="warning" label="On a job" />}
    />
  );
}
