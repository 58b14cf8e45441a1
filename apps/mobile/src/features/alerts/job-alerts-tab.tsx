import type { JobRecords } from '@drying/protocol/tables';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { useCurrentUser } from '../../session/hooks';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { ActiveAlertsHeader } from './active-alerts-header';
import { ActiveAlertCard, EarlierAlertRow } from './alert-card';
import { groupAlerts, isAlertActive, type AlertEntry } from './alert-lists';
import { describeAlertRules } from './alert-settings-form';
import { useActiveAlerts } from './hooks';
import { NotificationNotice } from './notification-notice';

const PAGE_SIZE = 10;

export function JobAlertsTab({ records }: { records: JobRecords }): ReactElement {
  const { job, alert_events: alerts, alert_rules: rules } = records;
  const isAdmin = useCurrentUser().role === 'admin';
  const now = useNow();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const active = useActiveAlerts().filter((entry) => entry.job_id === job.id);
  const earlier = useMemo(
    () => groupAlerts(alerts.filter((alert) => !isAlertActive(alert))),
    [alerts],
  );
  const isOpen = job.completed_at === null;

  function getAlertProps(entry: AlertEntry): ComponentProps<typeof ActiveAlertCard> {
    const unitId = entry.equipment_id;
    const onOpen = unitId === null ? undefined : () => router.push(`/equipment/${unitId}`);
    return { entry, job, now, onOpen, showsJobName: false };
  }

  const showMoreButton = (
    <Button
      variant="plain"
      label="Show more alerts"
      onPress={() => setShownCount(shownCount + 5 * PAGE_SIZE)}
    />
  );

  return (
    <>
      {isOpen && <NotificationNotice />}
      {active.length > 0 && <ActiveAlertsHeader entries={active} />}
      {active.slice(0, shownCount).map((entry) => (
        <ActiveAlertCard key={entry.key} {...getAlertProps(entry)} />
      ))}
      {active.length > shownCount && showMoreButton}
      {isOpen && (
        <ListGroup>
          <ListRow
            icon={SlidersHorizontal}
            title="Alert Settings"
            subtitle={describeAlertRules(rules)}
            onPress={isAdmin ? () => router.push(`/jobs/${job.id}/alert-settings`) : undefined}
          />
        </ListGroup>
      )}
      {earlier.length > 0 && (
        <Section title="Earlier">
          <ListGroup>
            {earlier.slice(0, shownCount).map((entry) => (
              <EarlierAlertRow key={entry.key} {...getAlertProps(entry)} />
            ))}
          </ListGroup>
          {earlier.length > shownCount && showMoreButton}
        </Section>
      )}
      {active.length === 0 && earlier.length === 0 && (
        <EmptyState
          icon={Bell}
          title="No alerts on this job"
          message="When a unit turns off or the air goes out of range, it shows up here."
        />
      )}
    </>
  );
}
