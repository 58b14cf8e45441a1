import { formatCount } from '@drying/domain/formatting';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { describeUnit } from '../inventory/describe-unit';
import type { InventoryItem } from '../inventory/inventory-items';
import { LabelCamera } from '../inventory/label-camera';
import { describeUnknownLabel, findLabelledItem } from '../inventory/scanned-label';
import type { UnitSelection } from './use-unit-selection';

type Feedback = ComponentProps<typeof Notice> & { title: string };

interface LabelScanSheetProps {
  jobId: string;
  selection: UnitSelection;
  onClose: () => void;
}

/** Stays open, so that a row of units is scanned in one pass. */
export function LabelScanSheet({ jobId, selection, onClose }: LabelScanSheetProps): ReactElement {
  const { haptics } = useServices();
  const [feedback, setFeedback] = useState<Feedback | null>(null);
  const unitCount = selection.units.length;

  function showFeedback(newFeedback: Feedback): void {
    setFeedback(newFeedback);
    AccessibilityInfo.announceForAccessibility(newFeedback.title);
  }

  function acceptUnit({ unit }: InventoryItem): void {
    selection.setSelected(unit, true);
    haptics.playSuccess();
    showFeedback({ tone: 'success', title: `${unit.serial} added`, message: describeUnit(unit) });
  }

  function refuseLabel(title: string, message: string, action?: Feedback['action']): void {
    haptics.playError();
    showFeedback({ tone: 'warning', title, message, action });
  }

  function readLabel(code: string): void {
    const item = findLabelledItem(selection.inventory, code);
    if (!item) {
      return refuseLabel(
        describeUnknownLabel(code),
        'Place it as untracked equipment, or have an admin add it.',
      );
    }
    const { id, serial, retired_at } = item.unit;
    if (selection.units.some(({ equipmentId }) => equipmentId === id)) return acceptUnit(item);
    if (retired_at !== null) {
      return refuseLabel(`${serial} is retired`, 'An admin can restore it in Inventory.');
    }
    if (item.job === null) return acceptUnit(item);
    if (item.job.id === jobId) {
      return refuseLabel(`${serial} is already on this job`, 'Move it from the Equipment tab.');
    }
    refuseLabel(
      `${serial} is on another job`,
      `Placing it here ends its days on ${item.job.name}.`,
      { label: 'Take it', onPress: () => acceptUnit(item) },
    );
  }

  const footer = (
    <>
      {feedback && <Notice {...feedback} />}
      <Button
        label={unitCount === 0 ? 'Done' : `Done · ${formatCount(unitCount, 'unit')}`}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet title="Scan a label" onClose={onClose} footer={footer}>
      <LabelCamera onScan={readLabel} />
    </Sheet>
  );
}
