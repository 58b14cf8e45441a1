import type { InsertValues } from '@drying/protocol/tables';
import { insertRow } from '../../database/changes';
import type { Session } from '../../session/session';

/** Signatures are append-only: the phone and the server refuse to change or delete one. */
export async function saveSignature(
  { database, clock, createId }: Session,
  values: Omit<InsertValues<'signatures'>, 'signed_at'>,
): Promise<void> {
  const signed_at = clock.getTimestamp();
  await database.save([insertRow('signatures', createId(), { ...values, signed_at })]);
}
