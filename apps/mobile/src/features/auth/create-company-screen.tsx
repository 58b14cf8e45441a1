import { createCompanyRequestSchema } from '@drying/protocol/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAuth } from '../../session/hooks';
import { FormTextField } from '../../ui/form-fields';
import { RequestFormScreen } from '../../ui/request-form-screen';
import { useInlineAction } from '../../ui/use-action';
import { EmailField, PasswordField } from './credential-fields';

export function CreateCompanyScreen(): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createCompanyRequestSchema),
    defaultValues: { company_name: '', name: '', email: '', password: '' },
  });
  const register = useInlineAction(useAuth().register);
  const submit = handleSubmit((values) => register.run(values));

  return (
    <RequestFormScreen
      title="Create a company"
      introduction="You become its admin, and can invite your crew next."
      submitLabel="Create company"
      onSubmit={submit}
      request={register}
    >
      <FormTextField
        control={control}
        name="company_name"
        label="Company name"
        autoCapitalize="words"
      />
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
