import type { Session } from '../session/session';
import type { JsonRequest } from './api-client';

/** For a request that changes synced rows: when it resolves, screens show its effect. */
export async function requestThenSync<Result = void>(
  { api, sync }: Session,
  request: JsonRequest,
): Promise<Result> {
  const result = await api.requestJson<Result>(request);
  await sync.syncNow();
  return result;
}
