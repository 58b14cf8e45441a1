import { BILLING_RULE_LABELS } from '@drying/domain/equipment-days';
import { BILLING_RULES } from '@drying/domain/vocabulary';
import type { Row } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { EditFormScreen } from '../../ui/edit-form-screen';
import { FormChoiceField } from '../../ui/form-fields';
import { jobFormSchema, type JobFormValues } from './job-form';
import { JobFormFields } from './job-form-fields';
import { JobLoader } from './job-loader';
import { updateJob } from './job-repository';

const TIME_ZONE_LABELS: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
};

function EditJobForm({ job }: { job: Row<'jobs'> }): ReactElement {
  const session = useSession();
  const phoneTimeZone = useServices().clock.getTimeZone();
  const { name, address, loss_class, category, start_date, target_date, time_zone, billing_rule } =
    job;
  const form = useForm<JobFormValues>({
    resolver: zodResolver(jobFormSchema),
    defaultValues: {
      name,
      address,
      loss_class,
      category,
      start_date,
      target_date,
      time_zone,
      billing_rule,
    },
  });
  const timeZones = new Set([...Object.keys(TIME_ZONE_LABELS), time_zone, phoneTimeZone]);

  return (
    <EditFormScreen
      title="Edit job"
      form={form}
      onSave={(values) => updateJob(session, job.id, values)}
    >
      <JobFormFields control={form.control} />
      <FormChoiceField
        control={form.control}
        name="time_zone"
        label="Time zone"
        hint="Day counts and every time in the report use it."
        appearance="chips"
        options={[...timeZones].map((value) => ({
          value,
          label: TIME_ZONE_LABELS[value] ?? value.replace(/^.*\//, '').replaceAll('_', ' '),
        }))}
      />
      <FormChoiceField
        control={form.control}
        name="billing_rule"
        label="Equipment days"
        appearance="chips"
        options={BILLING_RULES.map((value) => ({ value, label: BILLING_RULE_LABELS[value] }))}
      />
    </EditFormScreen>
  );
}

export function EditJobScreen(): ReactElement {
  return <JobLoader>{({ job }) => <EditJobForm job={job} />}</JobLoader>;
}
