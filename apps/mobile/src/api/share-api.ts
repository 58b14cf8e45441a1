import type { ShareRequest, ShareResponse } from '@drying/protocol/share';
import type { Session } from '../session/session';
import { requestThenSync } from './request-then-sync';

/** Returns the job's public link. Without `includePhotos`, an existing link keeps its setting. */
export async function createShareLink(
  session: Session,
  jobId: string,
  options: { includePhotos?: boolean } = {},
): Promise<string> {
  // The server must have the job, and the page must show what the sharer sees.
  await session.sync.syncOrThrow();
  const body: ShareRequest = { include_photos: options.includePhotos };
  const request = { method: 'POST', path: `/jobs/${jobId}/share`, body } as const;
  return (await requestThenSync<ShareResponse>(session, request)).url;
}

export function revokeShareLink(session: Session, jobId: string): Promise<void> {
  return requestThenSync(session, { method: 'DELETE', path: `/jobs/${jobId}/share` });
}
