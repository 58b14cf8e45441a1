import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnnouncedText } from '../../ui/announced-text';
import { Badge, NumberBadge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING, type Tone } from '../../ui/theme';
import { calculateEntryGpp, getRowStatus } from './row-status';
import { useEntryState } from './use-entry-state';
import { ValueBox } from './value-box';
import { hasText, type FieldName } from './visit-draft';
import type { VisitEntryStore } from './visit-entry-store';
import { describeRange, listFields, parseField } from './visit-fields';
import { getAirRowKey, type VisitRow } from './visit-form';

/** Keeps a whole row visible above the keypad on a small phone. */
const MAX_TEXT_SCALE = 1.5;
const PLACEHOLDERS: Record<FieldName, string> = { temp_f: '°F', rh: '% RH', value: '' };

interface EntryRowProps {
  store: VisitEntryStore;
  sectionId: string;
  row: VisitRow;
  /** Why the row's unit has not filled it, such as being out of range. */
  unitNote: string | null;
  /** Called with the row's view when it gains focus. */
  onReveal: (view: View) => void;
}

function getNumberTone(isDry: boolean, isActive: boolean): Tone {
  if (isDry) return 'success';
  return isActive ? 'primary' : 'neutral';
}

export const EntryRow = memo(function EntryRow({
  store,
  sectionId,
  row,
  unitNote,
  onReveal,
}: EntryRowProps): ReactElement {
  const view = useRef<View>(null);
  const isLargeText = useIsLargeText();
  const entry = useEntryState(store, ({ draft }) => draft.entries[row.key]);
  const focusedField = useEntryState(store, ({ focus }) =>
    focus?.rowKey === row.key ? focus.fieldName : null,
  );
  const isReplacing = useEntryState(
    store,
    (state) => state.focus?.rowKey === row.key && state.isReplacing,
  );
  const error = useEntryState(store, (state) =>
    state.error?.rowKey === row.key ? state.error : null,
  );
  const affectedGpp = useEntryState(store, ({ draft }) =>
    row.kind === 'air' && row.point === 'outlet' && hasText(draft.entries[row.key])
      ? calculateEntryGpp(draft.entries[getAirRowKey(row.chamberId, 'affected')])
      : null,
  );
  useEffect(() => {
    if (focusedField && view.current) onReveal(view.current);
  }, [focusedField, error, onReveal]);

  const fields = listFields(row);
  const { caption, hints, isDry } = getRowStatus(row, entry, affectedGpp);
  // A value is judged once it is finished, so that its first digit raises nothing.
  const finishedFields = fields.filter(({ name }) => name !== focusedField && entry?.texts[name]);
  const invalidField = finishedFields.find((field) => parseField(entry, field) === null);
  const errorMessage = error?.message ?? (invalidField && describeRange(invalidField));
  const hint = finishedFields.map(({ name }) => hints[name]).find(Boolean);
  const name =
    row.kind === 'moisture' ? `Point ${row.point.point_number}, ${row.title}` : row.title;
  const details = (
    <>
      <Text variant="caption" color="muted" maxScale={MAX_TEXT_SCALE}>
        {caption}
      </Text>
      {entry?.auto && (
        <Row wraps style={styles.source}>
          <Badge tone="primary" icon={Bluetooth} label="auto" />
          <Text variant="caption" color="muted" maxScale={MAX_TEXT_SCALE}>
            {entry.auto.serial}
          </Text>
        </Row>
      )}
    </>
  );

  return (
    <View ref={view} style={styles.row}>
      <Row gap="md">
        {row.kind === 'moisture' && (
          <NumberBadge
            value={row.point.point_number}
            tone={getNumberTone(isDry, hasText(entry) || focusedField !== null)}
          />
        )}
        <Column isFlexible>
          <Text variant="label" maxScale={MAX_TEXT_SCALE}>
            {row.title}
          </Text>
          {!isLargeText && details}
        </Column>
        <Row>
          {fields.map((field) => (
            <ValueBox
              key={field.name}
              label={`${name} ${field.noun}`}
              text={entry?.texts[field.name] ?? ''}
              suffix={field.suffix}
              placeholder={PLACEHOLDERS[field.name]}
              isFocused={focusedField === field.name}
              isReplacing={isReplacing}
              isInvalid={(error?.fieldName ?? invalidField?.name) === field.name}
              isDry={isDry && hasText(entry)}
              isWide={fields.length === 1}
              onPress={() =>
                store.focusField({ sectionId, rowKey: row.key, fieldName: field.name })
              }
            />
          ))}
        </Row>
      </Row>
      {isLargeText && details}
      {errorMessage ? (
        <AnnouncedText role="alert" variant="note" color="danger">
          {errorMessage}
        </AnnouncedText>
      ) : null}
      {hint && !errorMessage ? (
        <AnnouncedText variant="note" color="warning">
          {hint}
        </AnnouncedText>
      ) : null}
      {unitNote && !hasText(entry) ? (
        <Text variant="caption" color="muted">
          {unitNote}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  source: { columnGap: 6, rowGap: 0, paddingTop: 2 },
});
