import { shortTextSchema } from '@drying/protocol/fields';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { FormChoiceField, FormTextField } from '../../ui/form-fields';
import { FormSheet } from '../../ui/form-sheet';
import { getChangedValues } from '../../ui/get-changed-values';
import { Notice } from '../../ui/notice';
import { useInlineAction } from '../../ui/use-action';
import { updatePhoto } from './photo-repository';

const NO_ROOM = 'none';

const detailsSchema = z.object({
  caption: shortTextSchema,
  room_id: z.string().transform((roomId) => (roomId === NO_ROOM ? null : roomId)),
});

interface PhotoDetailsSheetProps {
  records: JobRecords;
  photo: Row<'photos'>;
  onClose: () => void;
}

export function PhotoDetailsSheet(props: PhotoDetailsSheetProps): ReactElement {
  const { records, onClose } = props;
  const session = useSession();
  // The sheet stays with the photo that it was opened for, whatever a sync changes behind it.
  const [photo] = useState(props.photo);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { caption: photo.caption, room_id: photo.room_id ?? NO_ROOM },
  });
  const { isDirty } = formState;
  const save = useInlineAction(async (values: z.output<typeof detailsSchema>) => {
    await updatePhoto(session, photo.id, getChangedValues(values, photo));
    onClose();
  });
  const submit = handleSubmit((values) => save.run(values));
  const roomOptions = records.rooms.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormSheet
      title="Photo details"
      hasChanges={isDirty}
      onClose={onClose}
      footer={<Button label="Save" isBusy={save.isRunning} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        hint="Printed under the photo in the report."
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        autoFocus={photo.caption === ''}
      />
      {roomOptions.length > 0 && photo.moisture_point_id === null && (
        <FormChoiceField
          control={control}
          name="room_id"
          label="Room"
          appearance="chips"
          options={[{ value: NO_ROOM, label: 'No room' }, ...roomOptions]}
        />
      )}
      {save.errorMessage && <Notice tone="danger" message={save.errorMessage} />}
    </FormSheet>
  );
}
