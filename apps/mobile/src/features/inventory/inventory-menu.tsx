import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { ActionMenu, type MenuAction } from '../../ui/action-menu';
import { IconButton } from '../../ui/button';

const ACTIONS: MenuAction[] = [
  {
    label: 'Import',
    subtitle: 'Add and update units from a CSV file',
    icon: FileDown,
    onPress: () => router.push('/inventory/import'),
  },
  {
    label: 'Export',
    subtitle: 'Share the inventory as a CSV file',
    icon: FileUp,
    onPress: () => router.push('/inventory/export'),
  },
  {
    label: 'Print labels',
    subtitle: 'QR codes to scan when placing units',
    icon: QrCode,
    onPress: () => router.push('/inventory/labels'),
  },
];

export function InventoryMenu(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="outlined"
        icon={Ellipsis}
        label="Inventory actions"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu title="Inventory" actions={ACTIONS} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
