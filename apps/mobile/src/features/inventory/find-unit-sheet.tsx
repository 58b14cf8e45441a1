import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { useCurrentUser } from '../../session/hooks';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import type { InventoryItem } from './inventory-items';
import { LabelCamera } from './label-camera';
import { describeUnknownLabel, findLabelledItem } from './scanned-label';

interface FindUnitSheetProps {
  items: InventoryItem[];
  onClose: () => void;
}

/** Opens the unit whose label is scanned. An admin can add a unit whose label is unknown. */
export function FindUnitSheet({ items, onClose }: FindUnitSheetProps): ReactElement {
  const { haptics } = useServices();
  const isAdmin = useCurrentUser().role === 'admin';
  const [unknownCode, setUnknownCode] = useState<string | null>(null);

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  function readLabel(code: string): void {
    const item = findLabelledItem(items, code);
    if (item) {
      haptics.playSuccess();
      openScreen(`/equipment/${item.unit.id}`);
    } else {
      haptics.playError();
      setUnknownCode(code);
    }
  }

  const addAction = {
    label: 'Add it',
    onPress: () => openScreen({ pathname: '/inventory/new', params: { serial: unknownCode } }),
  };
  const footer = unknownCode !== null && (
    <Notice
      tone="warning"
      title={describeUnknownLabel(unknownCode)}
      message={isAdmin ? 'Add it if this is its serial.' : 'An admin can add it.'}
      action={isAdmin ? addAction : undefined}
    />
  );
  return (
    <Sheet title="Scan a label" onClose={onClose} footer={footer}>
      <LabelCamera onScan={readLabel} />
    </Sheet>
  );
}
