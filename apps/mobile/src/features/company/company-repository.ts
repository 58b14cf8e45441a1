import type { UpdateValues } from '@drying/protocol/tables';
import { updateRow } from '../../database/changes';
import type { Session } from '../../session/session';

export async function updateCompany(
  { database, company }: Session,
  values: UpdateValues<'companies'>,
): Promise<void> {
  await database.save([updateRow('companies', company.id, values)]);
}
