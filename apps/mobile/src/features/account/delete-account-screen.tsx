import { deleteAccountRequestSchema, type DeleteAccountRequest } from '@drying/protocol/auth';
import type { Row } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useRows } from '../../database/hooks/use-rows';
import { useServices } from '../../platform/services-context';
import { useAuth, useCompany, useSession } from '../../session/hooks';
import { Notice } from '../../ui/notice';
import { RequestFormScreen } from '../../ui/request-form-screen';
import { showToast } from '../../ui/toast';
import { useInlineAction } from '../../ui/use-action';
import { PasswordField } from '../auth/credential-fields';
import { useUnsyncedWork } from './use-unsynced-work';

function hasOneMember(users: readonly Row<'users'>[]): boolean {
  return users.filter(({ removed_at }) => removed_at === null).length === 1;
}

function describeConsequence(companyName: string, users: readonly Row<'users'>[]): string {
  return hasOneMember(users)
    ? `You are its only member, so ${companyName} is deleted too, with every job, reading and photo.`
    : `${companyName} keeps its jobs, with your name on your visits.`;
}

export function DeleteAccountScreen(): ReactElement {
  const { deleteAccount } = useAuth();
  const { database, sync } = useSession();
  const { dialogs } = useServices();
  const company = useCompany();
  const unsyncedWork = useUnsyncedWork();
  const users = useRows('users');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deleteAccountRequestSchema),
    defaultValues: { password: '' },
  });
  const request = useInlineAction(async (values: DeleteAccountRequest) => {
    // If the last teammate has left since the previous sync, the company is deleted too.
    await sync.syncOrThrow();
    const consequence = describeConsequence(company.name, database.store.getRows('users'));
    const isConfirmed = await dialogs.confirm({
      title: 'Delete your account?',
      message: `${consequence} This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount(values);
    showToast('success', 'Your account was deleted');
  });

  return (
    <RequestFormScreen
      isDestructive
      title="Delete my account"
      introduction="Your email address and password are erased for good. This needs a connection."
      submitLabel="Delete my account"
      onSubmit={handleSubmit((values) => request.run(values))}
      request={request}
    >
      <Notice
        tone={hasOneMember(users) ? 'danger' : 'primary'}
        message={describeConsequence(company.name, users)}
      />
      {unsyncedWork && (
        <Notice
          tone="warning"
          message={`${unsyncedWork} on this phone would never upload. Sync first.`}
        />
      )}
      <PasswordField control={control} name="password" label="Password" />
    </RequestFormScreen>
  );
}
