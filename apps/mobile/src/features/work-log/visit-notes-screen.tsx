import { formatDuration, MINUTES_ON_SITE_RANGE } from '@drying/domain/work-log';
import { noteSchema } from '@drying/protocol/fields';
import type { Row } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSession } from '../../session/hooks';
import { ChipScroller } from '../../ui/chips';
import { EditFormScreen } from '../../ui/edit-form-screen';
import { FormTextField } from '../../ui/form-fields';
import { createOptionalNumberTextSchema } from '../../ui/number-text-schema';
import { JobLoader, MissingScreen } from '../jobs/job-loader';
import { updateVisitLog } from './work-log-repository';

const DURATION_OPTIONS = [30, 45, 60, 90, 120, 180, 240].map((minutes) => ({
  value: String(minutes),
  label: formatDuration(minutes),
}));

const visitNotesSchema = z.object({
  minutes_on_site: createOptionalNumberTextSchema(MINUTES_ON_SITE_RANGE).refine(
    (minutes) => minutes === null || Number.isInteger(minutes),
    'Enter whole minutes, such as 90.',
  ),
  notes: noteSchema,
});

function VisitNotesForm({ visit }: { visit: Row<'visits'> }): ReactElement {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(visitNotesSchema),
    defaultValues: { minutes_on_site: visit.minutes_on_site?.toString() ?? '', notes: visit.notes },
  });
  return (
    <EditFormScreen
      title="Time on site and notes"
      form={form}
      onSave={(values) => updateVisitLog(session, visit.id, values)}
    >
      <FormTextField
        control={form.control}
        name="minutes_on_site"
        label="Time on site"
        suffix="minutes"
        inputMode="numeric"
      />
      <ChipScroller
        label="Common times"
        options={DURATION_OPTIONS}
        value={form.watch('minutes_on_site')}
        onChange={(minutes) =>
          form.setValue('minutes_on_site', minutes, { shouldDirty: true, shouldValidate: true })
        }
      />
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        hint="They print in the report and show on a shared link."
        placeholder="What you found, changed or agreed"
        multiline
      />
    </EditFormScreen>
  );
}

export function VisitNotesScreen(): ReactElement {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  return (
    <JobLoader>
      {({ visits }) => {
        const visit = visits.find(({ id, remote }) => id === visitId && !remote);
        return visit ? <VisitNotesForm visit={visit} /> : <MissingScreen noun="visit" />;
      }}
    </JobLoader>
  );
}
