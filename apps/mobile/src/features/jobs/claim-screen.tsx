import { dateSchema, shortTextSchema } from '@drying/protocol/fields';
import type { Row } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSession } from '../../session/hooks';
import { EditFormScreen } from '../../ui/edit-form-screen';
import { FormDateField, FormTextField } from '../../ui/form-fields';
import { Text } from '../../ui/text';
import { JobLoader } from './job-loader';
import { updateJob } from './job-repository';

const claimFormSchema = z.object({
  customer_name: shortTextSchema,
  customer_phone: shortTextSchema,
  carrier: shortTextSchema,
  claim_number: shortTextSchema,
  adjuster_name: shortTextSchema,
  loss_date: dateSchema.nullable(),
  loss_source: shortTextSchema,
});

function ClaimForm({ job }: { job: Row<'jobs'> }): ReactElement {
  const session = useSession();
  const form = useForm<z.infer<typeof claimFormSchema>>({
    resolver: zodResolver(claimFormSchema),
    defaultValues: claimFormSchema.parse(job),
  });
  const { control } = form;

  return (
    <EditFormScreen
      title="Claim details"
      form={form}
      onSave={(values) => updateJob(session, job.id, values)}
    >
      <Text color="muted">All optional. They print at the top of the report.</Text>
      <FormTextField
        control={control}
        name="customer_name"
        label="Customer"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="customer_phone"
        label="Customer phone"
        hint="Never shown on the shared link."
        inputMode="tel"
      />
      <FormTextField control={control} name="carrier" label="Carrier" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="claim_number"
        label="Claim number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="adjuster_name"
        label="Adjuster"
        autoCapitalize="words"
      />
      <FormDateField
        control={control}
        name="loss_date"
        label="Date of loss"
        mode="date"
        timeZone={job.time_zone}
        maximumDate={session.clock.now()}
        isOptional
      />
      <FormTextField
        control={control}
        name="loss_source"
        label="Source of loss"
        placeholder="Supply line, roof leak, sewer backup"
      />
    </EditFormScreen>
  );
}

export function ClaimScreen(): ReactElement {
  return <JobLoader>{({ job }) => <ClaimForm job={job} />}</JobLoader>;
}
