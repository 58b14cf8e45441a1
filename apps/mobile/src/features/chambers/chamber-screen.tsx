import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNow } from '../../session/use-now';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { ListCell, ListRow } from '../../ui/list';
import { OfflineBadge } from '../../ui/offline-badge';
import { LIST_CONTENT_STYLE, Screen, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SyncRefreshControl } from '../../ui/sync-refresh-control';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING } from '../../ui/theme';
import { PointRow } from '../points/point-row';
import { RoomFooter, RoomHeader } from '../rooms/room-rows';
import { listChamberItems, type ChamberListItem } from './chamber-list-items';
import { ChamberLoader, type ChamberProps } from './chamber-loader';
import { ChamberOverview } from './chamber-overview';
import { summarizeChamber, type ChamberSummary } from './chamber-summary';

/** The scroll offset at which the chamber's name has left the screen and moves to the header. */
const TITLE_SCROLL_OFFSET = 32;

function ChamberFooter({ summary: { chamber, rooms } }: { summary: ChamberSummary }): ReactElement {
  const openForm = (path: string) => (): void =>
    router.push(`/jobs/${chamber.job_id}/${path}?chamberId=${chamber.id}`);
  const hasRooms = rooms.length > 0;
  const icon = useIsLargeText() ? undefined : Plus;
  return (
    <ScreenFooter>
      <Row align="stretch">
        <Button
          variant={hasRooms ? 'tinted' : 'primary'}
          icon={icon}
          label="Add room"
          onPress={openForm('rooms/new')}
          style={styles.footerButton}
        />
        <Button
          variant={hasRooms ? 'primary' : 'tinted'}
          icon={icon}
          label="Add point"
          onPress={openForm('points/new')}
          style={styles.footerButton}
        />
      </Row>
    </ScreenFooter>
  );
}

function ChamberDetail({ records, chamber }: ChamberProps): ReactElement {
  const now = useNow();
  const { bottom } = useSafeAreaInsets();
  const summary = useMemo(() => summarizeChamber(records, chamber, now), [records, chamber, now]);
  const items = useMemo(() => listChamberItems(summary), [summary]);
  const [isTitleScrolledOut, setIsTitleScrolledOut] = useState(false);

  function renderItem({ item }: { item: ChamberListItem }): ReactElement {
    if (item.type === 'point') {
      return (
        <ListCell isFirst={false} isLast={item.isLast}>
          <PointRow progress={item.progress} timeZone={records.job.time_zone} now={now} />
        </ListCell>
      );
    }
    if (item.type === 'room_footer') {
      return (
        <ListCell isFirst={false} isLast>
          <RoomFooter records={records} room={item.room} />
        </ListCell>
      );
    }
    return (
      <View style={styles.group}>
        <ListCell isFirst isLast={false}>
          {item.type === 'room_header' ? (
            <RoomHeader room={item.room} />
          ) : (
            <ListRow title="Not in a room" subtitle="Edit a point to give it a room" />
          )}
        </ListCell>
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={isTitleScrolledOut ? chamber.name : undefined}>
        <OfflineBadge />
        <IconButton
          icon={Pencil}
          label="Edit chamber"
          onPress={() => router.push(`/jobs/${chamber.job_id}/chambers/${chamber.id}/edit`)}
        />
      </ScreenHeader>
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={<ChamberOverview records={records} summary={summary} />}
        ListEmptyComponent={
          <EmptyState
            icon={Ruler}
            title="No rooms yet"
            message="Add each wet room. Its size gives the equipment recommendation and the moisture map."
          />
        }
        refreshControl={<SyncRefreshControl />}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) =>
          setIsTitleScrolledOut(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
        contentContainerStyle={{ ...LIST_CONTENT_STYLE, paddingBottom: bottom + SPACING.lg }}
      />
      {records.job.completed_at === null && <ChamberFooter summary={summary} />}
    </Screen>
  );
}

export function ChamberScreen(): ReactElement {
  return <ChamberLoader>{(props) => <ChamberDetail {...props} />}</ChamberLoader>;
}

const styles = StyleSheet.create({
  group: { paddingTop: SPACING.md },
  footerButton: { flex: 1 },
});
