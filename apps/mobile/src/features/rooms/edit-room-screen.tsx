import type { Row } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../session/hooks';
import { DeleteButton } from '../../ui/delete-button';
import { EditFormScreen } from '../../ui/edit-form-screen';
import { showToast } from '../../ui/toast';
import { JobLoader, MissingScreen } from '../jobs/job-loader';
import { getRoomInput, roomFormSchema } from './room-form';
import { RoomFormFields } from './room-form-fields';
import { deleteRoom, updateRoom } from './room-repository';

function EditRoomForm({ room }: { room: Row<'rooms'> }): ReactElement {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(roomFormSchema),
    defaultValues: getRoomInput(room),
  });

  async function deleteAndLeave(): Promise<void> {
    await deleteRoom(session, room.id);
    showToast('success', 'Room deleted');
    router.dismissTo(`/jobs/${room.job_id}/chambers/${room.chamber_id}`);
  }

  return (
    <EditFormScreen
      title="Edit room"
      form={form}
      onSave={(values) => updateRoom(session, room.id, values)}
    >
      <RoomFormFields form={form} />
      <DeleteButton
        label="Delete room"
        question={`Delete ${room.name}?`}
        consequence="Its size and moisture map are lost. Its points, readings and photos stay in the job."
        onDelete={deleteAndLeave}
      />
    </EditFormScreen>
  );
}

export function EditRoomScreen(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  return (
    <JobLoader>
      {({ rooms }) => {
        const room = rooms.find(({ id }) => id === roomId);
        return room ? <EditRoomForm room={room} /> : <MissingScreen noun="room" />;
      }}
    </JobLoader>
  );
}
