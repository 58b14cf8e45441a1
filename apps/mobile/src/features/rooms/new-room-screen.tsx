import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../session/hooks';
import { Screen, ScreenContent } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SeriesFooter } from '../../ui/series-footer';
import { useAction } from '../../ui/use-action';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';
import { ChamberLoader, type ChamberProps } from '../chambers/chamber-loader';
import { getNewRoomInput, roomFormSchema, type RoomFormValues } from './room-form';
import { RoomFormFields } from './room-form-fields';
import { createRoom } from './room-repository';

function NewRoomForm({ records, chamber }: ChamberProps): ReactElement {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(roomFormSchema),
    defaultValues: getNewRoomInput(
      records.rooms.findLast((room) => room.chamber_id === chamber.id),
    ),
  });
  const { isDirty } = form.formState;
  const leaveAfterSave = useUnsavedChangesGuard(isDirty);
  const [savedMessage, setSavedMessage] = useState<string | null>(null);
  const save = useAction(async (values: RoomFormValues, next: 'leave' | 'add_another') => {
    await createRoom(session, { ...values, job_id: chamber.job_id, chamber_id: chamber.id });
    if (next === 'leave') return leaveAfterSave();
    setSavedMessage(`Added ${values.name}`);
    form.reset(getNewRoomInput(values));
  });

  return (
    <Screen>
      <ScreenHeader title={`New room · ${chamber.name}`} />
      {/* The key returns the next room's form to its top. */}
      <ScreenContent key={savedMessage}>
        <RoomFormFields form={form} />
      </ScreenContent>
      <SeriesFooter
        savedMessage={savedMessage}
        hasChanges={isDirty}
        onSave={form.handleSubmit((values) => save.run(values, 'leave'))}
        onSaveAndAddAnother={form.handleSubmit((values) => save.run(values, 'add_another'))}
      />
    </Screen>
  );
}

export function NewRoomScreen(): ReactElement {
  return <ChamberLoader>{(props) => <NewRoomForm {...props} />}</ChamberLoader>;
}
