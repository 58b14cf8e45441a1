import { getCategoryAdvice } from '@drying/domain/safety-advice';
import { TABLES } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { FormDateField, FormTextField } from '../../ui/form-fields';
import { FormSheet } from '../../ui/form-sheet';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useInlineAction } from '../../ui/use-action';
import { SafetyNotice } from '../chambers/safety-notice';
import type { PointProps } from './point-loader';
import { removePoint, type Removal } from './point-repository';
import { TearOutCheck } from './tear-out-check';

interface RemovalSheetProps extends PointProps {
  category: number;
  onClose: () => void;
}

/** Records that a point's material was torn out. */
export function RemovalSheet({
  records: { job },
  point,
  category,
  onClose,
}: RemovalSheetProps): ReactElement {
  const session = useSession();
  const schema = z.object({
    removed_at: z
      .string()
      .refine(
        (timestamp) => timestamp <= session.clock.getTimestamp(),
        'Choose a time that has passed',
      ),
    removal_note: TABLES.moisture_points.fields.removal_note.unwrap(),
    isAsbestosChecked: z.boolean(),
  });
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      removed_at: session.clock.getTimestamp(),
      removal_note: '',
      isAsbestosChecked: false,
    },
  });
  const { isDirty } = formState;
  const save = useInlineAction(async (removal: Removal) => {
    await removePoint(session, point, removal);
    onClose();
  });

  return (
    <FormSheet
      title={`Tear out point ${point.point_number}, ${point.label}`}
      hasChanges={isDirty}
      onClose={onClose}
      footer={
        <Button label="Save removal" isBusy={save.isRunning} onPress={handleSubmit(save.run)} />
      }
    >
      <Text color="muted">
        The point leaves the dry count and the visits, and stays in the report.
      </Text>
      <SafetyNotice advice={getCategoryAdvice(category)} />
      <TearOutCheck
        job={job}
        value={watch('isAsbestosChecked')}
        onChange={(value) => setValue('isAsbestosChecked', value)}
      />
      <FormTextField
        control={control}
        name="removal_note"
        label="What was removed (optional)"
        placeholder="Such as cut out 2 ft"
      />
      <FormDateField
        control={control}
        name="removed_at"
        label="Removed"
        mode="datetime"
        timeZone={job.time_zone}
        maximumDate={session.clock.now()}
      />
      {save.errorMessage && <Notice tone="danger" message={save.errorMessage} />}
    </FormSheet>
  );
}
