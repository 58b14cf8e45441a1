import { formatCount } from '@drying/domain/formatting';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, useState, type ReactElement } from 'react';
import { useOpenJobs } from '../../database/hooks/use-jobs';
import { useRows } from '../../database/hooks/use-rows';
import { useNow } from '../../session/use-now';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { OfflineBadge } from '../../ui/offline-badge';
import { Screen, ScreenContent } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { SPACING } from '../../ui/theme';
import { useActiveAlerts, useGppRangeLookup } from '../alerts/hooks';
import { LocationPermissionNotice } from '../inventory/location-permission-notice';
import { useInventory } from '../inventory/use-inventory';
import { planJobs } from '../jobs/job-list-items';
import { listJobEntries, listUnitEntries } from './map-entries';
import { MapWithList } from './map-with-list';

const LAYER_OPTIONS = [
  { value: 'jobs', label: 'Open jobs' },
  { value: 'units', label: 'Units' },
] as const;

function JobLayer(): ReactElement {
  const openJobs = useOpenJobs();
  const openPlacements = useRows('placements');
  const alerts = useActiveAlerts();
  const getGppRange = useGppRangeLookup();
  const now = useNow();
  const entries = useMemo(
    () => listJobEntries(planJobs(openJobs, alerts, getGppRange, now), openPlacements),
    [openJobs, alerts, getGppRange, now, openPlacements],
  );
  if (entries.length > 0) {
    return <MapWithList entries={entries} listTitle={formatCount(entries.length, 'open job')} />;
  }
  return (
    <ScreenContent>
      <EmptyState
        icon={MapIcon}
        title="No open jobs"
        message="Each open job gets a pin at its address."
        action={{ label: 'Create a job', onPress: () => router.push('/jobs/new') }}
      />
    </ScreenContent>
  );
}

function UnitLayer(): ReactElement {
  const inventory = useInventory();
  const entries = useMemo(() => listUnitEntries(inventory), [inventory]);
  if (entries.length > 0) {
    return (
      <MapWithList
        entries={entries}
        listTitle={`${formatCount(entries.length, 'unit')} with a last known location`}
        notice={<LocationPermissionNotice />}
      />
    );
  }
  return (
    <ScreenContent>
      <LocationPermissionNotice />
      <EmptyState
        icon={MapPinOff}
        title="No unit locations yet"
        message="A smart unit gets a pin each time a phone or a gateway reaches it."
      />
    </ScreenContent>
  );
}

export function MapScreen(): ReactElement {
  const [layer, setLayer] = useState<'jobs' | 'units'>('jobs');
  return (
    <Screen>
      <TabHeader title="Map" status={<OfflineBadge />} />
      <Column style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
        <SegmentedControl label="Show" options={LAYER_OPTIONS} value={layer} onChange={setLayer} />
      </Column>
      {layer === 'jobs' ? <JobLayer /> : <UnitLayer />}
    </Screen>
  );
}
