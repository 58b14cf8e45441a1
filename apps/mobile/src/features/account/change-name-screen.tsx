import { nameSchema } from '@drying/protocol/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSession } from '../../session/hooks';
import { EditFormScreen } from '../../ui/edit-form-screen';
import { FormTextField } from '../../ui/form-fields';
import { updateCurrentUser } from './account-repository';

const nameFormSchema = z.object({ name: nameSchema });

export function ChangeNameScreen(): ReactElement {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: session.user.name },
  });
  return (
    <EditFormScreen
      title="Your name"
      form={form}
      onSave={(values) => updateCurrentUser(session, values)}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint="Reports print it with your visits."
        autoComplete="name"
        autoCapitalize="words"
      />
    </EditFormScreen>
  );
}
