import type { ServerContext } from '../../context';
import { HttpError } from '../../http/http-error';
import { findSharedJob, type SharedJob } from './share-service';

/** Guards the images of a public page. */
export async function requireSharedJob(
  context: ServerContext,
  token: string,
): Promise<Extract<SharedJob, { status: 'available' }>> {
  const sharedJob = await findSharedJob(context, token);
  if (sharedJob.status === 'expired') throw new HttpError('link_expired', 'the link has expired');
  if (sharedJob.status === 'not_found') throw new HttpError('not_found', 'no job has this link');
  return sharedJob;
}
