import { SIGNATURE_KIND_LABELS } from '@drying/domain/labels';
import { getDefaultWording, getSignatureWording } from '@drying/domain/signatures';
import { SIGNATURE_KINDS, type SignatureKind } from '@drying/domain/vocabulary';
import { noteSchema } from '@drying/protocol/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCompany, useSession } from '../../session/hooks';
import { AdminOnly } from '../../ui/admin-only';
import { Button } from '../../ui/button';
import { EditFormScreen } from '../../ui/edit-form-screen';
import { FormTextField } from '../../ui/form-fields';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { updateCompany } from '../company/company-repository';

const TITLE = 'Signature wording';
const WORDING_LINE_COUNT = 9;

/** The default is stored as empty text, so that it follows a change of the company's name. */
function createWordingSchema(kind: SignatureKind, companyName: string): z.ZodType<string, string> {
  return noteSchema.transform((text) =>
    text === getDefaultWording(kind, companyName) ? '' : text,
  );
}

function WordingForm(): ReactElement {
  const session = useSession();
  const company = useCompany();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        authorization_wording: createWordingSchema('authorization', company.name),
        completion_wording: createWordingSchema('completion', company.name),
      }),
    ),
    defaultValues: {
      authorization_wording: getSignatureWording(company, 'authorization'),
      completion_wording: getSignatureWording(company, 'completion'),
    },
  });

  return (
    <EditFormScreen title={TITLE} form={form} onSave={(values) => updateCompany(session, values)}>
      <Text color="muted">
        Customers read this when they sign. A change applies only to new signatures.
      </Text>
      {SIGNATURE_KINDS.map((kind) => {
        const name = `${kind}_wording` as const;
        const defaultWording = getDefaultWording(kind, company.name);
        return (
          <Column key={kind}>
            <FormTextField
              control={form.control}
              name={name}
              label={SIGNATURE_KIND_LABELS[kind]}
              placeholder={defaultWording}
              multiline
              numberOfLines={WORDING_LINE_COUNT}
            />
            {form.watch(name) !== defaultWording && (
              <Button
                variant="plain"
                label="Restore the default"
                accessibilityLabel={`Restore the default ${kind} wording`}
                onPress={() => form.setValue(name, defaultWording, { shouldDirty: true })}
                style={{ alignSelf: 'flex-start' }}
              />
            )}
          </Column>
        );
      })}
      <Notice message="The default wording is a starting point, not a contract. Have yours checked for your state." />
    </EditFormScreen>
  );
}

export function WordingScreen(): ReactElement {
  return (
    <AdminOnly title={TITLE}>
      <WordingForm />
    </AdminOnly>
  );
}
