import type { ReactElement } from 'react';
import { Sheet, type SheetProps } from './sheet';
import { useConfirmDiscard } from './use-unsaved-changes-guard';

/** A sheet that asks before Close, the backdrop or the Android back button loses typed changes. */
export function FormSheet({
  hasChanges,
  onClose,
  ...sheetProps
}: SheetProps & { hasChanges: boolean }): ReactElement {
  const confirmDiscard = useConfirmDiscard();

  async function confirmClose(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  return <Sheet onClose={() => void confirmClose()} {...sheetProps} />;
}
