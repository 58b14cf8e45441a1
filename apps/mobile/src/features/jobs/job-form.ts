import { TABLES } from '@drying/protocol/tables';
import { z } from 'zod';

const { name, address, loss_class, category, start_date, target_date, time_zone, billing_rule } =
  TABLES.jobs.fields;

export const jobFormSchema = z
  .object({
    name,
    address: address.unwrap(),
    loss_class,
    category,
    start_date,
    target_date,
    time_zone,
    billing_rule: billing_rule.unwrap(),
  })
  .refine((values) => values.target_date >= values.start_date, {
    path: ['target_date'],
    error: 'Pick a date on or after the start date.',
  });

export type JobFormValues = z.infer<typeof jobFormSchema>;
