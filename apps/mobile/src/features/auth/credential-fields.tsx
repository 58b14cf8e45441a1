import { MIN_PASSWORD_LENGTH } from '@drying/protocol/auth';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { IconButton } from '../../ui/button';
import { FormTextField } from '../../ui/form-fields';

interface CredentialFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Called by the keyboard's return key. */
  onSubmit?: () => void;
}

export function EmailField<Values extends FieldValues>({
  onSubmit,
  ...fieldProps
}: CredentialFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      {...fieldProps}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}

/** `isNew` lets the password manager suggest a password instead of filling a stored one. */
export function PasswordField<Values extends FieldValues>({
  isNew = false,
  onSubmit,
  ...fieldProps
}: CredentialFieldProps<Values> & { isNew?: boolean }): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <FormTextField
      {...fieldProps}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType={onSubmit && 'go'}
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          color="muted"
          label={`${isShown ? 'Hide' : 'Show'} ${fieldProps.label.toLowerCase()}`}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}

export function CodeField<Values extends FieldValues>({
  onSubmit,
  ...fieldProps
}: CredentialFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      {...fieldProps}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
    />
  );
}
