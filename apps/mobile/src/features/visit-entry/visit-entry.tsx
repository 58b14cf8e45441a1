import { formatShortDateTime, formatWeekdayTime } from '@drying/domain/formatting';
import type { JobRecords } from '@drying/protocol/tables';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { OfflineBadge } from '../../ui/offline-badge';
import { Screen, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { AutoReadingsNotice } from '../equipment-scan/auto-readings-notice';
import { SectionPicker } from './section-picker';
import { SectionRows } from './section-rows';
import { useAutoFill } from './use-auto-fill';
import { useEntryState } from './use-entry-state';
import { useVisitActions } from './use-visit-actions';
import { VisitDetailsSheet } from './visit-details-sheet';
import { isDuringVisit } from './visit-draft';
import type { VisitEntryStore } from './visit-entry-store';
import { findSectionStart } from './visit-fields';
import { buildVisitSections } from './visit-form';
import { VisitKeypad } from './visit-keypad';

const MIN_FULL_TITLE_WIDTH = 390;

interface VisitEntryProps {
  records: JobRecords;
  store: VisitEntryStore;
  isJobDeleted: boolean;
}

export function VisitEntry({ records, store, isJobDeleted }: VisitEntryProps): ReactElement {
  const { job } = records;
  const now = useNow();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_FULL_TITLE_WIDTH || isLargeText;
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const visitedAt = useEntryState(store, ({ draft }) => draft.visitedAt);
  const sectionId = useEntryState(store, (state) => state.sectionId);
  const hasFocus = useEntryState(store, ({ focus }) => focus !== null);
  const sections = useMemo(
    () => buildVisitSections(records, { visitedAt, entries: store.getState().draft.entries }),
    [records, visitedAt, store],
  );
  const section = sections.find(({ id }) => id === sectionId) ?? sections[0];
  const { auto, readingsByRowKey } = useAutoFill(store, records, section);
  const { save, discard } = useVisitActions(store, job, sections, isJobDeleted);
  const editDetails = (): void => setIsEditingDetails(true);

  const time = formatWeekdayTime(visitedAt, job.time_zone);
  const title = (
    <Touchable
      aria-label={`Visit · ${time}`}
      accessibilityHint="Changes the visit’s time and meter"
      onPress={editDetails}
      style={styles.title}
    >
      <Text variant="heading" numberOfLines={1} maxScale={1.15}>
        {isNarrow ? time : `Visit · ${time}`}
      </Text>
      <Icon source={ChevronDown} color="primary" size={16} />
    </Touchable>
  );

  return (
    <Screen>
      <ScreenHeader title={title}>
        <OfflineBadge />
        <Button variant="plain" label="Save" isBusy={save.isRunning} onPress={save.run} />
      </ScreenHeader>
      <View style={styles.picker}>
        <SectionPicker
          store={store}
          sections={sections}
          section={section}
          onSelect={(selected) =>
            store.focusField(findSectionStart(selected, store.getState().draft.entries))
          }
        />
      </View>
      <SectionRows
        key={section.id}
        store={store}
        jobId={job.id}
        section={section}
        readingsByRowKey={readingsByRowKey}
      >
        {isJobDeleted && (
          <Notice
            tone="danger"
            message="This job was deleted. Save the visit, then move it to another job from Sync issues."
          />
        )}
        {!isDuringVisit(visitedAt, now) && (
          <Notice
            tone="warning"
            message={`These readings will be dated ${formatShortDateTime(visitedAt, job.time_zone)}.`}
            action={{ label: 'Change', onPress: editDetails }}
          />
        )}
        <AutoReadingsNotice auto={auto} />
      </SectionRows>
      {hasFocus ? (
        <VisitKeypad store={store} sections={sections} onSave={save.run} />
      ) : (
        <ScreenFooter>
          <Button label="Save visit" isBusy={save.isRunning} onPress={save.run} />
        </ScreenFooter>
      )}
      {isEditingDetails && (
        <VisitDetailsSheet
          store={store}
          timeZone={job.time_zone}
          onDiscard={() => {
            setIsEditingDetails(false);
            discard.run();
          }}
          onClose={() => setIsEditingDetails(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  picker: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
