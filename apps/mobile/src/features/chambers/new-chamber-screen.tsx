import type { Row } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useAction } from '../../ui/use-action';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';
import { JobLoader } from '../jobs/job-loader';
import {
  ChamberFormFields,
  chamberFormSchema,
  getChamberFormInput,
  type ChamberFormValues,
} from './chamber-form';
import { createChamber } from './chamber-repository';

function NewChamberForm({ job }: { job: Row<'jobs'> }): ReactElement {
  const session = useSession();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(chamberFormSchema),
    defaultValues: getChamberFormInput(),
  });
  const leaveAfterSave = useUnsavedChangesGuard(formState.isDirty);
  const save = useAction(async (values: ChamberFormValues) => {
    const chamberId = await createChamber(session, { ...values, job_id: job.id });
    leaveAfterSave(() => router.replace(`/jobs/${job.id}/chambers/${chamberId}`));
  });

  return (
    <Screen>
      <ScreenHeader title="New chamber" />
      <ScreenContent>
        <ChamberFormFields control={control} job={job} />
      </ScreenContent>
      <ScreenFooter>
        <Button label="Add chamber" isBusy={save.isRunning} onPress={handleSubmit(save.run)} />
      </ScreenFooter>
    </Screen>
  );
}

export function NewChamberScreen(): ReactElement {
  return <JobLoader>{({ job }) => <NewChamberForm job={job} />}</JobLoader>;
}
