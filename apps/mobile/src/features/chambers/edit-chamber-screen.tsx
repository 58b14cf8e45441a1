import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../session/hooks';
import { DeleteButton } from '../../ui/delete-button';
import { EditFormScreen } from '../../ui/edit-form-screen';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { describeChamberDeletion } from './chamber-deletion';
import { ChamberFormFields, chamberFormSchema, getChamberFormInput } from './chamber-form';
import { ChamberLoader, type ChamberProps } from './chamber-loader';
import { deleteChamber, updateChamber } from './chamber-repository';

function EditChamberForm({ records, chamber }: ChamberProps): ReactElement {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(chamberFormSchema),
    defaultValues: getChamberFormInput(chamber),
  });
  const deletion = describeChamberDeletion(records, chamber.id);

  async function deleteAndLeave(): Promise<void> {
    await deleteChamber(session, chamber.id);
    showToast('success', 'Chamber deleted');
    router.dismissTo(`/jobs/${chamber.job_id}`);
  }

  return (
    <EditFormScreen
      title="Edit chamber"
      form={form}
      onSave={(values) => updateChamber(session, chamber.id, values)}
    >
      <ChamberFormFields control={form.control} job={records.job} />
      <Column isFlexible />
      {deletion.isAllowed ? (
        <DeleteButton
          label="Delete chamber"
          question={`Delete ${chamber.name}?`}
          consequence={deletion.consequence}
          onDelete={deleteAndLeave}
        />
      ) : (
        <Text variant="caption" color="muted" align="center">
          {deletion.reason}
        </Text>
      )}
    </EditFormScreen>
  );
}

export function EditChamberScreen(): ReactElement {
  return <ChamberLoader>{(props) => <EditChamberForm {...props} />}</ChamberLoader>;
}
