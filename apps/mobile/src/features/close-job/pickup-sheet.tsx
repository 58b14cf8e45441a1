import type { ReactElement } from 'react';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { EquipmentDaysSection } from '../placements/equipment-days-section';
import { PickupTimeFields } from '../placements/pickup-time-fields';
import type { Pickup } from '../placements/use-pickup';

interface PickupSheetProps {
  title: string;
  pickup: Pickup;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Edits the time of `pickup`. The sheet closes only on a valid time: the new one or the previous. */
export function PickupSheet({
  title,
  pickup,
  onConfirm,
  onCancel,
}: PickupSheetProps): ReactElement {
  const [previousTime] = useState(pickup.time);

  function cancelPickup(): void {
    pickup.setTime(previousTime);
    onCancel();
  }

  return (
    <Sheet
      title={title}
      onClose={cancelPickup}
      footer={
        <Button label="Use this time" isDisabled={pickup.error !== null} onPress={onConfirm} />
      }
    >
      <PickupTimeFields pickup={pickup} />
      <EquipmentDaysSection job={pickup.records.job} equipmentDays={pickup.equipmentDays} />
    </Sheet>
  );
}
