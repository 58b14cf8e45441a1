import { getJobProgress } from '@drying/domain/moisture-progress';
import type { JobRecords } from '@drying/protocol/tables';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OfflineBadge } from '../../ui/offline-badge';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SyncRefreshControl } from '../../ui/sync-refresh-control';
import { TabStrip } from '../../ui/tab-strip';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { JobAlertsTab } from '../alerts/job-alerts-tab';
import { ChambersTab } from '../chambers/chambers-tab';
import { GraphsTab } from '../graphs/graphs-tab';
import { EquipmentTab } from '../placements/equipment-tab';
import { VisitsTab } from '../visits/visits-tab';
import { JobFooter } from './job-footer';
import { JobLoader } from './job-loader';
import { JobMenu } from './job-menu';
import { JobOverview } from './job-overview';

const TABS = [
  { value: 'chambers', label: 'Chambers', Content: ChambersTab },
  { value: 'visits', label: 'Visits', Content: VisitsTab },
  { value: 'equipment', label: 'Equipment', Content: EquipmentTab },
  { value: 'graphs', label: 'Graphs', Content: GraphsTab },
  { value: 'alerts', label: 'Alerts', Content: JobAlertsTab },
] as const;

/** The scroll offset at which the job's name has left the screen and moves to the header. */
const TITLE_SCROLL_OFFSET = 32;

interface JobDetailProps {
  records: JobRecords;
  isFullyPulled: boolean;
}

function JobDetail({ records, isFullyPulled }: JobDetailProps): ReactElement {
  const parameters = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find(({ value }) => value === parameters.tab) ?? TABS[0];
  const progress = useMemo(() => getJobProgress(records), [records]);
  const scrollView = useRef<ScrollView>(null);
  const overviewHeight = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isTitleScrolledOut, setIsTitleScrolledOut] = useState(false);
  // Scrolling changes the header, and must not render the tab again.
  const tabContent = useMemo(() => <tab.Content records={records} />, [tab, records]);

  // A link to a tab, such as a notification's, opens with that tab in view.
  const scrollsOnLoad = useRef(parameters.tab !== undefined);

  function scrollToTabsOnLoad(): void {
    if (!scrollsOnLoad.current || viewportHeight === 0) return;
    scrollsOnLoad.current = false;
    scrollView.current?.scrollTo({ y: overviewHeight.current, animated: false });
  }

  function selectTab(value: string): void {
    router.setParams({ tab: value });
    scrollView.current?.scrollTo({ y: overviewHeight.current });
  }

  return (
    <Screen>
      <ScreenHeader title={isTitleScrolledOut ? records.job.name : undefined}>
        {!isTitleScrolledOut && <OfflineBadge />}
        <JobMenu records={records} />
      </ScreenHeader>
      <ScrollView
        ref={scrollView}
        stickyHeaderIndices={[1]}
        keyboardShouldPersistTaps="handled"
        refreshControl={<SyncRefreshControl />}
        onContentSizeChange={scrollToTabsOnLoad}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsTitleScrolledOut(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        <View
          onLayout={({ nativeEvent }) => {
            overviewHeight.current = nativeEvent.layout.height;
          }}
        >
          <JobOverview records={records} progress={progress} isFullyPulled={isFullyPulled} />
        </View>
        <View>
          <TabStrip label="Job sections" options={TABS} value={tab.value} onChange={selectTab} />
        </View>
        {/* The minimum height lets the tabs reach the top even when a tab is short. */}
        <View
          style={[styles.tabContent, { minHeight: Math.max(0, viewportHeight - MIN_TOUCH_SIZE) }]}
        >
          {tabContent}
        </View>
      </ScrollView>
      <JobFooter records={records} progress={progress} />
    </Screen>
  );
}

export function JobDetailScreen(): ReactElement {
  return (
    <JobLoader>
      {(records, isFullyPulled) => <JobDetail records={records} isFullyPulled={isFullyPulled} />}
    </JobLoader>
  );
}

const styles = StyleSheet.create({
  tabContent: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
});
