import { formatCount } from '@drying/domain/formatting';
import { sumBy } from '@drying/domain/numbers';
import ListPlus from 'lucide-react-native/icons/list-plus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useMemo, useState, type ReactElement } from 'react';
import { CheckRow, ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { describeCapacity, joinDetails } from '../inventory/describe-unit';
import { hasStatus } from '../inventory/inventory-items';
import { InventoryPicker } from './inventory-picker';
import { LabelScanSheet } from './label-scan-sheet';
import { UnitCheckRow } from './unit-check-row';
import { getUntrackedName } from './unit-selection';
import { UntrackedSheet } from './untracked-sheet';
import type { UnitSelection } from './use-unit-selection';

function AddedUnits({ selection }: { selection: UnitSelection }): ReactElement | null {
  const { pickedItems, untrackedGroups } = selection;
  const addedCount = pickedItems.length + sumBy(untrackedGroups, ({ quantity }) => quantity);
  if (addedCount === 0) return null;
  return (
    <Section title={`Added ${addedCount}`}>
      <ListGroup>
        {pickedItems.map((item) => (
          <UnitCheckRow
            key={item.unit.id}
            item={item}
            isSelected
            onChange={() => selection.setSelected(item.unit, false)}
          />
        ))}
        {untrackedGroups.map((group, index) => (
          <CheckRow
            key={index}
            title={getUntrackedName(group.type)}
            subtitle={joinDetails([
              formatCount(group.quantity, 'unit'),
              describeCapacity(group.rating),
            ])}
            value
            onChange={() =>
              selection.setUntrackedGroups(untrackedGroups.filter((other) => other !== group))
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

interface UnitSourcesProps {
  jobId: string;
  selection: UnitSelection;
}

/** The ways to add a unit besides the Bluetooth scan, and the units added through them. */
export function UnitSources({ jobId, selection }: UnitSourcesProps): ReactElement {
  const { inventory, untrackedGroups } = selection;
  const [openSource, setOpenSource] = useState<'label' | 'inventory' | 'untracked' | null>(null);
  const availableCount = useMemo(
    () => inventory.filter((item) => hasStatus(item, 'available')).length,
    [inventory],
  );
  const closeSource = (): void => setOpenSource(null);

  return (
    <>
      <AddedUnits selection={selection} />
      <Section title="Other equipment">
        <ListGroup>
          <ListRow
            icon={ScanLine}
            title="Scan a label"
            subtitle="QR code or barcode"
            onPress={() => setOpenSource('label')}
          />
          <ListRow
            icon={ListPlus}
            title="Pick from inventory"
            subtitle={`${formatCount(availableCount, 'unit')} available`}
            onPress={() => setOpenSource('inventory')}
          />
          <ListRow
            icon={PackagePlus}
            title="Add untracked"
            subtitle="Rentals and unlabeled units"
            onPress={() => setOpenSource('untracked')}
          />
        </ListGroup>
      </Section>
      {openSource === 'label' && (
        <LabelScanSheet jobId={jobId} selection={selection} onClose={closeSource} />
      )}
      {openSource === 'inventory' && (
        <InventoryPicker jobId={jobId} selection={selection} onClose={closeSource} />
      )}
      {openSource === 'untracked' && (
        <UntrackedSheet
          onAdd={(group) => selection.setUntrackedGroups([...untrackedGroups, group])}
          onClose={closeSource}
        />
      )}
    </>
  );
}
