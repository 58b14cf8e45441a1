import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useServices } from '../platform/services-context';
import { Button } from './button';
import { Notice } from './notice';
import { useInlineAction } from './use-action';

interface DeleteButtonProps {
  label: string;
  /** The confirmation's title. */
  question: string;
  /** Says what is lost. */
  consequence: string;
  onDelete: () => Promise<void>;
}

/** Deletes after a confirmation, and shows a failure above itself, so it also works in a sheet. */
export function DeleteButton({
  label,
  question,
  consequence,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const { dialogs } = useServices();
  const deletion = useInlineAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: question,
      message: consequence,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await onDelete();
  });
  return (
    <>
      {deletion.errorMessage && <Notice tone="danger" message={deletion.errorMessage} />}
      <Button variant="danger" icon={Trash} label={label} onPress={deletion.run} />
    </>
  );
}
