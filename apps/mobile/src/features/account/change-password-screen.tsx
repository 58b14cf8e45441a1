import { changePasswordRequestSchema, type ChangePasswordRequest } from '@drying/protocol/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAuth } from '../../session/hooks';
import { navigateBack } from '../../ui/navigate-back';
import { RequestFormScreen } from '../../ui/request-form-screen';
import { showToast } from '../../ui/toast';
import { useInlineAction } from '../../ui/use-action';
import { PasswordField } from '../auth/credential-fields';

export function ChangePasswordScreen(): ReactElement {
  const { changePassword } = useAuth();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(changePasswordRequestSchema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const request = useInlineAction(async (values: ChangePasswordRequest) => {
    await changePassword(values);
    showToast('success', 'Password changed');
    navigateBack();
  });
  const submit = handleSubmit((values) => request.run(values));

  return (
    <RequestFormScreen
      title="Change password"
      introduction="This signs you out on your other phones. It needs a connection."
      submitLabel="Change password"
      onSubmit={submit}
      request={request}
    >
      <PasswordField control={control} name="current_password" label="Current password" />
      <PasswordField
        isNew
        control={control}
        name="new_password"
        label="New password"
        onSubmit={submit}
      />
    </RequestFormScreen>
  );
}
