import { isFilterDue } from '@drying/domain/equipment';
import type { Row } from '@drying/protocol/tables';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge';
import { isBatteryLow, type InventoryItem } from './inventory-items';

export function AvailabilityBadge({ item }: { item: InventoryItem }): ReactElement {
  if (item.unit.retired_at !== null) return <Badge label="Retired" />;
  if (item.placement !== null) return <Badge tone="primary" label="On a job" />;
  return <Badge tone="success" label="Available" />;
}

export function ServiceBadge({ unit }: { unit: Row<'equipment'> }): ReactElement | null {
  if (unit.retired_at !== null) return null;
  if (isFilterDue(unit)) return <Badge tone="warning" icon={TriangleAlert} label="Filter due" />;
  return isBatteryLow(unit) ? <Badge tone="warning" icon={BatteryLow} label="Battery" /> : null;
}
