import type { AlertCondition } from '@drying/domain/alerts/alert-conditions';
import { checkPower } from '@drying/domain/alerts/unit-conditions';
import { compareStrings } from '@drying/domain/collections';
import { sql } from 'kysely';
import type { CompanyRepository } from '../../database/company-repository';
import type { Site } from './site-repository';

/** Checks a placed unit against its power events on the job. */
export async function checkSitePower(
  repository: CompanyRepository,
  site: Site,
): Promise<AlertCondition[]> {
  const events = await repository.findRows(
    'power_events',
    sql`job_id = ${site.job.id} AND equipment_id = ${site.unit.id}`,
  );
  events.sort((left, right) => compareStrings(left.occurred_at, right.occurred_at));
  return checkPower(site, events);
}
