import { addDays, getLocalDate } from '@drying/domain/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { Change } from '../../database/changes';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { StepHeader } from '../../ui/step-header';
import { useAction } from '../../ui/use-action';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';
import { JobEquipmentStep } from '../placements/job-equipment-step';
import { jobFormSchema, type JobFormValues } from './job-form';
import { JobFormFields } from './job-form-fields';
import { createJob } from './job-repository';

/** Most losses dry in three nights, so the target date defaults to day 4. */
const DEFAULT_DRYING_DAY_COUNT = 3;

export function JobSetupScreen(): ReactElement {
  const session = useSession();
  const timeZone = useServices().clock.getTimeZone();
  const today = getLocalDate(session.clock.getTimestamp(), timeZone);
  const [ids] = useState(() => ({ jobId: session.createId(), chamberId: session.createId() }));
  const [step, setStep] = useState<'details' | 'equipment'>('details');
  // The values that step 1 last passed on. Null until it is first valid.
  const [details, setDetails] = useState<JobFormValues | null>(null);
  const { control, formState, handleSubmit } = useForm<JobFormValues>({
    resolver: zodResolver(jobFormSchema),
    defaultValues: {
      name: '',
      address: '',
      loss_class: 2,
      category: 1,
      start_date: today,
      target_date: addDays(today, DEFAULT_DRYING_DAY_COUNT),
      time_zone: timeZone,
      billing_rule: session.company.billing_rule,
    },
  });
  const showDetails = (): void => setStep('details');
  const leaveAfterSave = useUnsavedChangesGuard(
    formState.isDirty,
    step === 'equipment' ? showDetails : undefined,
  );
  const create = useAction(async (values: JobFormValues, equipmentChanges: Change[]) => {
    await createJob(session, ids, values, equipmentChanges);
    leaveAfterSave(() => router.replace(`/jobs/${ids.jobId}`));
  });

  const showEquipment = handleSubmit((values) => {
    setDetails(values);
    setStep('equipment');
  });

  return (
    <>
      {step === 'details' && (
        <Screen>
          <StepHeader title="New job" stepNumber={1} />
          <ScreenContent>
            <JobFormFields control={control} />
          </ScreenContent>
          <ScreenFooter>
            <Button label="Next: equipment" onPress={showEquipment} />
          </ScreenFooter>
        </Screen>
      )}
      {details && (
        <JobEquipmentStep
          {...ids}
          category={details.category}
          isVisible={step === 'equipment'}
          isSaving={create.isRunning}
          onBack={showDetails}
          onCreate={(equipmentChanges) => create.run(details, equipmentChanges)}
        />
      )}
    </>
  );
}
