import { errorResponseSchema } from '@drying/protocol/errors';
import { logoResponseSchema } from '@drying/protocol/logo';
import { ApiError } from '../../api/api-error';
import { requestThenSync } from '../../api/request-then-sync';
import type { FilePath, Files } from '../../platform/files';
import type { Session } from '../../session/session';
import { getLogoPath, LOGO_INACTIVITY_TIMEOUT_MS } from './logo-cache';

/** Returns the new `logo_url`. */
async function sendLogo({ api }: Session, files: Files, path: FilePath): Promise<string> {
  const { status, json } = await files
    .upload({
      url: api.getUrl('/company/logo'),
      token: api.getToken() ?? '',
      path,
      contentType: 'image/png',
      inactivityTimeoutMs: LOGO_INACTIVITY_TIMEOUT_MS,
    })
    .then(({ status, body }) => ({ status, json: JSON.parse(body) as unknown }))
    .catch((cause: unknown) => {
      throw new ApiError({ kind: 'network' }, 'PUT /company/logo got no valid response', { cause });
    });
  if (status === 200) return logoResponseSchema.parse(json).logo_url;
  const code = errorResponseSchema.safeParse(json).data?.error.code ?? null;
  throw new ApiError({ kind: 'http', status, code }, `PUT /company/logo answered status ${status}`);
}

/** Consumes the PNG at `path`: it becomes the phone's copy of the logo, or is deleted. */
export async function uploadLogo(session: Session, files: Files, path: FilePath): Promise<void> {
  try {
    await files.move(path, getLogoPath(await sendLogo(session, files, path)));
  } finally {
    await files.delete(path);
  }
  await session.sync.syncNow();
}

export function removeLogo(session: Session): Promise<void> {
  return requestThenSync(session, { method: 'DELETE', path: '/company/logo' });
}
