import { MAX_NAME_LENGTH } from '@drying/domain/limits';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { DateField } from '../../ui/date-field';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { useEntryState } from './use-entry-state';
import type { VisitEntryStore } from './visit-entry-store';

interface VisitDetailsSheetProps {
  store: VisitEntryStore;
  timeZone: string;
  onDiscard: () => void;
  onClose: () => void;
}

/** Edits the draft's time and meter. Each change applies at once. */
export function VisitDetailsSheet({
  store,
  timeZone,
  onDiscard,
  onClose,
}: VisitDetailsSheetProps): ReactElement {
  const { clock } = useSession();
  const { visitedAt, meter } = useEntryState(store, ({ draft }) => draft);
  return (
    <Sheet
      title="Visit details"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <DateField
        label="Visit time"
        mode="datetime"
        timeZone={timeZone}
        maximumDate={clock.now()}
        value={visitedAt}
        onChange={(time) => store.setDetails({ visitedAt: time, meter })}
      />
      <TextField
        label="Meter"
        hint="Printed with the readings, and remembered for your next visit."
        placeholder="Make and model"
        maxLength={MAX_NAME_LENGTH}
        value={meter}
        onChangeText={(text) => store.setDetails({ visitedAt, meter: text })}
      />
      <Button variant="danger" icon={Trash} label="Discard this visit" onPress={onDiscard} />
    </Sheet>
  );
}
