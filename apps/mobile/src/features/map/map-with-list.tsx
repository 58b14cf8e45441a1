import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/services-context';
import { Column } from '../../ui/layout';
import { ListCell } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { LIST_CONTENT_STYLE } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { SyncRefreshControl } from '../../ui/sync-refresh-control';
import { useIsLargeText } from '../../ui/text-scale';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { formatCoordinates } from '../inventory/describe-unit';
import { JobEntryRow } from './job-entry-row';
import { groupEntriesByPin, MAX_PIN_COUNT, type MapEntry } from './map-entries';
import { UnitEntryRow } from './unit-entry-row';

function MapEntryRow({ entry }: { entry: MapEntry }): ReactElement {
  const hasMap = useServices().views.Map !== null;
  const coordinates = hasMap ? null : entry.position && formatCoordinates(entry.position);
  return entry.type === 'job' ? (
    <JobEntryRow entry={entry} coordinates={coordinates} />
  ) : (
    <UnitEntryRow entry={entry} coordinates={coordinates} />
  );
}

interface MapWithListProps {
  entries: MapEntry[];
  listTitle: string;
  /** Shown above the list. */
  notice?: ReactNode;
}

/** A map over the list of what it shows. Pressing a pin narrows the list to that pin. */
export function MapWithList({ entries, listTitle, notice }: MapWithListProps): ReactElement {
  const { views } = useServices();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [selectedPinId, setSelectedPinId] = useState<string | null>(null);
  const groups = useMemo(() => groupEntriesByPin(entries), [entries]);
  const selectedGroup = groups.find(({ pin }) => pin.id === selectedPinId);
  const listedEntries = selectedGroup?.entries ?? entries;
  const pins = groups
    .slice(0, MAX_PIN_COUNT)
    .map(({ pin }) => ({ ...pin, onPress: () => setSelectedPinId(pin.id) }));

  const header = (
    <Column gap="sm" style={styles.listHeader}>
      {views.Map === null && (
        <Notice message="The map is not available on this phone, so locations are shown as coordinates." />
      )}
      {views.Map !== null && groups.length > MAX_PIN_COUNT && (
        <Notice message={`The map shows the first ${MAX_PIN_COUNT} locations of this list.`} />
      )}
      {notice}
      <SectionHeader
        title={selectedGroup ? 'At this pin' : listTitle}
        action={selectedGroup && { label: 'Show all', onPress: () => setSelectedPinId(null) }}
      />
    </Column>
  );

  return (
    <>
      {views.Map && pins.length > 0 && (
        <View style={[styles.mapFrame, isLargeText && styles.shortMapFrame]}>
          <views.Map pins={pins} style={styles.fill} />
        </View>
      )}
      <View style={styles.fill}>
        <FlashList
          key={selectedGroup?.pin.id}
          data={listedEntries}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ListCell isFirst={index === 0} isLast={index === listedEntries.length - 1}>
              <MapEntryRow entry={item} />
            </ListCell>
          )}
          ListHeaderComponent={header}
          refreshControl={<SyncRefreshControl />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    mapFrame: {
      flex: 0.9,
      marginHorizontal: SPACING.lg,
      marginBottom: SPACING.sm,
      overflow: 'hidden',
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    shortMapFrame: { flex: 0.5 },
    fill: { flex: 1 },
    listHeader: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  }),
);
