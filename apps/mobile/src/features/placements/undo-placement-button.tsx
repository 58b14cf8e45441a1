import type { Row } from '@drying/protocol/tables';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { navigateBack } from '../../ui/navigate-back';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { getChamberName, getPlacementName } from './describe-placement';
import { findMoveOrigin } from './placement-changes';
import { undoPlacement } from './placement-repository';
import type { FrozenRecords } from './use-frozen-records';

interface UndoPlacementButtonProps extends FrozenRecords {
  placement: Row<'placements'>;
}

/** Renders nothing for a placement that has readings, which cannot be deleted. */
export function UndoPlacementButton({
  records,
  freezeAndSave,
  placement,
}: UndoPlacementButtonProps): ReactElement | null {
  const session = useSession();
  const { dialogs } = useServices();
  const name = getPlacementName(records, placement);
  const origin = findMoveOrigin(records, placement);
  const noun = origin ? 'move' : 'placement';
  const undo = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: `Undo this ${noun}?`,
      message: origin
        ? `${name} goes back to ${getChamberName(records, origin)}, as if it was never moved.`
        : `${name} leaves the report and these days are not billed. If it did run here, pick it up instead.`,
      confirmLabel: 'Undo',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await freezeAndSave(() => undoPlacement(session, records, placement));
    showToast('success', origin ? 'Move undone' : 'Placement undone');
    navigateBack();
  });

  if (records.readings.some(({ placement_id }) => placement_id === placement.id)) return null;
  return <Button variant="danger" icon={Undo} label={`Undo ${noun}`} onPress={undo.run} />;
}
