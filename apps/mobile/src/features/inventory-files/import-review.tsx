import { groupBy } from '@drying/domain/collections';
import { formatCount, formatList, formatNumber } from '@drying/domain/formatting';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Headline } from '../../ui/headline';
import { Column } from '../../ui/layout';
import { ListCell, ListRow } from '../../ui/list';
import { LIST_CONTENT_STYLE } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { describePlannedRow } from './describe-planned-row';
import type { ImportOutcome, PlannedRow } from './import-plan';
import { listIgnoredHeaders } from './inventory-table';
import { OUTCOME_STYLES, OutcomeTiles } from './outcome-tiles';
import type { ImportPreview } from './use-inventory-import';

const MAX_SHOWN_SERIAL_LENGTH = 60;
const MAX_SHOWN_HEADER_COUNT = 12;

const OUTCOMES_BY_PRIORITY: ImportOutcome[] = ['refused', 'updated', 'added', 'unchanged'];

export function countChanges(rows: PlannedRow[]): number {
  return rows.filter(({ outcome }) => outcome === 'added' || outcome === 'updated').length;
}

function describeIgnoredColumns({ table }: ImportPreview): string {
  const headers = listIgnoredHeaders(table);
  if (headers.length === 0) return '';
  const names = headers.length > MAX_SHOWN_HEADER_COUNT ? [formatNumber(headers.length)] : headers;
  return `\nColumns not imported: ${formatList(names)}`;
}

function getTitle(rows: PlannedRow[], isSaved: boolean): string {
  const changeCount = countChanges(rows);
  if (isSaved) return `${formatCount(changeCount, 'unit')} imported`;
  if (changeCount > 0) return `${formatCount(changeCount, 'unit')} ready to import`;
  const hasRefusals = rows.some(({ outcome }) => outcome === 'refused');
  return hasRefusals ? 'Nothing to import' : 'Already up to date';
}

interface ImportReviewProps {
  preview: ImportPreview;
  isSaved: boolean;
}

/** The file's rows by outcome, before and after the import. */
export function ImportReview({ preview, isSaved }: ImportReviewProps): ReactElement {
  const { fileName, rows } = preview;
  const rowsByOutcome = useMemo(() => groupBy(rows, (row) => row.outcome), [rows]);
  const [chosenOutcome, setChosenOutcome] = useState<ImportOutcome | null>(null);
  const outcomes = OUTCOMES_BY_PRIORITY.filter((outcome) => rowsByOutcome.has(outcome));
  const shownOutcome = outcomes.find((outcome) => outcome === chosenOutcome) ?? outcomes[0];
  const shownRows = (shownOutcome && rowsByOutcome.get(shownOutcome)) ?? [];

  const header = (
    <Column gap="md" style={styles.header}>
      <Headline
        title={getTitle(rows, isSaved)}
        detail={`${fileName} · ${formatCount(rows.length, 'row')}${describeIgnoredColumns(preview)}`}
      />
      <OutcomeTiles
        rowsByOutcome={rowsByOutcome}
        value={shownOutcome}
        onChange={setChosenOutcome}
      />
      {shownOutcome === 'refused' && (
        <Text variant="caption" color="muted">
          These rows are left out. Fix them and import the file again: no unit is added twice.
        </Text>
      )}
    </Column>
  );

  return (
    <FlashList
      data={shownRows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      renderItem={({ item: row, index }) => (
        <ListCell isFirst={index === 0} isLast={index === shownRows.length - 1}>
          <ListRow
            icon={OUTCOME_STYLES[row.outcome].icon}
            tone={OUTCOME_STYLES[row.outcome].tone}
            title={row.serial.slice(0, MAX_SHOWN_SERIAL_LENGTH) || 'No serial'}
            subtitle={describePlannedRow(row)}
            trailing={
              <Text variant="caption" color="muted" isTabular>{`Row ${row.rowNumber}`}</Text>
            }
          />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
