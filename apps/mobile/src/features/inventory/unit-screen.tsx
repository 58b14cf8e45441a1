import { router, useLocalSearchParams } from 'expo-router';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useRow, useRows } from '../../database/hooks/use-rows';
import { useCurrentUser } from '../../session/hooks';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListGroup, ListRow } from '../../ui/list';
import { OfflineBadge } from '../../ui/offline-badge';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { FilterCard } from '../equipment-control/filter-card';
import { MissingScreen } from '../jobs/job-loader';
import { describeUnitType, hasEquipmentControl, hasFilter } from './describe-unit';
import { buildInventoryItems, isBatteryLow, type InventoryItem } from './inventory-items';
import { JobHistorySection } from './job-history-section';
import { AvailabilityBadge } from './unit-badges';
import { UnitDetailsSection } from './unit-details-section';
import { UnitHeading } from './unit-heading';
import { UnitLocationSection } from './unit-location-section';
import { UnitMenu } from './unit-menu';

function UnitStatusRows({
  item,
  isAdmin,
}: {
  item: InventoryItem;
  isAdmin: boolean;
}): ReactElement {
  const { unit, placement, job } = item;
  const hasFilterHours = hasFilter(unit.type) && (unit.smart || unit.filter_hours > 0);
  const hasToken = unit.gateway_token_issued_at !== null;
  return (
    <>
      {job && placement && (
        <ListGroup>
          <ListRow
            icon={House}
            title={job.name}
            subtitle={job.address}
            onPress={() => router.push(`/jobs/${job.id}/placements/${placement.id}`)}
          />
        </ListGroup>
      )}
      {unit.type === 'gateway' && isAdmin && (
        <ListGroup>
          <ListRow
            icon={KeyRound}
            tone={hasToken ? 'primary' : 'warning'}
            title="Gateway token"
            subtitle={hasToken ? 'Set up' : 'It needs one to send readings'}
            onPress={() => router.push(`/equipment/${unit.id}/gateway`)}
          />
        </ListGroup>
      )}
      {hasFilterHours && <FilterCard unit={unit} filterHours={unit.filter_hours} />}
      {unit.battery_pct !== null && (
        <ListGroup>
          <ListRow
            icon={isBatteryLow(unit) ? BatteryLow : BatteryMedium}
            tone={isBatteryLow(unit) ? 'warning' : 'neutral'}
            title={isBatteryLow(unit) ? 'Replace the battery' : 'Battery'}
            subtitle={`${unit.battery_pct}% at the last contact`}
          />
        </ListGroup>
      )}
    </>
  );
}

export function UnitScreen(): ReactElement {
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>();
  const isAdmin = useCurrentUser().role === 'admin';
  const row = useRow('equipment', equipmentId);
  const [item] = buildInventoryItems(row ? [row] : [], useRows('placements'), useRows('jobs'));
  if (!item) return <MissingScreen noun="unit" />;

  const { unit } = item;
  return (
    <Screen>
      <ScreenHeader title="Unit details">
        <OfflineBadge />
        <UnitMenu item={item} isAdmin={isAdmin} />
      </ScreenHeader>
      <ScreenContent>
        <Card>
          <UnitHeading
            type={unit.type}
            title={unit.serial}
            subtitle={`${describeUnitType(unit.type, unit)}\n${unit.model}`.trim()}
          >
            <AvailabilityBadge item={item} />
            {unit.smart ? <Badge icon={Bluetooth} label="Smart" /> : <Badge label="Non-smart" />}
          </UnitHeading>
        </Card>
        <UnitStatusRows item={item} isAdmin={isAdmin} />
        <UnitLocationSection item={item} />
        <JobHistorySection key={unit.id} equipmentId={unit.id} />
        <UnitDetailsSection unit={unit} />
      </ScreenContent>
      {hasEquipmentControl(unit) && (
        <ScreenFooter>
          <Button
            icon={SlidersHorizontal}
            label="Equipment Control"
            onPress={() => router.push(`/equipment/${unit.id}/control`)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
