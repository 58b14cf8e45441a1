import type { Row, UpdateValues } from '@drying/protocol/tables';
import type { ReactElement, ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { getChangedValues } from '../../ui/get-changed-values';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';
import { updateJob } from './job-repository';

interface JobEditFormProps<Values extends UpdateValues<'jobs'>> {
  title: string;
  job: Row<'jobs'>;
  form: UseFormReturn<Values>;
  children: ReactNode;
}

/** A screen that saves the changed fields of `form` to `job`. */
export function JobEditForm<Values extends UpdateValues<'jobs'>>({
  title,
  job,
  form,
  children,
}: JobEditFormProps<Values>): ReactElement {
  const session = useSession();
  const { isDirty, defaultValues } = form.formState;
  const leaveAfterSave = useUnsavedChangesGuard(isDirty);
  const save = useAction(async (values: Values) => {
    await updateJob(session, job.id, getChangedValues(values, defaultValues as Partial<Values>));
    showToast('success', 'Saved');
    leaveAfterSave();
  });

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenContent>{children}</ScreenContent>
      <ScreenFooter>
        <Button label="Save" isBusy={save.isRunning} onPress={form.handleSubmit(save.run)} />
      </ScreenFooter>
    </Screen>
  );
}
