import type { UpdateValues } from '@drying/protocol/tables';
import { updateRow } from '../../database/changes';
import type { Session } from '../../session/session';

export async function updateCurrentUser(
  { database, user }: Session,
  values: UpdateValues<'users'>,
): Promise<void> {
  await database.save([updateRow('users', user.id, values)]);
}
