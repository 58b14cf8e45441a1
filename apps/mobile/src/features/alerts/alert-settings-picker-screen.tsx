import { groupBy } from '@drying/domain/collections';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRows } from '../../database/hooks/use-rows';
import { AdminOnly } from '../../ui/admin-only';
import { EmptyState } from '../../ui/empty-state';
import { ListCell, ListRow } from '../../ui/list';
import { LIST_CONTENT_STYLE, Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { describeAlertRules } from './alert-settings-form';

const TITLE = 'Alert Settings';

function JobPicker(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const openJobs = useRows('jobs');
  const rules = useRows('alert_rules');
  const placements = useRows('placements');
  const items = useMemo(() => {
    const rulesByJobId = groupBy(rules, (rule) => rule.job_id);
    const gatewayJobIds = new Set(
      placements
        .filter((placement) => placement.equipment_type === 'gateway')
        .map(({ job_id }) => job_id),
    );
    return [...openJobs].reverse().map((job) => ({
      job,
      summary: describeAlertRules(rulesByJobId.get(job.id) ?? []),
      hasGateway: gatewayJobIds.has(job.id),
    }));
  }, [openJobs, rules, placements]);

  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      {items.length === 0 ? (
        <EmptyState
          icon={Bell}
          title="No open jobs"
          message="Alerts are set for each job. A new job starts with every alert on."
          action={{ label: 'Create a job', onPress: () => router.push('/jobs/new') }}
        />
      ) : (
        <FlashList
          data={items}
          keyExtractor={({ job }) => job.id}
          ListHeaderComponent={
            <Text color="muted" style={styles.introduction}>
              Choose a job. Each one has its own ranges and starts with every alert on.
            </Text>
          }
          renderItem={({ item: { job, summary, hasGateway }, index }) => (
            <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
              <ListRow
                title={job.name}
                subtitle={`${hasGateway ? 'Gateway on site' : 'No gateway'}\n${summary}`}
                onPress={() => router.push(`/jobs/${job.id}/alert-settings`)}
              />
            </ListCell>
          )}
          contentContainerStyle={{ ...LIST_CONTENT_STYLE, paddingBottom: bottom + SPACING.lg }}
        />
      )}
    </Screen>
  );
}

export function AlertSettingsPickerScreen(): ReactElement {
  return (
    <AdminOnly title={TITLE}>
      <JobPicker />
    </AdminOnly>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
