import { joinCompanyRequestSchema } from '@drying/protocol/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAuth } from '../../session/hooks';
import { FormTextField } from '../../ui/form-fields';
import { RequestFormScreen } from '../../ui/request-form-screen';
import { useInlineAction } from '../../ui/use-action';
import { CodeField, EmailField, PasswordField } from './credential-fields';

export function JoinCompanyScreen(): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinCompanyRequestSchema),
    defaultValues: { invite_code: '', name: '', email: '', password: '' },
  });
  const register = useInlineAction(useAuth().register);
  const submit = handleSubmit((values) => register.run(values));

  return (
    <RequestFormScreen
      title="Join your team"
      introduction="Your admin finds the invite code under Company, then Team."
      submitLabel="Join company"
      onSubmit={submit}
      request={register}
    >
      <CodeField control={control} name="invite_code" label="Invite code" />
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField control={control} name="email" label="Email" />
      <PasswordField isNew control={control} name="password" label="Password" onSubmit={submit} />
    </RequestFormScreen>
  );
}
