import {
  resetPasswordRequestSchema,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeRequestSchema,
} from '@drying/protocol/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAuth } from '../../session/hooks';
import { Button } from '../../ui/button';
import { RequestFormScreen } from '../../ui/request-form-screen';
import { useInlineAction } from '../../ui/use-action';
import { CodeField, EmailField, PasswordField } from './credential-fields';

interface StepProps {
  email: string;
  onDone: (email: string) => void;
}

function RequestCodeStep({ email, onDone }: StepProps): ReactElement {
  const { requestSignInCode } = useAuth();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInCodeRequestSchema),
    defaultValues: { email },
  });
  const request = useInlineAction(async (values: { email: string }) => {
    await requestSignInCode(values.email);
    onDone(values.email);
  });
  const submit = handleSubmit((values) => request.run(values));

  return (
    <RequestFormScreen
      title="Reset password"
      introduction="We email you a sign-in code. Enter it here to choose a new password."
      submitLabel="Email me a code"
      onSubmit={submit}
      request={request}
    >
      <EmailField control={control} name="email" label="Email" onSubmit={submit} />
    </RequestFormScreen>
  );
}

function NewPasswordStep({
  email,
  onRestart,
}: {
  email: string;
  onRestart: () => void;
}): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordRequestSchema),
    defaultValues: { email, code: '', new_password: '' },
  });
  const reset = useInlineAction(useAuth().signInWithCode);
  const submit = handleSubmit((values) => reset.run(values));

  return (
    <RequestFormScreen
      title="Check your email"
      introduction={`If ${email} has an account, a code is on its way. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      submitLabel="Set password and sign in"
      onSubmit={submit}
      request={reset}
    >
      <CodeField control={control} name="code" label="Sign-in code" />
      <PasswordField
        isNew
        control={control}
        name="new_password"
        label="New password"
        onSubmit={submit}
      />
      <Button variant="plain" label="Send another code" onPress={onRestart} />
    </RequestFormScreen>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ email?: string }>();
  const [{ email, isCodeSent }, setState] = useState({
    email: parameters.email ?? '',
    isCodeSent: false,
  });
  return isCodeSent ? (
    <NewPasswordStep email={email} onRestart={() => setState({ email, isCodeSent: false })} />
  ) : (
    <RequestCodeStep
      email={email}
      onDone={(sentTo) => setState({ email: sentTo, isCodeSent: true })}
    />
  );
}
