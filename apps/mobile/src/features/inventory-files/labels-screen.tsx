import { formatCount, formatNumber } from '@drying/domain/formatting';
import {
  countLabelsPerSheet,
  LABEL_FORMATS,
  type LabelSize,
} from '@drying/report/labels/label-formats';
import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toSafeFileName } from '../../platform/file-name';
import { useServices } from '../../platform/services-context';
import { useCompany } from '../../session/hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { CheckRow, ListCell } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { LIST_CONTENT_STYLE, Screen, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SectionHeader } from '../../ui/section';
import { SegmentedControl, type Option } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SearchField } from '../../ui/text-field';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { describeUnit } from '../inventory/describe-unit';
import { LabelPreview } from './label-preview';
import { buildLabelsHtml, MAX_LABEL_COUNT } from './label-sheets';
import { NoUnitsScreen } from './no-units-screen';
import { useLabelSelection } from './use-label-selection';

const TITLE = 'QR labels';
const SIZE_OPTIONS: Option<LabelSize>[] = [
  { value: 'large', label: '4 × 2 in' },
  { value: 'small', label: '2⅝ × 1 in' },
];

export function LabelsScreen(): ReactElement {
  const { equipmentId } = useLocalSearchParams<{ equipmentId?: string }>();
  const { printing, sharing } = useServices();
  const company = useCompany();
  const { units, shownUnits, selectedUnits, search, setSearch, isSelected, setSelected } =
    useLabelSelection(equipmentId);
  const [size, setSize] = useState<LabelSize>('large');
  const format = LABEL_FORMATS[size];

  const sharePdf = useAction(async () => {
    const title = `Equipment labels - ${company.name}`;
    const html = await buildLabelsHtml(selectedUnits, company, format);
    const fileName = toSafeFileName(title, 'pdf');
    const path = await printing.printToPdf({ html, fileName, marginPt: 0 });
    await sharing.shareFile({ path, mimeType: 'application/pdf', title });
  });

  const previewedUnit = selectedUnits[0] ?? units[0];
  if (!previewedUnit) return <NoUnitsScreen title={TITLE} />;
  const labelCount = selectedUnits.length;
  const sheetSize = countLabelsPerSheet(format);
  const [paperNumber, waterproofNumber] = format.productNumbers;
  const areAllShownSelected = shownUnits.every(isSelected);

  const header = (
    <Column gap="md" style={styles.header}>
      {search === '' && (
        <>
          <LabelPreview unit={previewedUnit} format={format} />
          <SegmentedControl
            label="Label size"
            options={SIZE_OPTIONS}
            value={size}
            onChange={setSize}
          />
          <Text variant="caption" color="muted" align="center">
            {`${sheetSize} to a sheet: Avery ${paperNumber}, or waterproof ${waterproofNumber}.\nPrint at actual size (100 %).`}
          </Text>
        </>
      )}
      <SectionHeader
        title={`${formatNumber(labelCount)} of ${formatNumber(units.length)} selected · ${formatCount(Math.ceil(labelCount / sheetSize), 'sheet')}`}
        action={
          shownUnits.length === 0
            ? undefined
            : {
                label: areAllShownSelected ? 'Clear' : 'Select all',
                onPress: () => setSelected(shownUnits, !areAllShownSelected),
              }
        }
      />
    </Column>
  );

  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <Column style={styles.search}>
        {' '}
        <SearchField label="Search units" value={search} onChange={setSearch} />
      </Column>
      <FlashList
        data={shownUnits}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No matching units" message="Try a shorter search." />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={LIST_CONTENT_STYLE}
        renderItem={({ item: unit, index }) => (
          <ListCell isFirst={index === 0} isLast={index === shownUnits.length - 1}>
            <CheckRow
              title={unit.serial}
              subtitle={describeUnit(unit)}
              value={isSelected(unit)}
              onChange={(value) => setSelected([unit], value)}
            />
          </ListCell>
        )}
      />
      <ScreenFooter>
        {labelCount > MAX_LABEL_COUNT && (
          <Notice
            tone="warning"
            message={`One PDF holds ${MAX_LABEL_COUNT} labels. Clear the list, then search to select fewer.`}
          />
        )}
        <Button
          icon={Printer}
          label={labelCount === 0 ? 'Select units' : `Make ${formatCount(labelCount, 'label')}`}
          isDisabled={labelCount === 0 || labelCount > MAX_LABEL_COUNT}
          isBusy={sharePdf.isRunning}
          onPress={sharePdf.run}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  header: { paddingBottom: SPACING.sm },
});
