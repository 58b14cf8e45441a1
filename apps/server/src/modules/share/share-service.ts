/** A job's public link: creating it, revoking it and resolving its token. */
import { randomBytes } from 'node:crypto';
import { LINK_LIFETIME_AFTER_CLOSING_DAYS } from '@drying/domain/limits';
import { addHours, HOURS_PER_DAY } from '@drying/domain/time';
import type { Row } from '@drying/protocol/tables';
import type { ServerContext } from '../../context';
import type { CompanyTransaction } from '../../database/company-transaction';
import { HttpError } from '../../http/http-error';

const TOKEN_BYTE_COUNT = 16;
const TOKEN_PATTERN = /^[0-9a-f]+$/;

export type SharedJob =
  | { status: 'not_found' }
  | { status: 'expired' }
  | { status: 'available'; companyId: string; jobId: string; includesPhotos: boolean };

function isLinkExpired({ completed_at }: { completed_at: string | null }, now: string): boolean {
  return (
    completed_at !== null &&
    now >= addHours(completed_at, LINK_LIFETIME_AFTER_CLOSING_DAYS * HOURS_PER_DAY)
  );
}

async function requireJob(transaction: CompanyTransaction, jobId: string): Promise<Row<'jobs'>> {
  const job = await transaction.getRow('jobs', jobId);
  if (!job) throw new HttpError('not_found', `job ${jobId} does not exist`);
  return job;
}

/** Returns the job's share token, and creates one if it has none. */
export async function shareJob(
  transaction: CompanyTransaction,
  jobId: string,
  includePhotos: boolean | undefined,
): Promise<string> {
  const job = await requireJob(transaction, jobId);
  if (isLinkExpired(job, transaction.now)) {
    throw new HttpError(
      'link_expired',
      `job ${jobId} has been closed for ${LINK_LIFETIME_AFTER_CLOSING_DAYS} days or more, so a link would be expired`,
    );
  }
  const token = job.share_token ?? randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  await transaction.update('jobs', [
    {
      id: jobId,
      share_token: token,
      share_includes_photos: includePhotos ?? job.share_includes_photos,
    },
  ]);
  return token;
}

export async function revokeShareLink(
  transaction: CompanyTransaction,
  jobId: string,
): Promise<void> {
  await requireJob(transaction, jobId);
  await transaction.update('jobs', [
    { id: jobId, share_token: null, share_includes_photos: false },
  ]);
}

/** The token is the only credential, so this lookup spans all companies. */
export async function findSharedJob(
  { database, clock }: ServerContext,
  token: string,
): Promise<SharedJob> {
  if (!TOKEN_PATTERN.test(token)) return { status: 'not_found' };
  const job = await database
    .selectFrom('jobs')
    .select(['company_id', 'id', 'completed_at', 'share_includes_photos'])
    .where('share_token', '=', token)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
  if (!job) return { status: 'not_found' };
  if (isLinkExpired(job, clock.now().toISOString())) return { status: 'expired' };
  return {
    status: 'available',
    companyId: job.company_id,
    jobId: job.id,
    includesPhotos: job.share_includes_photos,
  };
}
