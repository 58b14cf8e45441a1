import { emailSchema } from '@drying/protocol/auth';
import { nameSchema, shortTextSchema } from '@drying/protocol/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCompany, useSession } from '../../session/hooks';
import { AdminOnly } from '../../ui/admin-only';
import { EditFormScreen } from '../../ui/edit-form-screen';
import { FormTextField } from '../../ui/form-fields';
import { Text } from '../../ui/text';
import { LogoField } from '../logo/logo-field';
import { updateCompany } from './company-repository';

const TITLE = 'Company details';

const detailsSchema = z.object({
  name: nameSchema,
  phone: shortTextSchema,
  email: shortTextSchema.refine(
    (text) => text === '' || emailSchema.safeParse(text).success,
    'Enter an address such as name@example.com.',
  ),
  address: shortTextSchema,
});

function CompanyDetailsForm(): ReactElement {
  const session = useSession();
  const { name, phone, email, address } = useCompany();
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { name, phone, email, address },
  });
  const { control } = form;

  return (
    <EditFormScreen title={TITLE} form={form} onSave={(values) => updateCompany(session, values)}>
      <Text color="muted">These print at the top of every report.</Text>
      <LogoField />
      <FormTextField control={control} name="name" label="Company name" autoCapitalize="words" />
      <FormTextField control={control} name="phone" label="Phone" inputMode="tel" />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={control} name="address" label="Address" autoCapitalize="words" />
    </EditFormScreen>
  );
}

export function CompanyDetailsScreen(): ReactElement {
  return (
    <AdminOnly title={TITLE}>
      <CompanyDetailsForm />
    </AdminOnly>
  );
}
