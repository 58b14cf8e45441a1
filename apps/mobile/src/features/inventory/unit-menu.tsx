import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { ActionMenu } from '../../ui/action-menu';
import { IconButton } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import type { InventoryItem } from './inventory-items';
import { updateUnit } from './inventory-repository';

interface UnitMenuProps {
  item: InventoryItem;
  isAdmin: boolean;
}

export function UnitMenu({ item: { unit, job }, isAdmin }: UnitMenuProps): ReactElement {
  const session = useSession();
  const { dialogs } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const isRetired = unit.retired_at !== null;

  const retire = useAction(async () => {
    const jobNote = job ? ` It stays on ${job.name} until it is picked up.` : '';
    const isConfirmed = await dialogs.confirm({
      title: `Retire ${unit.serial}?`,
      message: `It can no longer be placed. Its history is kept, and you can restore it.${jobNote}`,
      confirmLabel: 'Retire',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await updateUnit(session, unit.id, { retired_at: session.clock.getTimestamp() });
    showToast('success', `${unit.serial} retired`);
  });
  const restore = useAction(async () => {
    await updateUnit(session, unit.id, { retired_at: null });
    showToast('success', `${unit.serial} restored`);
  });

  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="text"
        label="Unit actions"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          title={unit.serial}
          onClose={() => setIsOpen(false)}
          actions={[
            isAdmin && {
              label: 'Edit unit',
              icon: Pencil,
              onPress: () => router.push(`/equipment/${unit.id}/edit`),
            },
            {
              label: 'Print label',
              icon: QrCode,
              onPress: () => router.push(`/inventory/labels?equipmentId=${unit.id}`),
            },
            isAdmin &&
              !isRetired && {
                label: 'Retire unit',
                icon: Archive,
                isDestructive: true,
                onPress: retire.run,
              },
            isAdmin &&
              isRetired && { label: 'Restore unit', icon: ArchiveRestore, onPress: restore.run },
          ]}
        />
      )}
    </>
  );
}
