import { BILLING_RULE_DESCRIPTIONS, BILLING_RULE_LABELS } from '@drying/domain/equipment-days';
import { DRY_GOAL_TOLERANCE_RANGE } from '@drying/domain/limits';
import { BILLING_RULES } from '@drying/domain/vocabulary';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCompany, useSession } from '../../session/hooks';
import { AdminOnly } from '../../ui/admin-only';
import { Card } from '../../ui/card';
import { EditFormScreen } from '../../ui/edit-form-screen';
import { FormTextField } from '../../ui/form-fields';
import { CheckRow, ListGroup } from '../../ui/list';
import { createNumberTextSchema } from '../../ui/number-text-schema';
import { Section } from '../../ui/section';
import { updateCompany } from './company-repository';

const TITLE = 'Billing and dry goals';

const toleranceSchema = createNumberTextSchema(DRY_GOAL_TOLERANCE_RANGE);
const settingsSchema = z.object({
  billing_rule: z.enum(BILLING_RULES),
  percent_tolerance: toleranceSchema,
  wood_floor_tolerance: toleranceSchema,
  relative_tolerance_pct: toleranceSchema,
});

function DryingSettingsForm(): ReactElement {
  const session = useSession();
  const company = useCompany();
  const form = useForm({
    resolver: zodResolver(settingsSchema),
    defaultValues: {
      billing_rule: company.billing_rule,
      percent_tolerance: String(company.percent_tolerance),
      wood_floor_tolerance: String(company.wood_floor_tolerance),
      relative_tolerance_pct: String(company.relative_tolerance_pct),
    },
  });
  const { control } = form;
  const billingRule = useController({ control, name: 'billing_rule' }).field;

  return (
    <EditFormScreen title={TITLE} form={form} onSave={(values) => updateCompany(session, values)}>
      <Section
        title="Equipment days"
        note="New jobs start with this rule. Edit a job to change its own."
      >
        <ListGroup>
          {BILLING_RULES.map((rule) => (
            <CheckRow
              key={rule}
              role="radio"
              title={BILLING_RULE_LABELS[rule]}
              subtitle={BILLING_RULE_DESCRIPTIONS[rule]}
              value={billingRule.value === rule}
              onChange={() => billingRule.onChange(rule)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section
        title="Dry goal, above the dry standard"
        note="On the percent scale a goal adds at most half the standard. A technician can override any goal."
      >
        <Card>
          <FormTextField
            control={control}
            name="percent_tolerance"
            label="Most materials"
            suffix="points"
            inputMode="decimal"
          />
          <FormTextField
            control={control}
            name="wood_floor_tolerance"
            label="Finished wood floors"
            suffix="points"
            inputMode="decimal"
          />
          <FormTextField
            control={control}
            name="relative_tolerance_pct"
            label="Relative meters"
            suffix="%"
            inputMode="decimal"
          />
        </Card>
      </Section>
    </EditFormScreen>
  );
}

export function DryingSettingsScreen(): ReactElement {
  return (
    <AdminOnly title={TITLE}>
      <DryingSettingsForm />
    </AdminOnly>
  );
}
