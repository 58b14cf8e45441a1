import { getNextPointNumber } from '@drying/domain/moisture-progress';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../session/hooks';
import { Screen, ScreenContent } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SeriesFooter } from '../../ui/series-footer';
import { useAction } from '../../ui/use-action';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';
import { ChamberLoader, type ChamberProps } from '../chambers/chamber-loader';
import {
  getNewPointInput,
  pointFormSchema,
  type PointFormInput,
  type PointFormValues,
} from './point-form';
import { PointFormFields } from './point-form-fields';
import { createPoint } from './point-repository';

/** Starts in the requested room, else in the room of the chamber's last point, else in its first. */
function getInitialInput(
  { records, chamber }: ChamberProps,
  requestedRoomId?: string,
): PointFormInput {
  const rooms = records.rooms.filter((room) => room.chamber_id === chamber.id);
  const lastPoint = records.moisture_points.findLast((point) => point.chamber_id === chamber.id);
  const room = rooms.find(({ id }) => id === (requestedRoomId ?? lastPoint?.room_id)) ?? rooms[0];
  return getNewPointInput(room?.id ?? null, lastPoint);
}

function NewPointForm({ records, chamber }: ChamberProps): ReactElement {
  const session = useSession();
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  const form = useForm({
    resolver: zodResolver(pointFormSchema),
    defaultValues: getInitialInput({ records, chamber }, roomId),
  });
  const { isDirty } = form.formState;
  const leaveAfterSave = useUnsavedChangesGuard(isDirty);
  const [savedMessage, setSavedMessage] = useState<string | null>(null);
  const save = useAction(async (values: PointFormValues, next: 'leave' | 'add_another') => {
    const pointNumber = await createPoint(session, records, chamber.id, values);
    if (next === 'leave') return leaveAfterSave();
    setSavedMessage(`Added point ${pointNumber}, ${values.label}`);
    form.reset(getNewPointInput(values.room_id, values));
  });

  return (
    <Screen>
      <ScreenHeader
        title={`Point ${getNextPointNumber(records.moisture_points)} · ${chamber.name}`}
      />
      {/* The key returns the next point's form to its top. */}
      <ScreenContent key={savedMessage}>
        <PointFormFields form={form} records={records} chamberId={chamber.id} />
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

export function NewPointScreen(): ReactElement {
  return <ChamberLoader>{(props) => <NewPointForm {...props} />}</ChamberLoader>;
}
