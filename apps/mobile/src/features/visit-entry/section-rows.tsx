import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useCenteringScroll } from '../../ui/use-centering-scroll';
import { describeAutoState } from '../equipment-scan/auto-readings-notice';
import { EntryRow } from './entry-row';
import type { AutoReading } from './use-auto-fill';
import type { VisitEntryStore } from './visit-entry-store';
import { OUTSIDE_SECTION_ID, type VisitRow, type VisitSection } from './visit-form';

interface SectionRowsProps {
  store: VisitEntryStore;
  jobId: string;
  section: VisitSection;
  readingsByRowKey: ReadonlyMap<string, AutoReading>;
  /** Notices, which scroll with the rows. */
  children: ReactNode;
}

/** The rows of one section. The focused row is kept in the middle, between its neighbours. */
export function SectionRows({
  store,
  jobId,
  section,
  readingsByRowKey,
  children,
}: SectionRowsProps): ReactElement {
  const { scrollViewRef, contentRef, handleLayout, setTarget, scrollToTarget } =
    useCenteringScroll();
  const revealRow = useCallback(
    (rowView: View) => {
      setTarget(rowView);
      scrollToTarget();
    },
    [setTarget, scrollToTarget],
  );

  function renderRows(rows: VisitRow[]): ReactElement {
    return (
      <ListGroup>
        {rows.map((row) => {
          const reading = readingsByRowKey.get(row.key);
          return (
            <EntryRow
              key={row.key}
              store={store}
              sectionId={section.id}
              row={row}
              unitNote={reading ? describeAutoState(reading) : null}
              onReveal={revealRow}
            />
          );
        })}
      </ListGroup>
    );
  }

  return (
    <ScrollView ref={scrollViewRef} style={styles.scrollView} onLayout={handleLayout}>
      <View ref={contentRef} style={styles.content}>
        {children}
        {section.groups.map(({ key, title, rows }) =>
          title === null ? (
            <View key={key}>{renderRows(rows)}</View>
          ) : (
            <Section key={key} title={title}>
              {renderRows(rows)}
            </Section>
          ),
        )}
        {section.id === OUTSIDE_SECTION_ID ? (
          <Text variant="caption" color="muted" style={styles.note}>
            Outside air is taken once and shown with every chamber. Skip any reading you do not
            need.
          </Text>
        ) : (
          <Button
            variant="tinted"
            icon={Plus}
            label="Add moisture point"
            onPress={() => router.push(`/jobs/${jobId}/points/new?chamberId=${section.id}`)}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  note: { padding: SPACING.xs },
});
